import {
  createLocation,
  createOrganization,
  createOwner,
  listAll,
} from '../../../test/support/factories';
import { setUpTestServer } from '../../../test/support/test-server';

const server = setUpTestServer();
let owner, staff, airport;

beforeAll(async () => {
  ({ owner, staff } = await createOrganization(server));
  airport = await createLocation(owner, { name: 'Airport' });
});

const listLocationNames = async (account, query) =>
  (await listAll(account, '/locations', query)).map(({ name }) => name);

test('an owner lists every location, across pages', async () => {
  expect(await listLocationNames(owner, { limit: 1 })).toEqual(['Airport', 'Downtown']);
});

test('staff list only their own locations', async () => {
  expect(await listLocationNames(staff)).toEqual(['Downtown']);
});

test('another location in the organization gets 403', async () => {
  expect(await staff.get(`/locations/${airport.id}`)).toMatchObject({
    status: 403,
    body: { message: 'Not allowed' },
  });
});

test("another organization's location gets 404", async () => {
  const otherOwner = await createOwner(server);
  expect((await otherOwner.get('/tasks', { locationId: airport.id })).status).toBe(404);
});
