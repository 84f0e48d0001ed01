import { createEmail, createLocation, createOwner, PASSWORD } from '../../test/support/factories';
import { setUpTestServer } from '../../test/support/test-server';

const logLines = [];
const server = setUpTestServer({ logDestination: { write: line => logLines.push(line) } });

function postRawBody(path, body, token) {
  const headers = { 'content-type': 'application/json', authorization: `Bearer ${token}` };
  return fetch(server.url + path, { method: 'POST', body, headers });
}

test('GET /health needs no token', async () => {
  expect(await server.createClient().get('/health')).toMatchObject({
    status: 200,
    body: { status: 'ok' },
  });
});

test('a response forbids caching and has no ETag', async () => {
  const { headers } = await (await createOwner(server)).get('/me');
  expect([headers.get('cache-control'), headers.get('etag')]).toEqual(['no-store', null]);
});

test('request logs hold the route and no secret', async () => {
  const email = createEmail();
  const owner = await createOwner(server, { email });
  await owner.get('/me');
  const log = logLines.join('');
  expect(log).toContain('"route":"/auth/signup"');
  expect([email, PASSWORD, owner.token].filter(secret => log.includes(secret))).toEqual([]);
});

test.each([
  ['invalid JSON', '{"name":', 400],
  ['an array', '[]', 422],
  ['no body', undefined, 422],
  ['wrong types', '{"name":{},"city":[],"timeZone":3}', 422],
  ['an oversized body', JSON.stringify({ name: 'x'.repeat(5_000_000) }), 413],
  ['deep nesting', `{"name":${'['.repeat(100_000)}${']'.repeat(100_000)}}`, 422],
])('a request with %s gets a 4xx', async (_, body, expectedStatus) => {
  const owner = await createOwner(server);
  expect((await postRawBody('/locations', body, owner.token)).status).toBe(expectedStatus);
});

test.each([
  '/tasks/not-an-id',
  '/tasks?limit=0',
  '/tasks?from=2027-02-30',
  '/tasks?status=done&status=missed',
  '/tasks?cursor=garbage',
  `/tasks?cursor=${Buffer.from('["a","b","c"]').toString('base64url')}`,
])('GET %s gets a 422', async path => {
  const owner = await createOwner(server);
  await createLocation(owner);
  expect((await owner.get(path)).status).toBe(422);
});

test('a 422 names each invalid field', async () => {
  const owner = await createOwner(server);
  const { body } = await owner.post('/locations', {
    name: ' ',
    city: 'Chicago',
    timeZone: 'Mars/Olympus',
  });
  expect(body.fields).toEqual({
    name: 'Enter a name for this location',
    timeZone: 'Choose a time zone from the list',
  });
});
