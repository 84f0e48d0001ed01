import { createDocument, uploadPdf } from '../../../test/support/facility-factories';
import {
  createLocation,
  createMember,
  createOrganization,
  listAll,
} from '../../../test/support/factories';
import { setUpTestServer } from '../../../test/support/test-server';
import { DocumentErasureService } from './document-erasure.service';

const server = setUpTestServer();
let owner, manager, staff, location;

beforeEach(async () => {
  ({ owner, manager, staff, location } = await createOrganization(server));
});

const listNames = async (account, query) =>
  (await listAll(account, '/documents', query)).map(document => document.name);

/** A card that has been renewed once, with a file before and after. */
async function createRenewedCard(holder) {
  const [oldFile, newFile] = [await uploadPdf(manager), await uploadPdf(manager)];
  const { id } = await createDocument(manager, location, {
    holderId: holder.user.id,
    attachmentIds: [oldFile.id],
  });
  const { body: card } = await manager.post(`/documents/${id}/renew`, {
    expiresAt: '2030-12-31',
    attachmentIds: [newFile.id],
  });
  return { card, oldFile, newFile };
}

const getStatuses = (account, paths) =>
  Promise.all(paths.map(async path => (await account.get(path)).status));

test('a document gets a default name and reminder lead', async () => {
  expect(await createDocument(manager, location)).toMatchObject({
    name: 'Food handler card',
    remindDaysBefore: 30,
    holderName: null,
    fileUrl: null,
  });
});

describe.each([
  ['Pacific/Honolulu', '-10:00'],
  ['Asia/Tokyo', '+09:00'],
])('a document that expires on April 10 in %s', (timeZone, offset) => {
  test.each([
    ['2027-03-10T23:59', 'valid'],
    ['2027-03-11T00:00', 'expiring'],
    ['2027-03-12T00:00', 'expiring'],
    ['2027-04-09T23:59', 'expiring'],
    ['2027-04-10T23:59', 'expiring'],
    ['2027-04-11T00:00', 'expired'],
  ])('at %s local time is %s, in the filter and in the response', async (localTime, status) => {
    await createDocument(owner, await createLocation(owner, { name: 'Island', timeZone }), {
      expiresAt: '2027-04-10',
    });
    server.clock.set(`${localTime}:00${offset}`);
    for (const filter of ['valid', 'expiring', 'expired']) {
      expect(await listAll(owner, '/documents', { status: filter })).toMatchObject(
        filter === status ? [{ status }] : [],
      );
    }
  });
});

describe('the list', () => {
  test('pages by expiry date', async () => {
    for (const expiresAt of ['2029-01-01', '2027-01-01', '2028-01-01'])
      await createDocument(owner, location, { name: expiresAt, expiresAt });
    expect(await listNames(owner, { limit: 1 })).toEqual([
      '2027-01-01',
      '2028-01-01',
      '2029-01-01',
    ]);
  });

  test.each([
    [{ search: ' CAFE permit' }, ['Sidewalk café permit']],
    [{ search: 'sam downtown' }, ['Food handler card']],
    [{ search: '%' }, []],
    [{ kind: 'license' }, ['Sidewalk café permit']],
  ])('filters by %j', async (query, expectedNames) => {
    await createDocument(owner, location, { kind: 'license', name: 'Sidewalk café permit' });
    await createDocument(owner, location, { holderId: staff.user.id });
    expect(await listNames(owner, query)).toEqual(expectedNames);
  });
});

describe('staff', () => {
  test('list licenses and their own card only', async () => {
    await createDocument(owner, location, { kind: 'license', expiresAt: '2027-06-01' });
    await createDocument(owner, location, { name: 'Own card', holderId: staff.user.id });
    await createDocument(owner, location, { holderId: manager.user.id });
    await createDocument(owner, location, { kind: 'other' });
    expect(await listNames(staff)).toEqual(['License', 'Own card']);
  });

  test('can open their own card and its files', async () => {
    const { card, oldFile, newFile } = await createRenewedCard(staff);
    expect(await getStatuses(staff, [`/documents/${card.id}`, oldFile.url, newFile.url])).toEqual([
      200, 200, 200,
    ]);
  });

  test('cannot open a coworker’s card or its files', async () => {
    const { card, oldFile, newFile } = await createRenewedCard(manager);
    expect(await getStatuses(staff, [`/documents/${card.id}`, oldFile.url, newFile.url])).toEqual([
      403, 403, 403,
    ]);
  });
});

