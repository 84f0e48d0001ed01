import { requireBody } from '../../../test/support/api-client';
import { startMailCatcher } from '../../../dev/server/mail-catcher';
import { createOrganization, createTask, PASSWORD } from '../../../test/support/factories';
import { deliverMessages, listMessagesTo } from '../../../test/support/messaging';
import {
  listReminderKinds,
  registerPushToken,
  sendReminders,
  sendRemindersAt,
  submitOutOfRangeRun,
} from '../../../test/support/reminders';
import { setUpTestServer } from '../../../test/support/test-server';
import { MAX_RETRY_DELAY_MS } from '../messaging/outbox-delivery.service';
import { SmtpMailer } from '../messaging/smtp-mailer';
import { ReminderJobsService } from './reminder-jobs.service';

const OVERDUE_INSTANT = '2027-03-01T17:00:00.000Z';
const OVERDUE_TITLE = 'Overdue: Walk-in cooler temp';

const server = setUpTestServer();
let owner, manager, staff, location, task, pushToken;

beforeEach(async () => {
  ({ owner, manager, staff, location } = await createOrganization(server));
  task = await createTask(owner, location);
  pushToken = await registerPushToken(manager);
});

const listTitles = recipient => listMessagesTo(server, recipient).map(message => message.title);

test('a push says what is overdue and carries the link to it', async () => {
  await sendRemindersAt(server, '12:00');

  expect(listMessagesTo(server, pushToken)).toMatchObject([
    {
      title: OVERDUE_TITLE,
      text: 'Downtown · Due 10:00 AM',
      data: { kind: 'taskOverdue', subjectId: task.id, createdAt: OVERDUE_INSTANT },
    },
  ]);
});

test('a due reminder is pushed and never emailed', async () => {
  await sendRemindersAt(server, '10:00');

  expect(listTitles(pushToken)).toEqual(['Due: Walk-in cooler temp']);
  expect(listTitles(manager.user.email)).toEqual([]);
});

test('events of the same minute make one push and one mail', async () => {
  await createTask(owner, location, { title: 'Freezer temp' });
  await createTask(owner, location, { title: 'Line check', dueTime: '12:00' });

  await sendRemindersAt(server, '12:00');

  expect(listTitles(pushToken)).toEqual(['2 tasks overdue, 1 task due']);
  expect(listTitles(manager.user.email)).toEqual(['2 tasks overdue']);
});

test.each([
  { preference: 'push', pushCount: 0, mailCount: 1 },
  { preference: 'email', pushCount: 1, mailCount: 0 },
  { preference: 'taskOverdue', pushCount: 0, mailCount: 0 },
  { preference: 'outOfRange', pushCount: 1, mailCount: 1 },
])(
  'with $preference off, an overdue task makes $pushCount push, $mailCount mail and 1 inbox row',
  async ({ preference, pushCount, mailCount }) => {
    await requireBody(manager.patch('/me', { notificationPreferences: { [preference]: false } }));

    await sendRemindersAt(server, '12:00');

    expect(listTitles(pushToken)).toHaveLength(pushCount);
    expect(listTitles(manager.user.email)).toHaveLength(mailCount);
    expect(await listReminderKinds(manager)).toEqual(['taskOverdue']);
  },
);

test("a message shows a reading in its recipient's unit", async () => {
  await requireBody(manager.patch('/me', { tempUnit: 'C' }));
  await submitOutOfRangeRun(staff, task);

  await sendReminders(server);

  expect(listTitles(pushToken)).toEqual(['Out of range: Walk-in cooler, 7.2 °C']);
});

test('a push with the longest note stays under 4 KB', async () => {
  await submitOutOfRangeRun(staff, task, '🔥'.repeat(2500));

  await sendReminders(server);

  const [push] = listMessagesTo(server, pushToken);
  expect(Buffer.byteLength(JSON.stringify(push))).toBeLessThan(4096);
});

