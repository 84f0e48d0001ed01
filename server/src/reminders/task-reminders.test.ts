import {
  createLocation,
  createMember,
  createOrganization,
  createTask,
  createTemplate,
  submitRun,
  updateTemplate,
} from '../../../test/support/factories';
import {
  listReminderKinds,
  listReminders,
  sendReminders,
  sendRemindersAt,
  submitOutOfRangeRun,
} from '../../../test/support/reminders';
import { setUpTestServer } from '../../../test/support/test-server';

const server = setUpTestServer();
let owner, manager, staff, location;

beforeEach(async () => {
  ({ owner, manager, staff, location } = await createOrganization(server));
});

describe('a task due at 10:00', () => {
  test.each([
    ['09:59', []],
    ['10:00', ['taskDue']],
    ['11:59', ['taskDue']],
    ['12:00', ['taskOverdue']],
  ])('when the job first runs at %s, has the reminders %j', async (time, expectedKinds) => {
    await createTask(owner, location);

    await sendRemindersAt(server, time);

    expect(await listReminderKinds(staff)).toEqual(expectedKinds);
  });

  test('has each reminder once, however often the job runs', async () => {
    await createTask(owner, location);

    for (const time of ['10:00', '10:00', '10:01', '12:00', '12:00', '18:00'])
      await sendRemindersAt(server, time);

    expect(await listReminderKinds(staff)).toEqual(['taskOverdue', 'taskDue']);
  });

  test('has no reminder after a downtime in which it was missed', async () => {
    await createTask(owner, location, { recurrence: { type: 'once' } });

    await sendRemindersAt(server, '00:00', '2027-03-03');

    expect(await listReminderKinds(manager)).toEqual([]);
  });

  test('has no overdue reminder once it is done', async () => {
    const task = await createTask(owner, location);
    await sendRemindersAt(server, '10:00');
    await submitRun(staff, task);

    await sendRemindersAt(server, '12:00');

    expect(await listReminders(manager)).toMatchObject([{ kind: 'taskDue', isResolved: true }]);
  });

  test('has no reminder once its template is archived', async () => {
    await updateTemplate(owner, await createTemplate(owner, [location.id]), { archived: true });

    await sendRemindersAt(server, '10:00');

    expect(await listReminderKinds(staff)).toEqual([]);
  });

  test('has no overdue reminder once its location is archived', async () => {
    const airport = await createLocation(owner, { name: 'Airport' });
    await createTask(owner, airport);
    await sendRemindersAt(server, '10:00');
    await owner.patch(`/locations/${airport.id}`, { archived: true });

    await sendRemindersAt(server, '12:00');

    expect(await listReminderKinds(owner)).toEqual(['taskDue']);
  });

  test('reminds its assignee, and when overdue the manager too', async () => {
    const assignee = await createMember(owner, 'staff', [location.id]);
    await createTask(owner, location, { defaultAssigneeId: assignee.user.id });

    await sendRemindersAt(server, '10:00');
    await sendRemindersAt(server, '12:00');

    expect(await listReminderKinds(assignee)).toEqual(['taskOverdue', 'taskDue']);
    expect(await listReminderKinds(manager)).toEqual(['taskOverdue']);
    expect(await listReminderKinds(staff)).toEqual([]);
    expect(await listReminderKinds(owner)).toEqual([]);
  });

  test('reminds its default role', async () => {
    await createTask(owner, location, { defaultRole: 'staff' });

    await sendRemindersAt(server, '10:00');

    expect(await listReminderKinds(staff)).toEqual(['taskDue']);
    expect(await listReminderKinds(manager)).toEqual([]);
  });
});

describe('a run', () => {
  test('with an out-of-range reading alerts the manager once', async () => {
    const run = await submitOutOfRangeRun(staff, await createTask(owner, location));

    await sendRemindersAt(server, '09:01');
    await sendRemindersAt(server, '09:02');

    expect(await listReminders(manager)).toMatchObject([
      {
        kind: 'outOfRange',
        subjectId: run.id,
        personName: 'Sam Staff',
        answer: { label: 'Walk-in cooler', reading: 45, note: 'Moved food' },
        isResolved: false,
      },
    ]);
    expect(await listReminderKinds(staff)).toEqual([]);
  });

  test('with a skipped item alerts the manager', async () => {
    const task = await createTask(owner, location);
    const answers = [{ itemId: task.items[0].id, skipReason: 'Probe is broken' }];
    await submitRun(staff, task, { answers });

    await sendReminders(server);

    expect(await listReminders(manager)).toMatchObject([
      { kind: 'skippedItem', answer: { reading: null, note: 'Probe is broken' } },
    ]);
  });

  test('that did not count still alerts', async () => {
    const task = await createTask(owner, location);
    await submitRun(manager, task);
    const duplicateRun = await submitOutOfRangeRun(staff, task);

    await sendReminders(server);

    expect(duplicateRun.outcome).toBe('duplicate');
    expect(await listReminders(manager)).toMatchObject([{ subjectId: duplicateRun.id }]);
  });

  test('with both flags has one reminder for each', async () => {
    const items = ['Soup', 'Rice', 'Beans'].map(label => ({ label, type: 'temp', minTemp: 135 }));
    const task = await createTask(owner, location, { items });
    const [soup, rice, beans] = task.items;
    await submitRun(staff, task, {
      answers: [
        { itemId: soup.id, skipReason: 'Sold out' },
        { itemId: rice.id, value: 120, correctiveNote: 'Reheated' },
        { itemId: beans.id, value: 110, correctiveNote: 'Discarded' },
      ],
    });

    await sendReminders(server);

    expect(await listReminders(manager, { kind: 'outOfRange' })).toMatchObject([
      { answer: { label: 'Rice' }, flaggedAnswerCount: 2 },
    ]);
    expect(await listReminders(manager, { kind: 'skippedItem' })).toMatchObject([
      { answer: { label: 'Soup' }, flaggedAnswerCount: 1 },
    ]);
  });
});
