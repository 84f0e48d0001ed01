import { requireBody } from '../support/api-client';
import { createLocation, createMember, createOwner } from '../support/factories';
import { setUpTestServer } from '../support/test-server';
import { callRoute, createRecords, listIdentifiers } from './records';
import { buildValidInput, PROTECTED_ROUTES, PUBLIC_ROUTES } from './route-table';

const API_DOCS_PATH_PATTERN = /^\/(docs\b|openapi\.json$)/;

const server = setUpTestServer();

/** The location "Downtown" with its records, and one caller of each kind. */
async function createFixture() {
  const owner = await createOwner(server);
  const records = await createRecords(owner, 'Downtown');
  const airport = await createLocation(owner, { name: 'Airport' });
  const removedMember = await createMember(owner, 'manager', [records.location.id]);
  await requireBody(owner.delete(`/members/${removedMember.user.id}`));
  // Ordered by rising access, so that each refusal precedes a call that can delete the record.
  const callers = {
    nobody: server.createClient(),
    removedMember,
    otherOwner: await createOwner(server),
    staff: records.staff,
    otherManager: await createMember(owner, 'manager', [airport.id]),
    manager: records.manager,
    owner,
  };
  return { records, callers };
}

const isReadRoute = route => route.startsWith('GET ');

let readOnlyFixture;
beforeAll(async () => {
  readOnlyFixture = await createFixture();
});

test('every route of the server has a row', () => {
  const serverRoutes = server.app
    .getHttpAdapter()
    .getInstance()
    .router.stack.flatMap(layer => layer.route ?? [])
    .filter(({ path }) => !API_DOCS_PATH_PATTERN.test(path))
    .flatMap(({ methods, path }) =>
      Object.keys(methods).map(method => `${method.toUpperCase()} ${path}`),
    );
  const tableRoutes = [...PUBLIC_ROUTES.map(([route]) => route), ...Object.keys(PROTECTED_ROUTES)];
  expect(tableRoutes.sort()).toEqual(serverRoutes.sort());
});

test.each(PUBLIC_ROUTES)('%s needs no session', async (route, expectedStatus) => {
  const [method, path] = route.split(' ');
  const response = await fetch(server.url + path, { method, redirect: 'manual' });
  expect(response.status).toBe(expectedStatus);
});

test.each(Object.entries(PROTECTED_ROUTES))('%s', async (route, [rowOutcomes]) => {
  const { records, callers } = isReadRoute(route) ? readOnlyFixture : await createFixture();
  const expectedOutcomes = { nobody: 401, removedMember: 401, owner: 'ok', ...rowOutcomes };

  const outcomes = {};
  for (const name of Object.keys(callers).filter(name => name in expectedOutcomes)) {
    const input = buildValidInput(route, records);
    outcomes[name] = (await callRoute(callers[name], route, records, input)).outcome;
  }
  expect(outcomes).toEqual(expectedOutcomes);
});

describe.each(Object.keys(PROTECTED_ROUTES).filter(isReadRoute))('%s discloses nothing', route => {
  async function listDisclosed(caller, identifiers) {
    const { records } = readOnlyFixture;
    const { text } = await callRoute(caller, route, records, buildValidInput(route, records));
    return identifiers.filter(identifier => text.includes(identifier));
  }

  test("to another location's manager", async () => {
    const { records, callers } = readOnlyFixture;
    expect(await listDisclosed(callers.otherManager, listIdentifiers(records))).toEqual([]);
  });

  test("to another organization's owner", async () => {
    const { records, callers } = readOnlyFixture;
    const { id, orgId } = records.owner.user;
    const identifiers = [...listIdentifiers(records), records.vendor.id, id, orgId];
    expect(await listDisclosed(callers.otherOwner, identifiers)).toEqual([]);
  });
});
