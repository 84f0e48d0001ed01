import { fireEvent, screen } from '@testing-library/react-native';
import { buildItem, createFakeId, FAKE_USERS } from '../../dev/fake-api/seed-tables';
import { setUpScreenDriver } from '../../test/support/screen-driver';

const HOT_HOLDING = { items: [buildItem({ label: 'Soup well', type: 'temp', minTemp: 135 })] };

const app = setUpScreenDriver();

const listStoredRuns = () => app.api.tables['task-runs'];

/** Changes the task on the server and waits for the poll that notices. */
async function changeTask(task, changes) {
  Object.assign(task, changes);
  await app.advanceTime(10_000);
}

function completeAsCoworker(task) {
  return changeTask(task, {
    runId: createFakeId(),
    completedAt: new Date().toISOString(),
    completedByName: 'Maria Manager',
  });
}

describe('readings', () => {
  test('a reading is not judged mid-typing', async () => {
    await app.openTask(HOT_HOLDING);
    await app.pressKeys('16');
    expect(screen.queryByText(/too cold/)).toBeNull();
  });

  test('a reading is judged after a pause, with notes that fit', async () => {
    await app.openTask(HOT_HOLDING);
    await app.pressKeys('120');
    await app.advanceTime(1000);
    expect(screen.getByText('15 °F too cold')).toBeOnTheScreen();
    expect(screen.getByText('Reheated and rechecked')).toBeOnTheScreen();
  });

  test('a blank reading blocks Submit instead of counting as zero', async () => {
    await app.openTask();
    await app.press('Submit');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter a temperature');
    expect(listStoredRuns()).toEqual([]);
  });

  test('an out-of-range reading blocks Submit until it has a note', async () => {
    await app.openTask();
    await app.submitReading('41.1');
    expect(screen.getByRole('alert')).toHaveTextContent('Add a corrective action to submit');
    await app.press('Discarded food');
    await app.press('Submit');
    expect(listStoredRuns()).toMatchObject([
      { answers: [{ value: 41.1, correctiveNote: 'Discarded food' }] },
    ]);
  });
});

describe('in °C', () => {
  const user = { ...FAKE_USERS.staff, tempUnit: 'C' };

  beforeEach(() => {
    app.api.tables.members = [user];
  });

  test('a 41 °F limit shows as 5.0 °C', async () => {
    await app.openTask({}, user);
    expect(screen.getByText('Max 5.0 °C')).toBeOnTheScreen();
  });

  test('typing the shown limit of 57.2 stores 135 °F', async () => {
    await app.openTask(HOT_HOLDING, user);
    await app.submitReading('57.2');
    expect(listStoredRuns()).toMatchObject([{ answers: [{ value: 135 }] }]);
  });
});

describe('submitting', () => {
  test('a double tap submits once', async () => {
    await app.openTask();
    await app.pressKeys('38');
    const setItem = jest.spyOn(app.device.storage, 'setItem');
    await app.setOnline(false);
    fireEvent.press(screen.getByRole('button', { name: 'Submit' }));
    await app.press('Submit');
    expect(setItem.mock.calls.filter(([key]) => key.startsWith('queue/'))).toHaveLength(1);
  });

  test('full storage keeps the form open until the run can be stored', async () => {
    await app.openTask();
    await app.pressKeys('38');
    app.device.isStorageFull = true;
    await app.press('Submit');
    expect(screen.getByRole('alert')).toHaveTextContent(/could not save your answers/);
    expect(listStoredRuns()).toEqual([]);
    app.device.isStorageFull = false;
    await app.press('Submit');
    expect(listStoredRuns()).toMatchObject([{ answers: [{ value: 38 }] }]);
  });
});

describe('with a reading entered', () => {
  let task;

  beforeEach(async () => {
    task = await app.openTask();
    await app.pressKeys('38');
  });

  test('the draft can be discarded', async () => {
    await app.press('Discard my answers');
    await app.pressInSheet('Discard');
    await app.press(task.title);
    expect(screen.getByText('0 of 1')).toBeOnTheScreen();
  });

  test('a template edit does not change the form', async () => {
    await changeTask(task, { templateVersion: 2, ...HOT_HOLDING });
    await app.press('Submit');
    expect(listStoredRuns()).toMatchObject([{ templateVersion: 1, answers: [{ value: 38 }] }]);
  });

  test('a template edit adds a warning', async () => {
    await changeTask(task, { templateVersion: 2, ...HOT_HOLDING });
    expect(screen.getByText(/This task was changed after you started/)).toBeOnTheScreen();
  });

  test("a coworker's completion keeps the form open, with a warning", async () => {
    await completeAsCoworker(task);
    expect(screen.getByText(/Maria Manager has just done this/)).toBeOnTheScreen();
  });

  test('the form stays open when the server no longer finds the task', async () => {
    app.api.tables.tasks = [];
    await app.advanceTime(10_000);
    expect(screen.getByText('1 of 1')).toBeOnTheScreen();
  });

  test('a saved draft does not reopen a task that a coworker has since done', async () => {
    await app.press('Back');
    await completeAsCoworker(task);
    await app.press(task.title);
    expect(screen.getByText('Maria Manager')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Submit' })).toBeNull();
  });
});
