import {
  createLocation,
  createOrganization,
  createTask,
  listAll,
  submitRun,
} from '../../../test/support/factories';
import { updateLocation } from '../../../test/support/generation';
import { setUpTestServer } from '../../../test/support/test-server';

const server = setUpTestServer();
let owner, manager, staff, location;

beforeEach(async () => {
  ({ owner, manager, staff, location } = await createOrganization(server));
});

test.each([
  ['name', { name: '  ' }],
  ['city', { city: undefined }],
  ['timeZone', { timeZone: 'Mars/Olympus' }],
  ['timeZone', { timeZone: undefined }],
  ['closedWeekdays', { closedWeekdays: [0, 1, 2, 3, 4, 5, 6] }],
  ['closedWeekdays.0', { closedWeekdays: [7] }],
  ['closedDates.0', { closedDates: ['2027-02-30'] }],
])('the field %s gets the error for %j', async (field, overrides) => {
  const { status, body } = await owner.post('/locations', { ...location, ...overrides });
  expect(status).toBe(422);
  expect(Object.keys(body.fields)).toEqual([field]);
});

test('closures are stored sorted and without duplicates', async () => {
  await updateLocation(owner, location, {
    closedWeekdays: [2, 1, 2],
    closedDates: ['2027-12-25', '2027-07-04', '2027-12-25'],
  });
  expect(await listAll(owner, '/locations')).toMatchObject([
    { closedWeekdays: [1, 2], closedDates: ['2027-07-04', '2027-12-25'] },
  ]);
});

test('a manager edits their own location', async () => {
  expect(await updateLocation(manager, location, { city: 'Brooklyn' })).toEqual({
    ...location,
    city: 'Brooklyn',
  });
});

test('a manager cannot edit another location', async () => {
  const airport = await createLocation(owner, { name: 'Airport' });
  expect((await manager.patch(`/locations/${airport.id}`, { city: 'Queens' })).status).toBe(403);
});

test('a manager cannot archive a location', async () => {
  expect((await manager.patch(`/locations/${location.id}`, { archived: true })).status).toBe(403);
});

test('archiving a location keeps its runs', async () => {
  const run = await submitRun(staff, await createTask(owner, location));
  await updateLocation(owner, location, { archived: true });
  expect((await owner.get(`/task-runs/${run.id}`)).status).toBe(200);
});