describe('the linked holder', () => {
  test('is shown under their current name', async () => {
    await createDocument(owner, location, { holderId: staff.user.id, holderName: 'Typed name' });
    await staff.patch('/me', { name: 'Samantha Staff' });
    expect(await listAll(owner, '/documents')).toMatchObject([{ holderName: 'Samantha Staff' }]);
  });

  test('must work at the location', async () => {
    const airport = await createLocation(owner, { name: 'Airport' });
    const outsider = await createMember(owner, 'staff', [airport.id]);
    await expect(createDocument(owner, location, { holderId: outsider.user.id })).rejects.toThrow(
      'works at this location',
    );
  });

  test('is refused on a license', async () => {
    await expect(
      createDocument(owner, location, { kind: 'license', holderId: staff.user.id }),
    ).rejects.toThrow('cannot be linked');
  });

  test('can be replaced by a typed name', async () => {
    const { id } = await createDocument(owner, location, { holderId: staff.user.id });
    const changes = { holderId: null, holderName: 'Lee Chen' };
    expect((await owner.patch(`/documents/${id}`, changes)).body).toMatchObject(changes);
  });
});

describe('renewing', () => {
  test('keeps the previous date and file', async () => {
    const { card, oldFile, newFile } = await createRenewedCard(staff);
    expect(card).toMatchObject({
      expiresAt: '2030-12-31',
      fileUrl: newFile.url,
      renewals: [
        {
          previousExpiresAt: '2027-12-31',
          renewedOn: '2027-03-01',
          recordedByName: 'Maria Manager',
          attachments: [{ id: oldFile.id }],
        },
      ],
    });
  });

  test('twice concurrently to the same date records one renewal', async () => {
    const { id } = await createDocument(owner, location);
    const sendRenewal = () => owner.post(`/documents/${id}/renew`, { expiresAt: '2030-12-31' });
    const responses = await Promise.all([sendRenewal(), sendRenewal()]);
    expect(responses.map(response => response.status).sort()).toEqual([200, 422]);
  });
});

test('deleting a document ends access to its current and previous files', async () => {
  const { card, oldFile, newFile } = await createRenewedCard(staff);
  await manager.delete(`/documents/${card.id}`);
  expect(await getStatuses(owner, [`/documents/${card.id}`, oldFile.url, newFile.url])).toEqual([
    404, 404, 404,
  ]);
});

test('erasing a member’s documents leaves other members’ cards', async () => {
  await createRenewedCard(staff);
  const { card } = await createRenewedCard(manager);
  await server.database.transaction(transaction =>
    server.app.get(DocumentErasureService).eraseMemberDocuments(transaction, staff.user.id),
  );
  expect(await listAll(owner, '/documents')).toMatchObject([{ id: card.id }]);
});

describe('fileUrl', () => {
  test('attaches an upload to a new document', async () => {
    const { url } = await uploadPdf(manager);
    expect((await createDocument(manager, location, { fileUrl: url })).fileUrl).toBe(url);
  });

  test('attaches an upload to a renewed document', async () => {
    const { id } = await createDocument(manager, location);
    const { url } = await uploadPdf(manager);
    const input = { expiresAt: '2030-01-01', fileUrl: url };
    expect((await manager.post(`/documents/${id}/renew`, input)).body.fileUrl).toBe(url);
  });

  test('gets 422 unless it is the url of an upload', async () => {
    const input = { locationId: location.id, kind: 'license', expiresAt: '2030-01-01' };
    const { body } = await manager.post('/documents', { ...input, fileUrl: 'scan.pdf' });
    expect(Object.keys(body.fields)).toEqual(['fileUrl']);
  });
});
