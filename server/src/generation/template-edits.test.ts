import { getLocalTime, listDates } from '@sidetowel/shared';
import {
  createLocation,
  createOrganization,
  createTemplate,
  getTask,
  submitRun,
  updateTemplate,
} from '../../../test/support/factories';
import {
  generateTasks,
  listDueDates,
  listTemplateTasks,
  setNewYorkTime,
} from '../../../test/support/generation';
import { setUpTestServer } from '../../../test/support/test-server';

const server = setUpTestServer();
let owner, manager, staff, downtown, template, todayTask;

// Each test starts on Monday, March 1 at 09:00, with a daily template due at 10:00.
beforeEach(async () => {
  ({ owner, manager, staff, location: downtown } = await createOrganization(server));
  template = await createTemplate(owner, [downtown.id]);
  todayTask = await getTask(owner, (await listTasks())[0].id);
});

const listTasks = filters => listTemplateTasks(owner, template, filters);
const listTaskIds = async () => (await listTasks()).map(task => task.id);
const listDueTimes = async () =>
  (await listTasks()).map(task => getLocalTime(task.dueAt, task.timeZone));
const setTime = time => setNewYorkTime(server, '2027-03-01', time);

async function editTemplate(changes) {
  template = await updateTemplate(owner, template, changes);
}

describe('an edit', () => {
  test('gives pending tasks the new version and keeps their ids', async () => {
    const ids = await listTaskIds();
    await editTemplate({ title: 'Reach-in temp' });
    expect(await listTasks()).toMatchObject(
      ids.map(id => ({ id, templateVersion: 2, title: 'Reach-in temp' })),
    );
  });

  test('to 15:00 after the 10:00 task is done makes no second task today', async () => {
    await submitRun(staff, todayTask);
    await editTemplate({ dueTime: '15:00' });
    expect(await listDueTimes()).toEqual(['10:00', ...Array(13).fill('15:00')]);
  });

  test('leaves a task that is already due unchanged', async () => {
    setTime('10:00');
    await editTemplate({ dueTime: '15:00', items: [{ label: 'Door shut', type: 'check' }] });
    expect(await getTask(owner, todayTask.id)).toEqual(todayTask);
  });

  test("to a time that has passed keeps the old time of today's task", async () => {
    await editTemplate({ dueTime: '06:00' });
    expect(await listDueTimes()).toEqual(['10:00', ...Array(13).fill('06:00')]);
  });

  test('that adds today makes no task whose time has passed', async () => {
    template = await createTemplate(owner, [downtown.id], {
      recurrence: { type: 'weekly', weekdays: [2] },
    });
    setTime('11:00');
    await editTemplate({ recurrence: { type: 'daily' } });
    expect(await listDueDates(owner, template)).toEqual(listDates('2027-03-02', '2027-03-14'));
  });

  test("that adds a location gives it today's task even when its time has passed", async () => {
    const airport = await createLocation(owner, { name: 'Airport' });
    setTime('13:00');
    await editTemplate({ locationIds: [downtown.id, airport.id] });
    expect(await listDueDates(owner, template, { locationId: airport.id })).toEqual(
      listDates('2027-03-01', '2027-03-14'),
    );
  });

  test('that removes a location leaves it only the tasks that were already due', async () => {
    const airport = await createLocation(owner, { name: 'Airport' });
    setTime('11:00');
    await editTemplate({ locationIds: [airport.id] });
    expect(await listDueDates(owner, template, { locationId: downtown.id })).toEqual([
      '2027-03-01',
    ]);
  });

  test('does not change the limits of a run on the previous version', async () => {
    await editTemplate({ items: [{ ...template.items[0], maxTemp: 35 }] });
    expect(await submitRun(staff, todayTask)).toMatchObject({
      templateVersion: 1,
      outOfRange: false,
    });
  });

  test('on March 5 keeps the March 1 anchor of every 3 days', async () => {
    const recurrence = { type: 'every_n_days', interval: 3 };
    await editTemplate({ recurrence });
    setNewYorkTime(server, '2027-03-05', '09:00');
    await editTemplate({ recurrence, dueTime: '11:00' });
    expect(await listDueDates(owner, template, { from: '2027-03-05' })).toEqual([
      '2027-03-07',
      '2027-03-10',
      '2027-03-13',
      '2027-03-16',
    ]);
  });
});

describe('archiving', () => {
  beforeEach(async () => {
    setTime('09:59');
    await editTemplate({ archived: true });
  });

  test('hides pending tasks and stops generation', async () => {
    setNewYorkTime(server, '2027-03-03', '09:00');
    await generateTasks(server);
    expect(await listTasks()).toEqual([]);
  });

  test('still lets a queued run complete its task', async () => {
    await submitRun(staff, todayTask);
    expect(await listTasks()).toMatchObject([{ id: todayTask.id, status: 'done' }]);
  });

  test('at 09:59 and restoring at 10:01 keeps the 10:00 task', async () => {
    setTime('10:01');
    await editTemplate({ archived: false });
    expect((await listTasks())[0]).toMatchObject({ id: todayTask.id, dueAt: todayTask.dueAt });
  });

  test.each([
    ['2027-03-05', '2027-03-18'],
    ['2027-04-01', '2027-04-14'],
  ])('and restoring on %s fills in no past day', async (date, windowEnd) => {
    setNewYorkTime(server, date, '09:00');
    await editTemplate({ archived: false });
    expect(await listDueDates(owner, template)).toEqual(listDates(date, windowEnd));
  });
});

describe('assignees', () => {
  const listAssigneeIds = async filters => (await listTasks(filters)).map(task => task.assigneeId);

  test('a manual assignment survives a new default assignee', async () => {
    await manager.patch(`/tasks/${todayTask.id}`, { assigneeId: manager.user.id });
    await editTemplate({ defaultAssigneeId: staff.user.id });
    expect(await listAssigneeIds()).toEqual([manager.user.id, ...Array(13).fill(staff.user.id)]);
  });

  test('a default assignee does not apply at a location that they do not belong to', async () => {
    const airport = await createLocation(owner, { name: 'Airport' });
    await editTemplate({
      defaultAssigneeId: staff.user.id,
      locationIds: [downtown.id, airport.id],
    });
    expect(await listAssigneeIds({ locationId: airport.id })).toEqual(Array(14).fill(null));
  });

  test('tasks carry the default role', async () => {
    await editTemplate({ defaultRole: 'manager' });
    expect(await listTasks()).toMatchObject(Array(14).fill({ assigneeRole: 'manager' }));
  });

  test("anyone at the location can complete another person's task", async () => {
    await editTemplate({ defaultAssigneeId: manager.user.id });
    await submitRun(staff, todayTask);
    expect(await getTask(owner, todayTask.id)).toMatchObject({
      status: 'done',
      completedBy: staff.user.id,
    });
  });
});
