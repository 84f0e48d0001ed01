import { screen } from '@testing-library/react-native';
import { createValidationFault, FAULTS } from './dev/fake-api/faults';
import { FAKE_USERS } from './dev/fake-api/seed-tables';
import { setUpScreenDriver } from './test/support/screen-driver';

const app = setUpScreenDriver();

const listStoredKeyTypes = () => [...app.device.storedValues.keys()].map(key => key.split('/')[0]);

/** Lets the next poll answer 401. */
async function expireSession() {
  app.api.clearFaults();
  app.api.setFault(FAULTS.unauthorized);
  await app.advanceTime(10_000);
  app.api.clearFaults();
}

async function signInToTasks(user) {
  await app.signIn(user);
  await app.press('Tasks', 'tab');
}

test('a request times out after 15 s', async () => {
  app.api.setFault(FAULTS.timeout);
  await app.open();
  await app.advanceTime(14_000);
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  await app.advanceTime(1000);
  expect(screen.getByText('No connection')).toBeOnTheScreen();
});

test('a 403 shows "Not allowed", even for a cached task', async () => {
  app.api.setFault(FAULTS.forbidden, '/tasks/');
  await app.openTask();
  expect(screen.getByText('Not allowed')).toBeOnTheScreen();
});

describe('saving a form', () => {
  beforeEach(async () => {
    app.api.tables.locations = [];
    await app.open(FAKE_USERS.owner);
    await app.fillField('Name', 'Airport');
    await app.fillField('City', 'Nowhere');
  });

  test("a 422 shows its message in place of the field's hint", async () => {
    app.api.setFault(createValidationFault({ city: 'Enter a real city' }));
    expect(screen.getByText(/find vendors/)).toBeOnTheScreen();
    await app.press('Save location');
    expect(screen.getAllByRole('alert')[0]).toHaveTextContent('Enter a real city');
    expect(screen.queryByText(/find vendors/)).toBeNull();
  });

  test('offline, it asks for a connection and keeps what was typed', async () => {
    await app.setOnline(false);
    await app.press('Save location');
    expect(screen.getByText(/This needs a connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Airport');
  });
});

describe('after a 401 with a run in the queue', () => {
  beforeEach(async () => {
    await app.openTask();
    app.api.setFault(FAULTS.serverError, '/task-runs');
    await app.submitReading('38');
    await expireSession();
  });

  test('the user is signed out and told so', () => {
    expect(screen.getByText(/You were signed out/)).toBeOnTheScreen();
  });

  test('the cached lists are cleared and the queue is kept', () => {
    expect(listStoredKeyTypes()).toEqual(['queue']);
  });

  test('the run is sent when its author signs in again', async () => {
    await app.signIn(FAKE_USERS.staff);
    expect(app.api.tables['task-runs']).toMatchObject([{ authorId: FAKE_USERS.staff.id }]);
  });

  test('the next person on the phone neither sees nor sends the run', async () => {
    await signInToTasks(FAKE_USERS.manager);
    expect(screen.getByRole('heading', { name: 'Due today' })).toBeOnTheScreen();
    expect(app.api.tables['task-runs']).toEqual([]);
  });
});

test.each([
  ['is kept for its author', FAKE_USERS.staff, '1 of 1'],
  ['is hidden from the next person on the phone', FAKE_USERS.manager, '0 of 1'],
])('after a 401, a draft %s', async (_, user, expectedProgress) => {
  const task = await app.openTask();
  await app.pressKeys('38');
  await expireSession();
  await signInToTasks(user);
  await app.press(task.title);
  expect(screen.getByText(expectedProgress)).toBeOnTheScreen();
});

describe('after a cached list causes a render error', () => {
  beforeEach(async () => {
    await app.openTask();
    app.api.setFault(FAULTS.serverError, '/task-runs');
    await app.submitReading('38');

    const { storedValues } = app.device;
    const key = [...storedValues.keys()].find(name => name.startsWith('cache/listLocations'));
    const record = JSON.parse(storedValues.get(key));
    storedValues.set(key, JSON.stringify({ ...record, entry: { ...record.entry, data: [null] } }));
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    await app.restart();
    consoleError.mockRestore();
  });

  test('Restart shows the task list again, with the queued run', async () => {
    await app.press('Restart');
    await app.press('Tasks', 'tab');
    expect(screen.getByText('Pending sync')).toBeOnTheScreen();
  });

  test('Restart keeps the error from returning at the next start, even offline', async () => {
    await app.setOnline(false);
    await app.press('Restart');
    await app.restart();
    expect(screen.getByText('No connection')).toBeOnTheScreen();
  });

  test('Sign out clears everything but the queue', async () => {
    await app.press('Sign out');
    expect(listStoredKeyTypes()).toEqual(['queue']);
  });
});
