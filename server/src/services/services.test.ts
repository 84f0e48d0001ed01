import { requireBody } from '../../../test/support/api-client';
import { createService, createVendor, uploadPdf } from '../../../test/support/facility-factories';
import { createLocation, createOwner, listAll } from '../../../test/support/factories';
import { runOverlapping } from '../../../test/support/lock-contention';
import { setUpTestServer } from '../../../test/support/test-server';

const server = setUpTestServer();
let owner, location;

beforeEach(async () => {
  owner = await createOwner(server);
  location = await createLocation(owner);
});

const markDone = (service, input) => requireBody(owner.post(`/services/${service.id}/done`, input));
const updateService = (service, changes) =>
  requireBody(owner.patch(`/services/${service.id}`, changes));
const deleteVisit = (service, visit) =>
  requireBody(owner.delete(`/services/${service.id}/visits/${visit.id}`));

describe('creating', () => {
  test('the last date plus the interval is the due date', async () => {
    expect(await createService(owner, location, { lastDoneAt: '2027-01-01' })).toMatchObject({
      nextDueAt: '2027-04-01',
      visits: [{ date: '2027-01-01' }],
    });
  });

  test('a service with no dates is due today', async () => {
    expect(await createService(owner, location)).toMatchObject({
      lastDoneAt: null,
      nextDueAt: '2027-03-01',
    });
  });

  test('the interval defaults to the category’s', async () => {
    expect(
      await createService(owner, location, { category: 'pest_control', intervalDays: undefined }),
    ).toMatchObject({ category: 'Pest control', intervalDays: 30 });
  });

  test.each([
    [{ category: 'Knife sharpening', intervalDays: undefined }, 'intervalDays'],
    [{ intervalDays: 0 }, 'intervalDays'],
    [{ lastDoneAt: '2027-03-02' }, 'lastDoneAt'],
    [{ lastDoneAt: '2027-02-30' }, 'lastDoneAt'],
  ])('%j is refused at %s', async (overrides, field) => {
    await expect(createService(owner, location, overrides)).rejects.toThrow(`"fields":{"${field}"`);
  });

  test('another organization’s vendor is not found', async () => {
    const vendor = await createVendor(await createOwner(server));
    await expect(createService(owner, location, { vendorId: vendor.id })).rejects.toThrow('404');
  });
});

describe.each([
  ['Pacific/Honolulu', '-10:00'],
  ['Asia/Tokyo', '+09:00'],
])('a service due on April 10 in %s', (timeZone, offset) => {
  test.each([
    ['2027-03-26T23:59', 'scheduled'],
    ['2027-03-27T00:00', 'expiring'],
    ['2027-03-28T00:00', 'expiring'],
    ['2027-04-09T23:59', 'expiring'],
    ['2027-04-10T23:59', 'expiring'],
    ['2027-04-11T00:00', 'overdue'],
  ])('at %s local time is %s', async (localTime, status) => {
    await createService(owner, await createLocation(owner, { name: 'Island', timeZone }), {
      nextDueAt: '2027-04-10',
    });
    server.clock.set(`${localTime}:00${offset}`);
    expect(await listAll(owner, '/services')).toMatchObject([{ status }]);
  });
});

describe('marking done', () => {
  test('a 90-day service done on August 6 at 23:56 is next due on November 4', async () => {
    server.clock.set('2027-08-06T23:56:00-04:00');
    owner = await createOwner(server);
    const service = await createService(owner, await createLocation(owner));
    expect(await markDone(service, {})).toMatchObject({
      lastDoneAt: '2027-08-06',
      nextDueAt: '2027-11-04',
    });
  });

  test('the location’s tomorrow is refused, although it is today in UTC', async () => {
    server.clock.set('2027-03-01T23:56:00-05:00');
    await expect(
      markDone(await createService(owner, location), { date: '2027-03-02' }),
    ).rejects.toThrow('Choose today or an earlier date');
  });

  test('an older date is kept but never moves the due date back', async () => {
    const service = await createService(owner, location, { lastDoneAt: '2027-02-01' });
    expect(await markDone(service, { date: '2027-01-01' })).toMatchObject({
      nextDueAt: service.nextDueAt,
      visits: [{ date: '2027-02-01' }, { date: '2027-01-01' }],
    });
  });

  test('concurrent repeats of a request record one visit', async () => {
    const service = await createService(owner, location);
    const input = { attachmentIds: [(await uploadPdf(owner)).id] };
    const results = await Promise.all(Array.from({ length: 12 }, () => markDone(service, input)));
    expect(results.at(-1).visits).toMatchObject([{ attachments: [{ name: 'scan.pdf' }] }]);
  });

  test('a certificate that arrives later joins that day’s visit', async () => {
    const service = await createService(owner, location);
    await markDone(service, { attachmentIds: [(await uploadPdf(owner)).id] });
    const { visits } = await markDone(service, { attachmentIds: [(await uploadPdf(owner)).id] });
    expect(visits.map(visit => visit.attachments.length)).toEqual([2]);
  });

  test('every certificate is kept, and the list links the latest', async () => {
    const service = await createService(owner, location);
    const [oldFile, newFile] = [await uploadPdf(owner), await uploadPdf(owner)];
    await markDone(service, { date: '2026-12-01', attachmentIds: [oldFile.id] });
    const { visits } = await markDone(service, { attachmentIds: [newFile.id] });
    expect(visits.map(visit => visit.attachments[0].id)).toEqual([newFile.id, oldFile.id]);
    expect(await listAll(owner, '/services')).toMatchObject([{ fileUrl: newFile.url }]);
  });
});

