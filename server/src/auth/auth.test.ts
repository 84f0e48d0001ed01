import { DAY_MS } from '@sidetowel/shared';
import { signIn } from '../../../test/support/accounts';
import { createOwner, PASSWORD } from '../../../test/support/factories';
import { setUpTestServer } from '../../../test/support/test-server';
import { SessionEntity } from './entities/session.entity';
import { SessionsService } from './sessions.service';

const server = setUpTestServer();

test('signing up makes the user the owner of a new organization', async () => {
  const owner = await createOwner(server, { organizationName: 'Juniper' });
  expect((await owner.get('/me')).body).toMatchObject({
    role: 'owner',
    organizationName: 'Juniper',
  });
});

test('sign-in trims the email and ignores its case', async () => {
  const { user } = await createOwner(server);
  expect((await signIn(server, ` ${user.email.toUpperCase()} `, PASSWORD)).body.user.id).toBe(
    user.id,
  );
});

test('a wrong password and an unknown email get the same answer', async () => {
  const { user } = await createOwner(server);
  const expected = { status: 401, body: { message: 'Wrong email or password' } };
  expect(await signIn(server, user.email, 'wrong password')).toMatchObject(expected);
  expect(await signIn(server, 'nobody@example.com', PASSWORD)).toMatchObject(expected);
});

test('an email cannot sign up twice', async () => {
  const { user } = await createOwner(server);
  await expect(createOwner(server, { email: user.email })).rejects.toThrow(
    'already has an account',
  );
});

test('signing out ends the session', async () => {
  const owner = await createOwner(server);
  await owner.post('/auth/signout');
  expect((await owner.get('/me')).status).toBe(401);
});

test('a session ends after 90 days unused', async () => {
  const owner = await createOwner(server);
  server.clock.advance(90 * DAY_MS);
  expect((await owner.get('/me')).status).toBe(401);
});

test('using a session extends it', async () => {
  const owner = await createOwner(server);
  server.clock.advance(89 * DAY_MS);
  await owner.get('/me');
  server.clock.advance(89 * DAY_MS);
  expect((await owner.get('/me')).status).toBe(200);
});

test('the database does not hold the session token', async () => {
  const owner = await createOwner(server);
  const session = await server.database.findOneByOrFail(SessionEntity, { userId: owner.user.id });
  expect(JSON.stringify(session)).not.toContain(owner.token);
});

test.each([
  [89, 1],
  [90, 0],
])('after %i days unused, the cleanup job leaves %i sessions', async (dayCount, expectedCount) => {
  const { user } = await createOwner(server);
  server.clock.advance(dayCount * DAY_MS);
  await server.app.get(SessionsService).deleteExpiredSessions();
  expect(await server.database.countBy(SessionEntity, { userId: user.id })).toBe(expectedCount);
});

test('a token in the URL gets 401', async () => {
  const { token } = await createOwner(server);
  expect((await server.createClient().get('/me', { access_token: token })).status).toBe(401);
});
