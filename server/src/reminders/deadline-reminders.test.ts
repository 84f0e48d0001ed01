import { listDates } from '@sidetowel/shared';
import { requireBody } from '../../../test/support/api-client';
import { createDocument, createService } from '../../../test/support/facility-factories';
import { createLocation, createOrganization } from '../../../test/support/factories';
import { listMessagesTo } from '../../../test/support/messaging';
import { listReminders, sendRemindersAt } from '../../../test/support/reminders';
import { setUpTestServer } from '../../../test/support/test-server';
import { ReminderJobsService } from './reminder-jobs.service';

const server = setUpTestServer();
let owner, manager, staff, location;

beforeEach(async () => {
  ({ owner, manager, staff, location } = await createOrganization(server));
});

const createCard = (expiresAt, fields) => createDocument(owner, location, { expiresAt, ...fields });
const listMailSubjects = ({ user }) => listMessagesTo(server, user.email).map(mail => mail.title);

async function sendRemindersDailyThrough(lastDate) {
  for (const date of listDates('2027-03-01', lastDate))
    await sendRemindersAt(server, '09:00', date);
}

test('a document has reminders 30, 7 and 1 days before its expiry, and one after', async () => {
  await createCard('2027-04-01');

  await sendRemindersDailyThrough('2027-04-04');

  expect(listMailSubjects(manager)).toEqual([
    'Expires in 30 days: Food handler card',
    'Expires in 7 days: Food handler card',
    'Expires tomorrow: Food handler card',
    'Expired: Food handler card',
  ]);
});

test('a service has reminders 30, 7 and 1 days before it is due, and one after', async () => {
  await createService(owner, location, { nextDueAt: '2027-04-01' });

  await sendRemindersDailyThrough('2027-04-04');

  expect(listMailSubjects(manager)).toEqual([
    'Service due in 30 days: Hood cleaning',
    'Service due in 7 days: Hood cleaning',
    'Service due tomorrow: Hood cleaning',
    'Service overdue: Hood cleaning',
  ]);
});

test("a reminder goes at 09:00 in the location's own zone", async () => {
  const venice = await createLocation(owner, { name: 'Venice', timeZone: 'America/Los_Angeles' });
  await createDocument(owner, venice, { expiresAt: '2027-03-08' });

  await sendRemindersAt(server, '11:59');
  await sendRemindersAt(server, '12:00');

  expect(await listReminders(owner)).toMatchObject([{ createdAt: '2027-03-01T17:00:00.000Z' }]);
});

test('a document added after 09:00 waits for the next morning', async () => {
  await sendRemindersAt(server, '09:00');
  await createCard('2027-03-21');

  await sendRemindersAt(server, '23:00');
  await sendRemindersAt(server, '09:00', '2027-03-02');

  expect(listMailSubjects(manager)).toEqual(['Expires in 19 days: Food handler card']);
});

test('after downtime, only the latest reminder is sent', async () => {
  await createCard('2027-04-01');

  await sendRemindersAt(server, '14:00', '2027-03-28');

  expect(listMailSubjects(manager)).toEqual(['Expires in 4 days: Food handler card']);
});

test("staff are reminded of their own card and of nobody else's", async () => {
  const ownCard = await createCard('2027-03-08', { holderId: staff.user.id });
  await createCard('2027-03-08', { holderName: 'Pat Porter' });

  await sendRemindersAt(server, '09:00');

  expect(await listReminders(staff)).toMatchObject([
    { subjectId: ownCard.id, personName: 'Sam Staff' },
  ]);
});

test('a renewal starts a new series of reminders', async () => {
  const card = await createCard('2027-03-08');
  await sendRemindersAt(server, '09:00');
  await requireBody(owner.post(`/documents/${card.id}/renew`, { expiresAt: '2027-05-08' }));

  await sendRemindersAt(server, '09:00', '2027-03-09');
  await sendRemindersAt(server, '09:00', '2027-05-01');

  expect(await listReminders(manager)).toMatchObject([
    { dueDate: '2027-05-08', isResolved: false },
    { dueDate: '2027-03-08', isResolved: true },
  ]);
});

test('a service that is marked done has no overdue reminder', async () => {
  const service = await createService(owner, location, { nextDueAt: '2027-03-02' });
  await sendRemindersAt(server, '09:00');
  await requireBody(owner.post(`/services/${service.id}/done`, {}));

  await sendRemindersAt(server, '09:00', '2027-03-03');

  expect(await listReminders(manager)).toMatchObject([{ isResolved: true }]);
});

test('deleting a document deletes its reminders', async () => {
  const card = await createCard('2027-03-08');
  await sendRemindersAt(server, '09:00');

  await requireBody(owner.delete(`/documents/${card.id}`));

  expect((await manager.get('/reminders/summary')).body.unreadCount).toBe(0);
});

test('an expired document is not announced again after its reminder leaves the inbox', async () => {
  await createCard('2027-02-01');
  await sendRemindersAt(server, '09:00');
  server.clock.set('2027-04-15T12:00:00Z');
  await server.app.get(ReminderJobsService).deleteOldReminders();

  await sendRemindersAt(server, '09:00', '2027-04-16');

  expect(await listReminders(manager)).toEqual([]);
});
