import { once } from 'node:events';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@sidetowel/shared';
import { SMTPServer } from 'smtp-server';
import { createEmail, createOwner } from '../../../test/support/factories';
import { deliverMessages, listMessagesTo } from '../../../test/support/messaging';
import { setUpTestServer } from '../../../test/support/test-server';
import { OutboxMessageEntity } from './entities/outbox-message.entity';
import { OutboxDeliveryService } from './outbox-delivery.service';
import { OutboxService } from './outbox.service';
import { claimMessages } from './outbox.sql';
import { SmtpMailer } from './smtp-mailer';

const CONTENT = { subject: 'Your code', heading: 'Hello', paragraphs: ['Use it soon.'] };

const sendSms = jest.fn();
const server = setUpTestServer({ smsSender: { sendSms } });
let user, outbox;

beforeAll(async () => {
  ({ user } = await createOwner(server));
  outbox = server.app.get(OutboxService);
});

beforeEach(async () => {
  sendSms.mockReset();
  await server.database.clear(OutboxMessageEntity);
});

async function enqueueMail(overrides = {}, transaction = server.database) {
  const message = { orgId: user.orgId, recipient: createEmail(), content: CONTENT, ...overrides };
  await outbox.enqueueMessages(transaction, 'mail', [message]);
  return message.recipient;
}

const enqueueSms = () =>
  outbox.enqueueMessages(server.database, 'sms', [
    { orgId: user.orgId, recipient: '+13125550142', content: { text: 'Join us' } },
  ]);

const countRows = () => server.database.count(OutboxMessageEntity);
const getInstantAfter = delayMs => new Date(server.clock.now().getTime() + delayMs);

test('sends a mail over SMTP as HTML and text', async () => {
  const recipient = await enqueueMail();

  await deliverMessages(server);

  expect(listMessagesTo(server, recipient)).toMatchObject([
    {
      title: 'Your code',
      text: expect.stringContaining('Use it soon.'),
      html: expect.stringContaining('Use it soon.</p>'),
    },
  ]);
});

test('sends an SMS through the SMS sender', async () => {
  await enqueueSms();

  await deliverMessages(server);

  expect(sendSms.mock.calls).toEqual([[{ to: '+13125550142', text: 'Join us' }]]);
});

test('deletes a message once it is delivered', async () => {
  await enqueueMail();

  await deliverMessages(server);

  expect(await countRows()).toBe(0);
});

test('stores nothing when the transaction rolls back', async () => {
  const pendingTransaction = server.database.transaction(async transaction => {
    await enqueueMail({}, transaction);
    throw new Error('Rolled back');
  });

  await expect(pendingTransaction).rejects.toThrow('Rolled back');
  expect(await countRows()).toBe(0);
});

test('two servers send each mail once', async () => {
  const secondServer = await server.startInstance();
  const recipients = await Promise.all(Array.from({ length: 30 }, () => enqueueMail()));

  await Promise.all([deliverMessages(server), deliverMessages(secondServer)]);

  const mailCounts = recipients.map(recipient => listMessagesTo(server, recipient).length);
  expect(mailCounts).toEqual(Array(30).fill(1));
});

test('doubles the retry delay up to ten minutes', async () => {
  sendSms.mockRejectedValue(new Error('Gateway unavailable'));
  await enqueueSms();

  const delaysInSeconds = [];
  for (let attemptIndex = 0; attemptIndex < 8; attemptIndex++) {
    await deliverMessages(server);
    const [{ nextAttemptAt }] = await server.database.find(OutboxMessageEntity);
    delaysInSeconds.push((nextAttemptAt - server.clock.now()) / 1000);
    server.clock.set(nextAttemptAt);
  }

  expect(delaysInSeconds).toEqual([15, 30, 60, 120, 240, 480, 600, 600]);
  expect(sendSms).toHaveBeenCalledTimes(8);
});

test('sends a message that a stopped server had claimed once its lease ends', async () => {
  const recipient = await enqueueMail();
  const leaseEndsAt = getInstantAfter(MINUTE_MS);
  await claimMessages(server.database, 'mail', { now: server.clock.now(), leaseEndsAt, limit: 1 });

  await deliverMessages(server);
  expect(listMessagesTo(server, recipient)).toHaveLength(0);

  server.clock.set(leaseEndsAt);
  await deliverMessages(server);
  expect(listMessagesTo(server, recipient)).toHaveLength(1);
});

test.each([
  { responseCode: 550, expectedRowCount: 0 },
  { responseCode: 450, expectedRowCount: 1 },
])(
  'keeps $expectedRowCount rows to retry after SMTP answers the recipient with $responseCode',
  async ({ responseCode, expectedRowCount }) => {
    const smtp = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      onRcptTo: (_address, _session, callback) =>
        callback(Object.assign(new Error('Mailbox unavailable'), { responseCode })),
    });
    const listener = smtp.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    const smtpUrl = `smtp://127.0.0.1:${listener.address().port}`;
    const mailer = new SmtpMailer({ ...server.settings, smtpUrl });
    await enqueueMail();

    await deliverMessages(await server.startInstance({ mailer }));
    await new Promise(resolve => smtp.close(resolve));

    expect(await countRows()).toBe(expectedRowCount);
  },
);

test('does not send a message after its expiry', async () => {
  const recipient = await enqueueMail({ expiresAt: getInstantAfter(HOUR_MS) });
  server.clock.advance(HOUR_MS);

  await deliverMessages(server);

  expect(listMessagesTo(server, recipient)).toEqual([]);
});

test('deletes only the messages that have expired', async () => {
  await enqueueMail({ expiresAt: getInstantAfter(HOUR_MS) });
  const recipient = await enqueueMail();
  server.clock.advance(DAY_MS);

  await server.app.get(OutboxDeliveryService).deleteExpiredMessages();

  expect(await server.database.find(OutboxMessageEntity)).toMatchObject([{ recipient }]);
});

test('cancels only the messages to a recipient', async () => {
  const cancelledRecipient = await enqueueMail();
  const recipient = await enqueueMail();

  await outbox.cancelMessagesTo(server.database, user.orgId, [cancelledRecipient]);

  expect(await server.database.find(OutboxMessageEntity)).toMatchObject([{ recipient }]);
});

test('cancels only the messages that name a user', async () => {
  await enqueueMail({ namedUserIds: [user.id] });
  const recipient = await enqueueMail();

  await outbox.cancelMessagesNaming(server.database, user.id);

  expect(await server.database.find(OutboxMessageEntity)).toMatchObject([{ recipient }]);
});

test('keeps a subject with a line break in one header', async () => {
  const recipient = await enqueueMail({ content: { ...CONTENT, subject: 'Cooler\r\nNote: warm' } });

  await deliverMessages(server);

  expect(listMessagesTo(server, recipient)).toMatchObject([{ title: 'Cooler Note: warm' }]);
});

test('claims no further batch once shutdown has begun', async () => {
  const { app } = await server.startInstance();
  const delivery = app.get(OutboxDeliveryService);
  await Promise.all(Array.from({ length: 8 }, enqueueSms));
  sendSms.mockImplementation(async () => delivery.onModuleDestroy());

  await delivery.deliverSms();

  expect(await countRows()).toBe(3);
});
