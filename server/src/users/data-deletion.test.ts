import { randomUUID } from 'node:crypto';
import {
  acceptInvite,
  createInvite,
  listTablesContaining,
  signIn,
} from '../../../test/support/accounts';
import { requireBody } from '../../../test/support/api-client';
import { createDocument, createService, uploadPdf } from '../../../test/support/facility-factories';
import {
  createEmail,
  createLocation,
  createMember,
  createOwner,
  createTask,
  getTask,
  PASSWORD,
} from '../../../test/support/factories';
import { registerPushToken, submitOutOfRangeRun } from '../../../test/support/reminders';
import { setUpTestServer } from '../../../test/support/test-server';
import { AttachmentPurgeService } from '../attachments/attachment-purge.service';
import { ReminderJobsService } from '../reminders/reminder-jobs.service';
import { getAccountKey } from '../throttling/throttle-limits';
import { DataDeletionService } from './data-deletion.service';

const server = setUpTestServer();
let owner, location, name, email;

beforeEach(async () => {
  owner = await createOwner(server);
  location = await createLocation(owner);
  name = `Zelda ${randomUUID()}`;
  email = createEmail();
});

const createManager = () => createMember(owner, 'manager', [location.id], { name, email });
const requestDeletion = (account, password = PASSWORD) =>
  account.post('/me/delete-request', { password });

async function deleteData(account) {
  await requireBody(requestDeletion(account));
  await server.app.get(DataDeletionService).erasePendingUsers();
  await server.app.get(AttachmentPurgeService).purgeDeletedAttachments();
}

test('a wrong password deletes nothing', async () => {
  const manager = await createManager();
  expect((await requestDeletion(manager, 'wrong password')).status).toBe(422);
  expect((await manager.get('/me')).status).toBe(200);
});

test('the request ends access before the job runs', async () => {
  const manager = await createManager();
  await requestDeletion(manager);
  expect((await manager.get('/me')).status).toBe(401);
  expect((await signIn(server, email)).status).toBe(401);
});

test('the last owner is refused', async () => {
  expect((await requestDeletion(owner)).status).toBe(409);
});

test('their readings stay, as "Former member"', async () => {
  const manager = await createManager();
  const task = await createTask(owner, location);
  const run = await submitOutOfRangeRun(manager, task);
  await deleteData(manager);

  expect((await getTask(owner, task.id)).completedByName).toBe('Former member');
  expect((await owner.get(`/task-runs/${run.id}`)).body).toMatchObject({
    authorName: 'Former member',
    answers: [{ value: 45 }],
  });
});

test('an earlier membership of the same person is erased too', async () => {
  await owner.delete(`/members/${(await createManager()).user.id}`);
  await deleteData(await createManager());
  expect(await listTablesContaining(server, name)).toEqual([]);
});

test('the job keeps the name of a member who was only removed', async () => {
  await owner.delete(`/members/${(await createManager()).user.id}`);
  await server.app.get(DataDeletionService).erasePendingUsers();
  expect(await listTablesContaining(server, name)).toEqual(['users']);
});

/** Uses each feature that stores personal data, and leaves the resulting messages undelivered. */
async function storePersonalData(account, userId, pushToken) {
  await registerPushToken(account, pushToken);
  await createService(account, location, { lastDoneAt: '2027-02-01' });
  const uploadScan = async () => [(await uploadPdf(account, `${name}.pdf`)).id];
  const card = await createDocument(account, location, {
    holderId: userId,
    attachmentIds: await uploadScan(),
  });
  await requireBody(
    account.post(`/documents/${card.id}/renew`, {
      expiresAt: '2030-01-01',
      attachmentIds: await uploadScan(),
    }),
  );
  await uploadScan();
  await requireBody(
    account.post('/invites', { contact: createEmail(), role: 'staff', locationIds: [location.id] }),
  );
  await createMember(owner, 'manager', [location.id]);
  await submitOutOfRangeRun({ ...account, server }, await createTask(owner, location));
  await server.app.get(ReminderJobsService).createReminders();
  await account.post('/auth/password/forgot', { email });
  await signIn(server, email, 'wrong password');
}

test('after the job, no table holds their name, email or phone', async () => {
  const phone = '+13125550142';
  const pushToken = randomUUID();
  await owner.delete(
    `/invites/${(await createInvite(owner, [location.id], { contact: email })).id}`,
  );
  const { code } = await createInvite(owner, [location.id], { contact: phone, role: 'manager' });
  const { token, user } = await requireBody(acceptInvite(server, code, { name, email }));
  const account = server.createClient(token);
  await storePersonalData(account, user.id, pushToken);
  expect(await listTablesContaining(server, name)).toEqual([
    'attachments',
    'outbox_messages',
    'users',
  ]);

  await deleteData(account);

  for (const text of [name, email, phone, pushToken, getAccountKey('sign_in', email)])
    expect(await listTablesContaining(server, text)).toEqual([]);
});
