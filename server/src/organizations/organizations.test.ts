import { readdir } from 'node:fs/promises';
import {
  acceptInvite,
  createInvite,
  listTablesContaining,
  signIn,
} from '../../../test/support/accounts';
import { requireBody } from '../../../test/support/api-client';
import {
  createEmail,
  createLocation,
  createOrganization,
  createTask,
  PASSWORD,
  PDF_BYTES,
  submitRun,
  uploadFile,
} from '../../../test/support/factories';
import { deliverMessages, listMessagesTo } from '../../../test/support/messaging';
import { sendRemindersAt, submitOutOfRangeRun } from '../../../test/support/reminders';
import { setUpTestServer } from '../../../test/support/test-server';
import { AttachmentPurgeService } from '../attachments/attachment-purge.service';
import { OrganizationDeletionService } from './organization-deletion.service';

const server = setUpTestServer();
let owner, manager, staff, location;

beforeEach(async () => {
  ({ owner, manager, staff, location } = await createOrganization(server));
});

const requestDeletion = () => requireBody(owner.delete('/organization', { name: 'harbor group ' }));
const runErasureJob = () => server.app.get(OrganizationDeletionService).erasePendingOrganizations();

async function deleteOrganization() {
  await requestDeletion();
  await runErasureJob();
  await server.app.get(AttachmentPurgeService).purgeDeletedAttachments();
}

async function countStoredFiles() {
  const paths = await readdir(server.settings.filesDirectory, { recursive: true });
  return paths.filter(path => path.endsWith('.original')).length;
}

test('every member sees a new name', async () => {
  await owner.patch('/organization', { name: ' Juniper ' });
  expect((await staff.get('/me')).body.organizationName).toBe('Juniper');
});

describe('deleting', () => {
  test('needs the name', async () => {
    expect((await owner.delete('/organization', { name: 'Harbor' })).status).toBe(422);
    expect((await owner.get('/me')).status).toBe(200);
  });

  test('leaves no row of the organization in any table', async () => {
    await submitRun(staff, await createTask(owner, location));
    await createInvite(owner, [location.id]);
    await uploadFile(owner, PDF_BYTES);
    await deleteOrganization();
    for (const id of [owner.user.orgId, location.id, staff.user.id])
      expect(await listTablesContaining(server, id)).toEqual([]);
  });

  test('is completed by concurrent erasure jobs', async () => {
    await createTask(owner, await createLocation(owner));
    await requestDeletion();
    await Promise.all([runErasureJob(), runErasureJob()]);
    expect(await listTablesContaining(server, owner.user.orgId)).toEqual([]);
  });

  test("keeps another organization's records", async () => {
    const other = await createOrganization(server);
    const run = await submitRun(other.staff, await createTask(other.owner, other.location));
    await deleteOrganization();
    expect((await other.owner.get(`/task-runs/${run.id}`)).status).toBe(200);
  });

  test("removes its files and keeps another organization's", async () => {
    const { owner: otherOwner } = await createOrganization(server);
    const otherFile = await requireBody(uploadFile(otherOwner, PDF_BYTES));
    await requireBody(uploadFile(owner, PDF_BYTES));
    const previousFileCount = await countStoredFiles();
    await deleteOrganization();

    expect(await countStoredFiles()).toBe(previousFileCount - 1);
    expect((await otherOwner.get(otherFile.url)).status).toBe(200);
  });
});

describe('a deletion request, before the erasure job has run,', () => {
  test('ends every session', async () => {
    await requestDeletion();
    expect((await staff.get('/me')).status).toBe(401);
  });

  test('prevents signing in', async () => {
    await requestDeletion();
    expect((await signIn(server, owner.user.email)).status).toBe(401);
  });

  test('frees the emails', async () => {
    await requestDeletion();
    const input = {
      name: 'Sam',
      organizationName: 'Juniper',
      email: staff.user.email,
      password: PASSWORD,
    };
    expect((await server.createClient().post('/auth/signup', input)).status).toBe(201);
  });

  test('invalidates open invites', async () => {
    const { code } = await createInvite(owner, [location.id]);
    await requestDeletion();
    expect((await acceptInvite(server, code)).status).toBe(422);
  });

  test('cancels undelivered mail', async () => {
    const contact = createEmail();
    await requireBody(owner.post('/invites', { contact, role: 'owner' }));
    await requestDeletion();
    await deliverMessages(server);
    expect(listMessagesTo(server, contact)).toEqual([]);
  });

  test('stops reminders', async () => {
    await createTask(owner, location);
    await submitOutOfRangeRun(staff, await createTask(owner, location));
    const previousMessages = listMessagesTo(server, manager.user.email);
    await requestDeletion();
    await sendRemindersAt(server, '23:00');
    expect(listMessagesTo(server, manager.user.email)).toEqual(previousMessages);
  });
});