describe('removing a visit', () => {
  test('moves the due date back', async () => {
    const service = await createService(owner, location, { lastDoneAt: '2027-01-01' });
    const { visits } = await markDone(service, {});
    expect(await deleteVisit(service, visits[0])).toEqual(service);
  });

  test('restores the first due date when no visit remains', async () => {
    const service = await createService(owner, location, { nextDueAt: '2027-03-20' });
    const { visits } = await markDone(service, {});
    expect(await deleteVisit(service, visits[0])).toEqual(service);
  });

  test('of another service is not found', async () => {
    const { visits } = await createService(owner, location, { lastDoneAt: '2027-01-01' });
    await expect(deleteVisit(await createService(owner, location), visits[0])).rejects.toThrow(
      '404',
    );
  });
});

describe('editing', () => {
  test('a new interval recalculates the due date', async () => {
    const service = await createService(owner, location, { lastDoneAt: '2027-01-01' });
    expect((await updateService(service, { intervalDays: 30 })).nextDueAt).toBe('2027-01-31');
  });

  test('the due date can be set before the first visit', async () => {
    const service = await createService(owner, location);
    expect((await updateService(service, { nextDueAt: '2027-05-05' })).nextDueAt).toBe(
      '2027-05-05',
    );
  });

  test('the due date cannot be set after a visit', async () => {
    const service = await createService(owner, location, { lastDoneAt: '2027-01-01' });
    await expect(updateService(service, { nextDueAt: '2027-05-05' })).rejects.toThrow(
      'Change the interval',
    );
  });
});

test('deleting the vendor keeps the service and the name on its visits', async () => {
  const vendor = await createVendor(owner);
  const { id } = await createService(owner, location, {
    vendorId: vendor.id,
    lastDoneAt: '2027-01-01',
  });
  await owner.delete(`/vendors/${vendor.id}`);
  expect((await owner.get(`/services/${id}`)).body).toMatchObject({
    vendor: null,
    visits: [{ vendorName: vendor.name }],
  });
});

test('deleting a service ends access to its certificates', async () => {
  const service = await createService(owner, location);
  const file = await uploadPdf(owner);
  await markDone(service, { attachmentIds: [file.id] });
  await owner.delete(`/services/${service.id}`);
  expect((await owner.get(file.url)).status).toBe(404);
});

test('search covers the vendor’s name', async () => {
  const { id } = await createService(owner, location, { vendorId: (await createVendor(owner)).id });
  await createService(owner, location);
  expect(await listAll(owner, '/services', { search: 'polar' })).toMatchObject([{ id }]);
});

test('fileUrl attaches an upload to a new service', async () => {
  const { url } = await uploadPdf(owner);
  expect((await createService(owner, location, { fileUrl: url })).fileUrl).toBe(url);
});

test('attachmentId attaches an upload to a visit', async () => {
  const service = await createService(owner, location);
  const { id, url } = await uploadPdf(owner);
  const { body } = await owner.post(`/services/${service.id}/done`, { attachmentId: id });
  expect(body.fileUrl).toBe(url);
});

test("an edit does not deadlock with the deletion of the service's vendor", async () => {
  const vendor = await createVendor(owner);
  const service = await createService(owner, location, { vendorId: vendor.id });
  const responses = await runOverlapping(
    server,
    'service_visits',
    () => owner.patch(`/services/${service.id}`, { intervalDays: 60 }),
    () => owner.delete(`/vendors/${vendor.id}`),
  );
  expect(responses.map(response => response.status)).toEqual([200, 204]);
});
