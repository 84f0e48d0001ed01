import { getLocalDate, getTaskGroup, isCurrentTask, TASK_GROUPS } from '@sidetowel/shared';
import {
  createLocation,
  createMember,
  createOrganization,
  createTask,
  listAll,
  submitRun,
} from '../../../test/support/factories';
import { setUpTestServer } from '../../../test/support/test-server';

const server = setUpTestServer();
let owner, manager, staff, location, task;

beforeEach(async () => {
  ({ owner, manager, staff, location } = await createOrganization(server));
  task = await createTask(owner, location);
});

const listTaskIds = async query => (await listAll(staff, '/tasks', query)).map(({ id }) => id);
const getRevision = async () =>
  (await staff.get(`/locations/${location.id}/schedule/revision`)).body.revision;

test('small pages add up to the whole list', async () => {
  await createTask(owner, location, { title: 'Same due time' });
  const expectedIds = await listTaskIds();
  expect(expectedIds).toHaveLength(28);
  expect(await listTaskIds({ limit: 3 })).toEqual(expectedIds);
});

test('filters combine', async () => {
  const cleaning = await createTask(owner, location, { category: 'cleaning' });
  expect(await listTaskIds({ category: 'cleaning', from: '2027-03-01', to: '2027-03-01' })).toEqual(
    [cleaning.id],
  );
});

test.each([
  '2027-03-01T14:00:00Z',
  '2027-03-02T05:30:00Z',
  '2027-03-04T05:00:00Z',
  '2027-03-10T17:00:00Z',
])('at %s the group counts equal the shared rule', async now => {
  await createTask(owner, location, { dueTime: '23:30' });
  await submitRun(staff, task);
  server.clock.set(now);
  const groups = (await listAll(staff, '/tasks'))
    .filter(listed =>
      isCurrentTask(listed, getLocalDate(now, location.timeZone), location.timeZone),
    )
    .map(listed => getTaskGroup(listed, now, getLocalDate(now, location.timeZone)));
  const expected = TASK_GROUPS.map(group => [group, groups.filter(name => name === group).length]);
  expect((await staff.get('/tasks/counts', { current: true })).body).toEqual(
    Object.fromEntries(expected),
  );
});

test('a manager reassigns a task', async () => {
  await manager.patch(`/tasks/${task.id}`, { assigneeId: staff.user.id });
  expect(await listTaskIds({ assigneeId: staff.user.id })).toEqual([task.id]);
});

test('an assignee from another location gets 422', async () => {
  const other = await createMember(owner, 'staff', [
    (await createLocation(owner, { name: 'Airport' })).id,
  ]);
  expect((await owner.patch(`/tasks/${task.id}`, { assigneeId: other.user.id })).status).toBe(422);
});

test('the schedule holds 14 days of tasks and each template version once', async () => {
  const { body } = await staff.get(`/locations/${location.id}/schedule`);
  expect([body.tasks.length, body.versions.length, body.revision]).toEqual([
    14,
    1,
    await getRevision(),
  ]);
});

test('the schedule revision changes when a task is completed', async () => {
  const revisionBefore = await getRevision();
  await submitRun(manager, task);
  expect(await getRevision()).not.toBe(revisionBefore);
});

test('the schedule revision changes when a name that it shows does', async () => {
  await submitRun(manager, task);
  const revisionBefore = await getRevision();
  await manager.patch('/me', { name: 'Maria Mendez' });
  expect(await getRevision()).not.toBe(revisionBefore);
});