test("a mail's button redirects to the app's inbox", async () => {
  await sendRemindersAt(server, '12:00');
  const [mail] = listMessagesTo(server, manager.user.email);
  const [buttonUrl] = mail.text.match(/http\S+/);

  const response = await fetch(buttonUrl, { redirect: 'manual' });

  expect(response.headers.get('location')).toBe('sidetowel://inbox');
});

test('a server without a push sender still sends the mail', async () => {
  const instance = await server.startInstance({ pushSender: undefined });
  server.clock.set(OVERDUE_INSTANT);

  await sendReminders(instance);

  expect(listTitles(manager.user.email)).toEqual([OVERDUE_TITLE]);
});

test('with two servers and SMTP down for a while, each reminder and mail arrives once', async () => {
  const stoppedCatcher = await startMailCatcher(server.messages);
  await stoppedCatcher.close();
  const mailer = new SmtpMailer({ ...server.settings, smtpUrl: stoppedCatcher.url });
  const instances = [
    await server.startInstance({ mailer }),
    await server.startInstance({ mailer }),
  ];
  async function runJobsOnBothServers(runCount) {
    for (let runIndex = 0; runIndex < runCount; runIndex++) {
      await Promise.all(instances.map(instance => sendReminders(instance)));
      server.clock.advance(MAX_RETRY_DELAY_MS);
    }
  }

  server.clock.set(OVERDUE_INSTANT);
  await runJobsOnBothServers(3);
  await submitOutOfRangeRun(staff, task);
  await runJobsOnBothServers(9);
  expect(listTitles(manager.user.email)).toEqual([]);

  const catcher = await startMailCatcher(server.messages, Number(new URL(stoppedCatcher.url).port));
  await runJobsOnBothServers(2);
  await catcher.close();

  const expectedTitles = ['Out of range: Walk-in cooler, 45 °F', OVERDUE_TITLE];
  expect(await listReminderKinds(manager)).toEqual(['outOfRange', 'taskOverdue']);
  expect(await listReminderKinds(staff)).toEqual(['taskOverdue']);
  expect(listTitles(manager.user.email).sort()).toEqual(expectedTitles);
  expect(listTitles(pushToken).sort()).toEqual(expectedTitles);
  expect(listTitles(staff.user.email)).toEqual([OVERDUE_TITLE]);
});

describe('a push token', () => {
  test('on a second device gets the push too', async () => {
    const credentials = { email: manager.user.email, password: PASSWORD };
    const { token } = await requireBody(server.createClient().post('/auth/signin', credentials));
    const secondPushToken = await registerPushToken(server.createClient(token));

    await sendRemindersAt(server, '12:00');

    expect([pushToken, secondPushToken].map(listTitles)).toEqual([
      [OVERDUE_TITLE],
      [OVERDUE_TITLE],
    ]);
  });

  test.each([
    ['its user signs out', () => requireBody(manager.post('/auth/signout'))],
    ['the app clears it', () => registerPushToken(manager, null)],
    ['another user registers it', () => registerPushToken(owner, pushToken)],
  ])('gets no push that was waiting when %s', async (_name, releaseToken) => {
    server.clock.set(OVERDUE_INSTANT);
    await server.app.get(ReminderJobsService).createReminders();

    await releaseToken();
    await deliverMessages(server);

    expect(listTitles(pushToken)).toEqual([]);
  });

  test('that two users register at once is kept by one of them', async () => {
    await Promise.all([manager, staff].map(account => registerPushToken(account, 'shared-phone')));

    await sendRemindersAt(server, '12:00');

    expect(listTitles('shared-phone')).toEqual([OVERDUE_TITLE]);
  });

  test.each([
    ['missing', undefined],
    ['blank', ' '],
    ['too long', 'x'.repeat(2001)],
  ])('that is %s gets a 422', async (_name, token) => {
    const response = await manager.sendRequest('PUT', '/me/push-token', { token });

    expect(response).toMatchObject({
      status: 422,
      body: { fields: { token: expect.any(String) } },
    });
  });
});
