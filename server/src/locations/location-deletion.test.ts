import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { receiveMail } from '../../../test/support/accounts';
import { requireBody } from '../../../test/support/api-client';
import {
  buildRun,
  createEmail,
  createImage,
  createLocation,
  createMember,
  createOrganization,
  createOwner,
  createTask,
  createTemplate,
  listAll,
  submitRun,
  updateTemplate,
  uploadFile,
} from '../../../test/support/factories';
import {
  createDocument,
  createEquipment,
  createService,
  uploadPdf,
} from '../../../test/support/facility-factories';
import { listTemplateTasks } from '../../../test/support/generation';
import { setUpTestServer } from '../../../test/support/test-server';
import { AttachmentPurgeService } from '../attachments/attachment-purge.service';

const server = setUpTestServer();
let owner, manager, staff, downtown, airport;

beforeEach(async () => {
  ({ owner, manager, staff, location: downtown } = await createOrganization(server));
  airport = await createLocation(owner, { name: 'Airport' });
});

const deleteDowntown = (account = owner, name = 'Downtown') =>
  account.delete(`/locations/${downtown.id}`, { name });

const getTemplate = async ({ id }) => (await owner.get(`/templates/${id}`)).body;

async function submitPhotoRun(location) {
  const task = await createTask(owner, location, { items: [{ label: 'Display', type: 'photo' }] });
  const attachmentId = randomUUID();
  const run = await submitRun(owner, task, {
    answers: [{ itemId: task.items[0].id, attachmentId }],
  });
  await uploadFile(owner, await createImage().toBuffer(), { id: attachmentId });
  return [`/tasks/${task.id}`, `/task-runs/${run.id}`, `/attachments/${attachmentId}`];
}

const getStatuses = paths => Promise.all(paths.map(async path => (await owner.get(path)).status));

async function countFilesAfterPurge() {
  await server.app.get(AttachmentPurgeService).purgeDeletedAttachments();
  const entries = await readdir(server.settings.filesDirectory, {
    recursive: true,
    withFileTypes: true,
  });
  return entries.filter(entry => entry.isFile()).length;
}

test('the preview counts the records of that location only', async () => {
  await submitPhotoRun(downtown);
  await submitPhotoRun(airport);
  await createTemplate(owner, [downtown.id, airport.id]);
  await createMember(owner, 'staff', [downtown.id, airport.id]);
  await createEquipment(owner, downtown);
  await createService(owner, downtown);
  await createDocument(owner, downtown, { attachmentIds: [(await uploadPdf(owner)).id] });

  expect((await owner.get(`/locations/${downtown.id}/deletion-preview`)).body).toEqual({
    taskCount: 28,
    runCount: 1,
    equipmentCount: 1,
    serviceCount: 1,
    documentCount: 1,
    fileCount: 2,
    orphanedTemplateCount: 1,
    orphanedMemberCount: 2,
  });
});

describe('confirmation', () => {
  test.each(['Airport', ''])('the name "%s" gets 422 and deletes nothing', async name => {
    expect(await deleteDowntown(owner, name)).toMatchObject({
      status: 422,
      body: { fields: { name: expect.any(String) } },
    });
    expect(await listAll(owner, '/locations')).toHaveLength(2);
  });

  test('case and outer spaces are ignored', async () => {
    expect((await deleteDowntown(owner, ' downtown ')).status).toBe(204);
    expect(await listAll(owner, '/locations')).toEqual([airport]);
  });

  test('a manager gets 403', async () => {
    expect((await deleteDowntown(manager)).status).toBe(403);
  });

  test("another organization's owner gets 404", async () => {
    expect((await deleteDowntown(await createOwner(server))).status).toBe(404);
  });
});

describe('records', () => {
  test('tasks, runs and attachments are deleted at that location only', async () => {
    const downtownPaths = await submitPhotoRun(downtown);
    const airportPaths = await submitPhotoRun(airport);
    await deleteDowntown();

    expect(await getStatuses(downtownPaths)).toEqual([404, 404, 404]);
    expect(await getStatuses(airportPaths)).toEqual([200, 200, 200]);
  });

  test('the purge job removes a photo and its thumbnail', async () => {
    await submitPhotoRun(downtown);
    const fileCount = await countFilesAfterPurge();
    await deleteDowntown();
    expect(await countFilesAfterPurge()).toBe(fileCount - 2);
  });

  test('concurrent runs cause no server error', async () => {
    const task = await createTask(owner, downtown);
    const responses = await Promise.all([
      deleteDowntown(),
      ...Array.from({ length: 20 }, () => owner.post('/task-runs', buildRun(server, task))),
    ]);
    expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
  });
});

describe('members', () => {
  test('a member keeps their other locations', async () => {
    const member = await createMember(owner, 'staff', [downtown.id, airport.id]);
    await deleteDowntown();
    expect((await member.get('/me')).body.locationIds).toEqual([airport.id]);
  });

  test('a member with no location left sees no task', async () => {
    await createTemplate(owner, [downtown.id, airport.id]);
    await deleteDowntown();
    expect(await listAll(staff, '/tasks')).toEqual([]);
  });
});

describe('invites', () => {
  const createInvite = locationIds =>
    requireBody(owner.post('/invites', { contact: createEmail(), role: 'staff', locationIds }));

  test('an invite keeps its other locations', async () => {
    await createInvite([downtown.id, airport.id]);
    await deleteDowntown();
    expect(await listAll(owner, '/invites')).toMatchObject([{ locationIds: [airport.id] }]);
  });

  test('an invite to that location alone is revoked', async () => {
    await createInvite([downtown.id]);
    await deleteDowntown();
    expect(await listAll(owner, '/invites')).toEqual([]);
  });

  test('the undelivered mail of a revoked invite is not sent', async () => {
    const { contact } = await createInvite([downtown.id]);
    await deleteDowntown();
    expect(await receiveMail(server, contact)).toBeUndefined();
  });
});

describe('templates', () => {
  test('a template keeps its tasks at other locations', async () => {
    const template = await createTemplate(owner, [downtown.id, airport.id]);
    const airportTasks = await listTemplateTasks(owner, template, { locationId: airport.id });
    await deleteDowntown();
    expect(await listTemplateTasks(owner, template)).toEqual(airportTasks);
  });

  test("a template loses the location's id and its equipment ids", async () => {
    const pieces = [await createEquipment(owner, downtown), await createEquipment(owner, airport)];
    const template = await createTemplate(owner, [], { equipmentIds: pieces.map(({ id }) => id) });
    await deleteDowntown();
    expect(await getTemplate(template)).toMatchObject({
      locationIds: [airport.id],
      equipmentIds: [pieces[1].id],
    });
  });
});

describe('a template with no location left', () => {
  let template;

  beforeEach(async () => {
    template = await createTemplate(owner, [downtown.id], { defaultAssigneeId: staff.user.id });
    await deleteDowntown();
  });

  test('is listed for the owner', async () => {
    expect(await listAll(owner, '/templates')).toMatchObject([
      { id: template.id, locationIds: [] },
    ]);
  });

  test.each([{ archived: true }, { title: 'Reach-in temp' }, { recurrence: { type: 'once' } }])(
    'accepts the edit %j',
    async changes => {
      expect(await updateTemplate(owner, template, changes)).toMatchObject(changes);
    },
  );

  test('generates tasks once it is given a location', async () => {
    await updateTemplate(owner, template, { locationIds: [airport.id] });
    expect(await listTemplateTasks(owner, template)).toHaveLength(14);
  });
});
