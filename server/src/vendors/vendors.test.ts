import { buildVendor, createVendor } from '../../../test/support/facility-factories';
import { createLocation, createOwner, listAll } from '../../../test/support/factories';
import { setUpTestServer } from '../../../test/support/test-server';
import { insertDirectoryVendors } from './insert-directory-vendors.sql';

const DIRECTORY = [
  buildVendor({ name: 'Arch Cooling', city: 'St. Louis' }),
  buildVendor({ name: 'Gateway Drains', city: 'St. Louis', category: 'Plumbing' }),
  buildVendor({ name: 'Keen Edge', city: 'St. Louis', category: 'Knife sharpening' }),
  buildVendor({ name: 'Valley Cold', city: 'San José' }),
];

const server = setUpTestServer();
let owner, location;

beforeAll(() => insertDirectoryVendors(server.database, DIRECTORY));

beforeEach(async () => {
  owner = await createOwner(server);
  location = await createLocation(owner, { city: 'St. Louis' });
});

const listNames = async query => (await listAll(owner, '/vendors', query)).map(({ name }) => name);

test('the organization’s vendors precede the directory across pages', async () => {
  await createVendor(owner, { name: 'Zero Degrees', city: 'St. Louis' });
  await createVendor(owner, { name: 'Other city', city: 'Chicago' });
  await createVendor(owner, { name: 'Other category', city: 'St. Louis', category: 'HVAC' });
  expect(await listNames({ locationId: location.id, category: 'refrigeration', limit: 1 })).toEqual(
    ['Zero Degrees', 'Arch Cooling'],
  );
});

test.each([
  [' ST LOUIS ', 'Arch Cooling'],
  ['san jose', 'Valley Cold'],
])('a location in "%s" finds %s', async (city, expectedName) => {
  const { id } = await createLocation(owner, { name: 'Second', city });
  expect(await listNames({ locationId: id, category: 'Refrigeration' })).toEqual([expectedName]);
});

test('without a location, every own vendor and the directory of each city are listed', async () => {
  await createVendor(owner, { name: 'Other city', city: 'Chicago' });
  expect(await listNames({ category: 'Refrigeration' })).toEqual(['Other city', 'Arch Cooling']);
});

test('"Other" finds the categories that the app does not offer', async () => {
  expect(await listNames({ category: 'Other' })).toEqual(['Keen Edge']);
});

test('another organization’s vendors are not listed', async () => {
  await createVendor(await createOwner(server), { name: 'Private', city: 'St. Louis' });
  expect(await listNames({ search: 'private' })).toEqual([]);
});

test('an edited city is matched', async () => {
  const { id } = await createVendor(owner);
  await owner.patch(`/vendors/${id}`, { city: 'Montréal' });
  expect(await listNames({ city: 'montreal' })).toEqual(['Polar Refrigeration']);
});

test('a typed phone number is stored as E.164', async () => {
  expect((await createVendor(owner, { phone: '(312) 555-0142' })).phone).toBe('+13125550142');
});

test.each(['patch', 'delete'])('%s on a directory entry is not allowed', async method => {
  const [{ id }] = await listAll(owner, '/vendors');
  expect((await owner[method](`/vendors/${id}`, { name: 'Renamed' })).status).toBe(403);
});

test('importing the same vendors again adds nothing', async () => {
  expect(await insertDirectoryVendors(server.database, DIRECTORY)).toBe(0);
});
