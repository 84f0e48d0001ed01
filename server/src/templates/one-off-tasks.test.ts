import { createEquipment } from '../../../test/support/facility-factories';
import {
  createOrganization,
  createTemplate,
  getTask,
  submitRun,
} from '../../../test/support/factories';
import { listTemplateTasks } from '../../../test/support/generation';
import { setUpTestServer } from '../../../test/support/test-server';

const server = setUpTestServer();
let owner, manager, staff, location, template;

beforeEach(async () => {
  ({ owner, manager, staff, location } = await createOrganization(server));
  template = await createTemplate(owner, [location.id]);
});

const postTask = overrides =>
  manager.post('/tasks', {
    templateId: template.id,
    locationId: location.id,
    dueAt: '2027-03-02T02:30:00Z',
    ...overrides,
  });

test("the task has the template's content and the requested time and assignee", async () => {
  expect(await postTask({ assigneeId: staff.user.id })).toMatchObject({
    status: 201,
    body: {
      title: template.title,
      items: template.items,
      status: 'pending',
      dueAt: '2027-03-02T02:30:00.000Z',
      dueDate: '2027-03-01',
      assigneeId: staff.user.id,
    },
  });
});

test('a run completes the task', async () => {
  const { body: task } = await postTask();
  await submitRun(staff, task);
  expect((await getTask(staff, task.id)).status).toBe('done');
});

test("the source template's tasks are unchanged", async () => {
  const tasksBefore = await listTemplateTasks(owner, template);
  await postTask();
  expect(await listTemplateTasks(owner, template)).toEqual(tasksBefore);
});

test("the source template's equipment is not copied", async () => {
  const equipment = await createEquipment(owner, location);
  const { id } = await createTemplate(owner, [], { equipmentIds: [equipment.id] });
  expect((await postTask({ templateId: id })).body.equipmentId).toBeNull();
});

test('the last day of the generation window is accepted', async () => {
  expect((await postTask({ dueAt: '2027-03-14T23:59:00-04:00' })).body.dueDate).toBe('2027-03-14');
});

test.each(['2027-02-28T23:59:00-05:00', '2027-03-15T00:00:00-04:00'])(
  'a dueAt of %s, outside the generation window, gets 422',
  async dueAt => {
    expect(Object.keys((await postTask({ dueAt })).body.fields)).toEqual(['dueAt']);
  },
);

test('a removed member as the assignee gets 422', async () => {
  await owner.delete(`/members/${staff.user.id}`);
  const { body } = await postTask({ assigneeId: staff.user.id });
  expect(Object.keys(body.fields)).toEqual(['assigneeId']);
});

test('an archived location gets 422', async () => {
  await owner.patch(`/locations/${location.id}`, { archived: true });
  expect(Object.keys((await postTask()).body.fields)).toEqual(['locationId']);
});
