import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { DAY_MS, MEGABYTE } from '@sidetowel/shared';
import sharp from 'sharp';
import {
  createImage,
  createLocation,
  createMember,
  createOrganization,
  createOwner,
  createTask,
  PDF_BYTES,
  submitRun,
  uploadFile,
} from '../../../test/support/factories';
import { setUpTestServer } from '../../../test/support/test-server';
import { AttachmentPurgeService } from './attachment-purge.service';
import { AttachmentsService } from './attachments.service';
import { AttachmentEntity } from './entities/attachment.entity';
import { FileStore } from './file-store';

const MP4_BYTES = Buffer.from('\0\0\0\x18ftypmp42\0\0\0\0mp42isom', 'latin1');

const server = setUpTestServer();
let owner, manager, staff, location, jpeg;

beforeAll(async () => {
  ({ owner, manager, staff, location } = await createOrganization(server));
  jpeg = await createImage().toBuffer();
});

const padToSize = (bytes, size) => Buffer.concat([bytes], size);

async function listStoredFiles() {
  const entries = await readdir(server.settings.filesDirectory, {
    recursive: true,
    withFileTypes: true,
  });
  return entries.filter(entry => entry.isFile()).map(entry => entry.name);
}

async function purgeAfterOneWeek() {
  server.clock.advance(8 * DAY_MS);
  await server.app.get(AttachmentPurgeService).expireAbandonedUploads();
  await server.app.get(AttachmentPurgeService).purgeDeletedAttachments();
}

async function submitPhotoRun(attachmentId = randomUUID()) {
  const task = await createTask(owner, location, { items: [{ label: 'Display', type: 'photo' }] });
  const run = await submitRun(staff, task, {
    answers: [{ itemId: task.items[0].id, attachmentId }],
  });
  return {
    attachmentId,
    getAttachments: async () => (await owner.get(`/task-runs/${run.id}`)).body.attachments,
  };
}

describe('uploading', () => {
  test('the type is read from the bytes, not the name', async () => {
    expect((await uploadFile(staff, PDF_BYTES, {}, 'café.jpg')).body).toMatchObject({
      mime: 'application/pdf',
      name: 'café.jpg',
    });
  });

  test('another type is refused and leaves no file', async () => {
    const expectedFiles = await listStoredFiles();
    const { body } = await uploadFile(staff, '<svg onload="alert(1)"/>', {}, 'photo.jpg');
    expect(body.fields.file).toMatch('Use PDF, JPEG, PNG or WebP');
    expect(await listStoredFiles()).toEqual(expectedFiles);
  });

  test.each([
    ['photo', () => jpeg, 10],
    ['PDF', () => PDF_BYTES, 20],
    ['video', () => MP4_BYTES, 50],
  ])('an oversized %s gets a 422 that names the limit', async (_, getBytes, megabytes) => {
    const response = await uploadFile(staff, padToSize(getBytes(), megabytes * MEGABYTE + 1024));
    expect(response).toMatchObject({
      status: 422,
      body: { message: expect.stringContaining(`${megabytes} MB`) },
    });
  });

  test('a video of exactly 50 MB is accepted', async () => {
    expect((await uploadFile(staff, padToSize(MP4_BYTES, 50 * MEGABYTE))).status).toBe(201);
  });

  test('an image attached as a file may exceed the photo limit', async () => {
    expect((await uploadFile(staff, padToSize(jpeg, 11 * MEGABYTE), { kind: 'file' })).status).toBe(
      201,
    );
  });

  test('a damaged image gets 422', async () => {
    expect((await uploadFile(staff, jpeg.subarray(0, 40))).status).toBe(422);
  });

  test('a repeated upload is stored once and acknowledged each time', async () => {
    const id = randomUUID();
    const fileCountBefore = (await listStoredFiles()).length;
    const responses = await Promise.all([1, 2, 3].map(() => uploadFile(staff, PDF_BYTES, { id })));
    expect(responses.map(({ body }) => body.id)).toEqual([id, id, id]);
    expect(await listStoredFiles()).toHaveLength(fileCountBefore + 1);
  });

  test('a photo is stored upright and without EXIF data', async () => {
    const bytes = await createImage(64, 48)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitude: '40/1 42/1 0/1' } })
      .toBuffer();
    const { body } = await uploadFile(staff, bytes);
    const { width, height, exif } = await sharp((await staff.get(body.url)).body).metadata();
    expect({ width, height, exif }).toEqual({ width: 48, height: 64, exif: undefined });
  });

  test('a photo has a thumbnail', async () => {
    const { body } = await uploadFile(staff, await createImage(1600, 1200).toBuffer());
    expect(await sharp((await staff.get(`${body.url}/thumbnail`)).body).metadata()).toMatchObject({
      width: 320,
    });
  });
});

describe("a run's photo", () => {
  test('is listed as not received before its upload', async () => {
    const { getAttachments } = await submitPhotoRun();
    expect(await getAttachments()).toMatchObject([{ received: false }]);
  });

  test('can be uploaded before the run', async () => {
    const { getAttachments } = await submitPhotoRun((await uploadFile(staff, jpeg)).body.id);
    expect(await getAttachments()).toMatchObject([{ received: true, ownerType: 'task_run' }]);
  });

  test('cannot be uploaded by someone else', async () => {
    const { attachmentId } = await submitPhotoRun();
    expect((await uploadFile(manager, jpeg, { id: attachmentId })).status).toBe(409);
  });

  test('is served only to people who may see the run', async () => {
    const { attachmentId } = await submitPhotoRun();
    const { body } = await uploadFile(staff, jpeg, { id: attachmentId });
    const otherStaff = await createMember(owner, 'staff', [
      (await createLocation(owner, { name: 'Airport' })).id,
    ]);
    const accounts = [manager, otherStaff, await createOwner(server), server.createClient()];
    const responses = await Promise.all(accounts.map(account => account.get(body.url)));
    expect(responses.map(({ status }) => status)).toEqual([200, 403, 404, 401]);
  });
});

test('an upload that no record claims is removed after a week', async () => {
  const { body } = await uploadFile(staff, PDF_BYTES);
  const { storageKey } = await server.database.findOneBy(AttachmentEntity, { id: body.id });
  await purgeAfterOneWeek();
  expect(await listStoredFiles()).not.toContain(`${storageKey}.original`);
});

test('the file of an upload that the database failed to record is removed after a week', async () => {
  const previousNames = await listStoredFiles();
  const listNewFiles = async () =>
    (await listStoredFiles()).filter(name => !previousNames.includes(name));
  jest
    .spyOn(server.app.get(AttachmentsService), 'insertMissingRows')
    .mockRejectedValueOnce(new Error('Connection terminated'));
  await uploadFile(staff, PDF_BYTES);
  expect(await listNewFiles()).toHaveLength(1);

  await purgeAfterOneWeek();
  expect(await listNewFiles()).toEqual([]);
});

test('a partly written file is removed by the next purge', async () => {
  const fileStore = server.app.get(FileStore);
  const writeFile = jest
    .spyOn(fileStore, 'writeFile')
    .mockImplementationOnce(async (storageKey, variant) => {
      await fileStore.writeFile(storageKey, variant, PDF_BYTES.subarray(0, 4));
      throw new Error('ENOSPC');
    });
  await uploadFile(staff, PDF_BYTES);
  const fileName = `${writeFile.mock.calls[0][0]}.original`;
  expect(await listStoredFiles()).toContain(fileName);

  await server.app.get(AttachmentPurgeService).purgeDeletedAttachments();
  expect(await listStoredFiles()).not.toContain(fileName);
});
