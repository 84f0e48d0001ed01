import { MINUTE_MS } from '@sidetowel/shared';
import { screen } from '@testing-library/react-native';
import { ListCell } from '../../components/lists/ListCell';
import { FAULTS } from '../../dev/fake-api/faults';
import {
  buildTask,
  createFakeId,
  FAKE_LOCATIONS,
  FAKE_USERS,
} from '../../dev/fake-api/seed-tables';
import { API_PATHS } from '../../services/api-paths';
import { setUpScreenDriver } from '../../test/support/screen-driver';

const TITLE = 'Walk-in cooler temp';

const app = setUpScreenDriver();

async function restartIntoTaskList() {
  await app.restart();
  await app.press('Tasks', 'tab');
}

test('a slow network shows the cached list with a spinner', async () => {
  await app.open();
  app.api.setFault({ type: 'delay', delayMs: 8000 });
  await restartIntoTaskList();
  await app.advanceTime(1000);
  expect(screen.getByText(TITLE)).toBeOnTheScreen();
  expect(screen.getByLabelText('Refreshing')).toBeOnTheScreen();
});

test('"All locations" opens offline for an owner who has never opened it', async () => {
  await app.open(FAKE_USERS.owner);
  await app.setOnline(false);
  await restartIntoTaskList();
  expect(screen.getAllByText(/^(Downtown|Riverside) · Due/)).toHaveLength(2);
});

test('the offline banner dates the list from the last poll that confirmed it', async () => {
  await app.openTaskList();
  await app.advanceTime(4.5 * MINUTE_MS);
  await app.setOnline(false);
  for (let count = 0; count < 3; count += 1) await app.advanceTime(MINUTE_MS);
  expect(screen.getByText('Offline. Updated 2 min ago.')).toBeOnTheScreen();
});

test('the banner reports a server that is not answering until it answers again', async () => {
  await app.open();
  app.api.setFault(FAULTS.serverError);
  await restartIntoTaskList();
  expect(screen.getByText(/Server not answering/)).toBeOnTheScreen();
  app.api.clearFaults();
  await app.advanceTime(10_000);
  expect(screen.queryByText(/Server not answering/)).toBeNull();
});

test('the Done section lists the latest completion first', async () => {
  const buildDoneTask = (title, completedAt, dueAt) => buildTask({ title, completedAt, dueAt });
  app.api.tables.tasks = [
    buildDoneTask('Finished first', '2027-03-01T12:00:00.000Z', '2027-03-01T20:00:00.000Z'),
    buildDoneTask('Finished last', '2027-03-01T13:00:00.000Z', '2027-03-01T15:00:00.000Z'),
  ];
  await app.openTaskList();
  expect(screen.getAllByText(/^Finished/)[0]).toHaveTextContent('Finished last');
});

test('a refresh does not make a queued task look undone', async () => {
  await app.openTask();
  app.api.setFault(FAULTS.serverError, '/task-runs');
  await app.submitReading('38');
  app.api.tables.tasks[0].title = 'Refreshed title';
  await app.advanceTime(10_000);
  expect(screen.getByRole('button', { name: 'Refreshed title' })).toHaveTextContent(
    /Sam Staff.*Pending sync/,
  );
});

test("a synced run refetches its own location's schedule and no other", async () => {
  const countScheduleRequests = ({ id }) =>
    app.api.listRequests('GET', API_PATHS.schedule(id)).length;
  await app.openTask({}, FAKE_USERS.owner);
  await app.submitReading('38');
  expect(countScheduleRequests(FAKE_LOCATIONS.downtown)).toBe(2);
  expect(countScheduleRequests(FAKE_LOCATIONS.riverside)).toBe(1);
});

test('polls that find no change write nothing to storage', async () => {
  await app.openTaskList();
  const setItem = jest.spyOn(app.device.storage, 'setItem');
  await app.advanceTime(2 * MINUTE_MS);
  expect(app.api.listRequests('GET', '/me').length).toBeGreaterThan(1);
  expect(setItem).not.toHaveBeenCalled();
});

test('a row says when its task opens later today', async () => {
  app.api.tables.tasks = [buildTask({ opensAt: '2027-03-01T14:30:00Z' })];
  await app.openTaskList();
  expect(screen.getByText(/Opens 9:30 AM/)).toBeOnTheScreen();
});

test('a layout event from a row that a filter has removed is ignored', async () => {
  await app.openTaskList();
  const { onLayout } = screen.UNSAFE_getAllByType(ListCell).at(-1).children[0].props;
  await app.press('Cleaning', 'checkbox');
  expect(() => onLayout({ nativeEvent: { layout: { width: 350, height: 70 } } })).not.toThrow();
});

test('a list that is not cached is first requested when its tab opens', async () => {
  for (const name of ['Airport', 'Harbor', 'Midtown', 'Uptown'])
    app.api.tables.locations.push({ ...FAKE_LOCATIONS.downtown, id: createFakeId(), name });
  await app.open(FAKE_USERS.owner);
  expect(app.api.listRequests('GET', API_PATHS.taskCounts)).toHaveLength(0);
  await app.press('Tasks', 'tab');
  expect(app.api.listRequests('GET', API_PATHS.taskCounts)).toHaveLength(1);
});
