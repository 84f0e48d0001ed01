import { DAY_MS } from '@sidetowel/shared';
import { createOwner, PASSWORD } from '../../../test/support/factories';
import { setUpTestServer } from '../../../test/support/test-server';
import { SessionEntity } from './entities/session.entity';

const server = setUpTestServer();
const signIn = (email, password) => server.createClient().post('/auth/signin', { email, password });

test('signing up makes the user the owner of a new organization', async () => {
  const owner = await createOwner(server, { organizationName: 'Juniper' });
  expect((await owner.get('/me')).body).toMatchObject({
    role: 'owner',
    organizationName: 'Juniper',
  });
});

test('sign-in trims the email and ignores its case', async () => {
  const { user } = await createOwner(server);
  expect((await signIn(` ${user.email.toUpperCase()} `, PASSWORD)).body.user.id).toBe(user.id);
});

test('a wrong password and an unknown email get the same answer', async () => {
  const { user } = await createOwner(server);
  const expected = { status: 401, body: { message: 'Wrong email or password' } };
  expect(await signIn(user.email, 'wrong password')).toMatchObject(expected);
  expect(await signIn('nobody@example.com', PASSWORD)).toMatchObject(expected);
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
