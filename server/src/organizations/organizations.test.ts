import { readdir } from 'node:fs/promises';
import { createInvite, listTablesContaining } from '../../../test/support/accounts';
import { requireBody } from '../../../test/support/api-client';
import {
  createOrganization,
  createTask,
  PDF_BYTES,
  submitRun,
  uploadFile,
} from '../../../test/support/factories';
import { setUpTestServer } from '../../../test/support/test-server';
import { AttachmentPurgeService } from '../attachments/attachment-purge.service';

const server = setUpTestServer();
let owner, staff, location;

beforeEach(async () => {
  ({ owner, staff, location } = await createOrganization(server));
});

async function deleteOrganization() {
  await requireBody(owner.delete('/organization', { name: 'harbor group ' }));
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
