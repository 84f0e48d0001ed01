import { randomUUID } from 'node:crypto';
import { DAY_MS, listRunFlags, MINUTE_MS, RUN_FLAG_LABELS } from '@sidetowel/shared';
import { requireBody } from '../../../test/support/api-client';
import {
  createImage,
  createLocation,
  createMember,
  createOrganization,
  createTask,
  listAll,
  submitRun,
  uploadFile,
} from '../../../test/support/factories';
import { setUpTestServer } from '../../../test/support/test-server';
import { TaskRunEntity } from '../runs/entities/task-run.entity';

const server = setUpTestServer();
let owner, staff, location, task;

beforeEach(async () => {
  ({ owner, staff, location } = await createOrganization(server));
  task = await createTask(owner, location);
});

const listRunIds = async (account, query) =>
  (await listAll(account, '/logs', query)).map(({ id }) => id);

async function submitRunAtNewLocation(overrides) {
  return submitRun(owner, await createTask(owner, await createLocation(owner, overrides)));
}

test('the newest run comes first, with its names', async () => {
  await submitRun(staff, task);
  server.clock.advance(MINUTE_MS);
  await submitRun(owner, task);
  expect(await listAll(staff, '/logs')).toMatchObject([
    { authorName: 'Olivia Owner', title: 'Walk-in cooler temp', locationName: 'Downtown' },
    { authorName: 'Sam Staff' },
  ]);
});

test('small pages hold each run of one instant once', async () => {
  const runs = await Promise.all(Array.from({ length: 5 }, () => submitRun(staff, task)));
  expect((await listRunIds(staff, { limit: 2 })).sort()).toEqual(runs.map(({ id }) => id).sort());
});

test('the template filter keeps that template only', async () => {
  const run = await submitRun(staff, task);
  await submitRun(staff, await createTask(owner, location, { title: 'Freezer' }));
  expect(await listRunIds(staff, { templateId: task.templateId })).toEqual([run.id]);
});

test('the location filter keeps that location only', async () => {
  const run = await submitRun(staff, task);
  await submitRunAtNewLocation({ name: 'Airport' });
  expect(await listRunIds(owner, { locationId: location.id })).toEqual([run.id]);
});

test('a date range ends at local midnight', async () => {
  server.clock.set('2027-03-02T04:59:59Z');
  const run = await submitRun(staff, task);
  server.clock.set('2027-03-02T05:00:00Z');
  await submitRun(staff, task);
  expect(await listRunIds(staff, { from: '2027-03-01', to: '2027-03-01' })).toEqual([run.id]);
});

test("lastDays counts from each location's own today", async () => {
  await submitRun(staff, task);
  const run = await submitRunAtNewLocation({ name: 'Venice', timeZone: 'America/Los_Angeles' });
  server.clock.set('2027-03-02T05:30:00Z');
  expect(await listRunIds(owner, { lastDays: 1 })).toEqual([run.id]);
});

test('flagged=true keeps a run with any one flag, and no other run', async () => {
  const unflaggedRun = await submitRun(staff, task);
  const storedRun = await server.database.findOneBy(TaskRunEntity, { id: unflaggedRun.id });
  const flags = Object.keys(RUN_FLAG_LABELS);
  const flaggedRuns = flags.map(flag => ({
    ...storedRun,
    ...(flag in storedRun ? { [flag]: true } : { outcome: flag }),
    id: randomUUID(),
  }));
  await server.database.insert(TaskRunEntity, flaggedRuns);
  const entries = await listAll(staff, '/logs', { flagged: true });
  expect(entries.map(entry => listRunFlags(entry).join()).sort()).toEqual(flags.sort());
});

test('a manager of two locations does not see a third', async () => {
  const run = await submitRunAtNewLocation({ name: 'Airport' });
  await submitRunAtNewLocation({ name: 'Riverside' });
  const manager = await createMember(owner, 'manager', [location.id, run.locationId]);
  expect(await listRunIds(manager)).toEqual([run.id]);
});

test('a member without locations sees no runs', async () => {
  await submitRun(staff, task);
  expect(await listRunIds(await createMember(owner, 'staff', []))).toEqual([]);
});

test('an archived location keeps its logs', async () => {
  const run = await submitRunAtNewLocation({ name: 'Airport' });
  await requireBody(owner.patch(`/locations/${run.locationId}`, { archived: true }));
  server.clock.advance(DAY_MS);
  expect(await listRunIds(owner, { lastDays: 7 })).toEqual([run.id]);
});

test('a photo is pending until it is uploaded', async () => {
  const photoTask = await createTask(owner, location, {
    items: [{ label: 'Display', type: 'photo' }],
  });
  const attachmentId = randomUUID();
  await submitRun(staff, photoTask, { answers: [{ itemId: photoTask.items[0].id, attachmentId }] });
  expect(await listAll(staff, '/logs')).toMatchObject([{ pendingPhotoIds: [attachmentId] }]);

  await requireBody(uploadFile(staff, await createImage().toBuffer(), { id: attachmentId }));
  expect(await listAll(staff, '/logs')).toMatchObject([{ pendingPhotoIds: [] }]);
});

test.each([
  ['to', { from: '2027-03-02', to: '2027-03-01' }],
  ['from', { from: '2027-02-30' }],
  ['lastDays', { lastDays: 0 }],
  ['flagged', { flagged: 'maybe' }],
  ['cursor', { cursor: 'abc' }],
])('an invalid %s gets a 422 that names it', async (field, query) => {
  const { status, body } = await staff.get('/logs', query);
  expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
});
