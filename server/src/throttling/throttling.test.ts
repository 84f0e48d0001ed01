import { HOUR_MS, MINUTE_MS } from '@sidetowel/shared';
import { listTablesContaining, receiveResetCode, signIn } from '../../../test/support/accounts';
import { createEmail, createOwner, PASSWORD } from '../../../test/support/factories';
import { setUpTestServer } from '../../../test/support/test-server';
import { ThrottleCounterEntity } from './entities/throttle-counter.entity';
import { ThrottleCountersService } from './throttle-counters.service';
import { ADDRESS_LIMIT } from './throttle-limits';

const server = setUpTestServer();
let owner, email;

beforeEach(async () => {
  owner = await createOwner(server);
  email = owner.user.email;
  await server.database.clear(ThrottleCounterEntity);
});

/** Sends `count` requests concurrently, and returns how many were not throttled. */
async function countUnthrottled(count, sendRequest) {
  const responses = await Promise.all(Array.from({ length: count }, () => sendRequest()));
  return responses.filter(({ status }) => status !== 429).length;
}

const exhaustSignInLimit = account => countUnthrottled(10, () => signIn(server, account, 'wrong'));

test.each([
  ['/auth/signin', 10],
  ['/auth/password/forgot', 5],
  ['/auth/password/reset', 10],
  ['/me/password', 10],
  ['/me/delete-request', 10],
])('%s allows %i attempts per account', async (path, limit) => {
  const body = { email, code: '00000000', password: 'wrong password', newPassword: PASSWORD };
  expect(await countUnthrottled(limit + 2, () => owner.post(path, body))).toBe(limit);
});

test('successful sign-ins do not count toward the limit', async () => {
  for (let index = 0; index < 10; index++) await signIn(server, email);
  expect((await signIn(server, email)).status).toBe(200);
});

test('an unknown email is throttled like a known one', async () => {
  const unknownEmail = createEmail();
  await exhaustSignInLimit(unknownEmail);
  expect((await signIn(server, unknownEmail)).status).toBe(429);
});

describe('after ten failed sign-ins', () => {
  beforeEach(() => exhaustSignInLimit(email));

  test('the response says how long to wait', async () => {
    server.clock.advance(5 * MINUTE_MS);
    const { body, headers } = await signIn(server, email);
    expect(body.message).toBe('Too many attempts. Try again in 10 minutes');
    expect(headers.get('retry-after')).toBe('600');
  });

  test('another spelling of the email is refused too', async () => {
    expect((await signIn(server, ` ${email.toUpperCase()}`)).status).toBe(429);
  });

  test('another server refuses too', async () => {
    expect((await signIn(await server.startInstance(), email)).status).toBe(429);
  });

  test('another account at the same IP address signs in', async () => {
    const { user } = await createOwner(server);
    expect((await signIn(server, user.email)).status).toBe(200);
  });

  test('sign-in works again after 15 minutes', async () => {
    server.clock.advance(15 * MINUTE_MS);
    expect((await signIn(server, email)).status).toBe(200);
  });

  test('sign-in works again after a password reset', async () => {
    await owner.post('/auth/password/forgot', { email });
    const code = await receiveResetCode(server, email);
    await owner.post('/auth/password/reset', { email, code, password: PASSWORD });
    expect((await signIn(server, email)).status).toBe(200);
  });

  test('the counters do not hold the email', async () => {
    expect(await listTablesContaining(server, email)).toEqual(['users']);
  });

  test('the cleanup job deletes the expired counters', async () => {
    server.clock.advance(HOUR_MS);
    await server.app.get(ThrottleCountersService).deleteExpiredCounters();
    expect(await server.database.count(ThrottleCounterEntity)).toBe(0);
  });
});

test('invite codes are throttled per IP address', async () => {
  const previewInvite = () =>
    server.createClient().post('/auth/invite/preview', { token: '7K2M9QX4B01T' });
  await previewInvite();
  await server.database.updateAll(ThrottleCounterEntity, { hitCount: ADDRESS_LIMIT.limit - 1 });
  expect(await countUnthrottled(3, previewInvite)).toBe(1);
});

test.each([undefined, [], { email: { length: 1 } }])(
  'the sign-in body %j gets a 422',
  async body => {
    expect((await server.createClient().post('/auth/signin', body)).status).toBe(422);
  },
);
