import { DAY_MS, HOUR_MS } from '@sidetowel/shared';
import { requireBody } from '../../../test/support/api-client';
import { createDocument } from '../../../test/support/facility-factories';
import { createLocation, createOrganization, createTask } from '../../../test/support/factories';
import {
  listReminderKinds,
  listReminders,
  sendReminders,
  sendRemindersAt,
  submitOutOfRangeRun,
} from '../../../test/support/reminders';
import { setUpTestServer } from '../../../test/support/test-server';
import { ReminderJobsService } from './reminder-jobs.service';

const server = setUpTestServer();
let owner, manager, staff, location, task, dueReminder, overdueReminder;

beforeEach(async () => {
  ({ owner, manager, staff, location } = await createOrganization(server));
  task = await createTask(owner, location, { recurrence: { type: 'once' } });
  await sendRemindersAt(server, '10:00');
  await sendRemindersAt(server, '12:00');
  [overdueReminder, dueReminder] = await listReminders(manager);
});

const getSummary = account => requireBody(account.get('/reminders/summary'));
const markRead = (account, input) => requireBody(account.post('/reminders/read', input));
const updateManager = changes => requireBody(owner.patch(`/members/${manager.user.id}`, changes));

test('pages through reminders, newest first', async () => {
  const reminders = await listReminders(manager, { limit: 1 });

  expect(reminders.map(reminder => reminder.kind)).toEqual(['taskOverdue', 'taskDue']);
});

test('the summary counts the unread reminders and holds the newest', async () => {
  expect(await getSummary(manager)).toEqual({
    unreadCount: 2,
    latest: [overdueReminder],
    canSendPush: true,
  });
});

test('marks reminders read by id', async () => {
  await markRead(manager, { ids: [overdueReminder.id] });

  expect(await listReminders(manager, { unread: true })).toEqual([dueReminder]);
});

test('leaves reminders after `through` unread', async () => {
  await markRead(manager, { through: dueReminder.createdAt });

  expect(await listReminders(manager, { unread: true })).toEqual([overdueReminder]);
});

test('leaves reminders before `from` unread', async () => {
  await markRead(manager, { from: overdueReminder.createdAt, through: overdueReminder.createdAt });

  expect(await listReminders(manager, { unread: true })).toEqual([dueReminder]);
});

test("does not mark another user's reminder read", async () => {
  await markRead(staff, { ids: [overdueReminder.id] });

  expect((await getSummary(manager)).unreadCount).toBe(2);
});

test.each([{}, { ids: ['1'] }, { through: 'today' }])('refuses to mark %j read', async input => {
  expect((await manager.post('/reminders/read', input)).status).toBe(422);
});

test("hides a location's reminders from someone who has lost it", async () => {
  const airport = await createLocation(owner, { name: 'Airport' });

  await updateManager({ role: 'manager', locationIds: [airport.id] });

  expect(await listReminders(manager)).toEqual([]);
  expect(await getSummary(manager)).toMatchObject({ unreadCount: 0, latest: [] });
});

test("hides a coworker's card from a manager who is demoted to staff", async () => {
  await createDocument(owner, location, { expiresAt: '2027-03-09', holderId: staff.user.id });
  await sendRemindersAt(server, '09:00', '2027-03-02');
  expect(await listReminderKinds(manager)).toContain('documentExpiry');

  await updateManager({ role: 'staff', locationIds: [location.id] });

  expect(await listReminderKinds(manager)).toEqual(['taskOverdue', 'taskDue']);
});

test("shows a person's present name", async () => {
  await submitOutOfRangeRun(staff, task);
  await sendReminders(server);

  await requireBody(staff.patch('/me', { name: 'Samantha Staff' }));

  expect(await listReminders(manager, { kind: 'outOfRange' })).toMatchObject([
    { personName: 'Samantha Staff' },
  ]);
});

test('deletes only the reminders that are over 30 days old', async () => {
  server.clock.advance(30 * DAY_MS - HOUR_MS);

  await server.app.get(ReminderJobsService).deleteOldReminders();

  expect(await listReminderKinds(manager)).toEqual(['taskOverdue']);
});
