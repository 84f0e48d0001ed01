import { MINUTE_MS } from '@sidetowel/shared';
import { listTablesContaining, receiveResetCode, signIn } from '../../../test/support/accounts';
import { createEmail, createOwner, PASSWORD } from '../../../test/support/factories';
import { setUpTestServer } from '../../../test/support/test-server';
import { PasswordResetEntity } from './entities/password-reset.entity';
import { PasswordsService } from './passwords.service';

const NEW_PASSWORD = 'battery staple';
const INVALID_CODE_RESPONSE = {
  status: 422,
  body: { fields: { code: 'This code is wrong or has expired' } },
};

const server = setUpTestServer();
let owner, email;

beforeEach(async () => {
  owner = await createOwner(server);
  email = owner.user.email;
});

const postForgot = body => server.createClient().post('/auth/password/forgot', body);
const postReset = body =>
  server.createClient().post('/auth/password/reset', { email, password: NEW_PASSWORD, ...body });

async function requestCode() {
  await postForgot({ email });
  return receiveResetCode(server, email);
}

describe('resetting', () => {
  test('the mailed code replaces the password', async () => {
    await postReset({ code: await requestCode() });
    expect((await signIn(server, email, NEW_PASSWORD)).status).toBe(200);
    expect((await signIn(server, email, PASSWORD)).status).toBe(401);
  });

  test('the code can be typed with spaces', async () => {
    const code = await requestCode();
    expect((await postReset({ code: ` ${code.slice(0, 4)} ${code.slice(4)}` })).status).toBe(200);
  });

  test('ends the existing sessions', async () => {
    await postReset({ code: await requestCode() });
    expect((await owner.get('/me')).status).toBe(401);
  });

  test('a code works once, even when sent concurrently', async () => {
    const code = await requestCode();
    const responses = await Promise.all([postReset({ code }), postReset({ code })]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 422]);
  });

  test('a code expires after 30 minutes', async () => {
    const code = await requestCode();
    server.clock.advance(30 * MINUTE_MS);
    expect(await postReset({ code })).toMatchObject(INVALID_CODE_RESPONSE);
  });

  test('a new code invalidates the previous one', async () => {
    const code = await requestCode();
    await requestCode();
    expect(await postReset({ code })).toMatchObject(INVALID_CODE_RESPONSE);
  });

  test("a code does not reset another user's password", async () => {
    const { user } = await createOwner(server);
    await postForgot({ email: user.email });
    expect(await postReset({ email: user.email, code: await requestCode() })).toMatchObject(
      INVALID_CODE_RESPONSE,
    );
  });

  test('an unknown email gets the same responses as a known one', async () => {
    for (const candidate of [email, createEmail()]) {
      expect((await postForgot({ email: candidate })).status).toBe(204);
      expect(await postReset({ email: candidate, code: '00000000' })).toMatchObject(
        INVALID_CODE_RESPONSE,
      );
    }
  });

  test('no table holds the code once the mail is delivered', async () => {
    expect(await listTablesContaining(server, await requestCode())).toEqual([]);
  });

  test.each([
    [29, 1],
    [30, 0],
  ])('after %i minutes, the cleanup job leaves %i codes', async (minuteCount, expectedCount) => {
    await requestCode();
    server.clock.advance(minuteCount * MINUTE_MS);
    await server.app.get(PasswordsService).deleteExpiredResetCodes();
    expect(await server.database.countBy(PasswordResetEntity, { userId: owner.user.id })).toBe(
      expectedCount,
    );
  });
});

describe('changing', () => {
  const changePassword = password =>
    owner.post('/me/password', { password, newPassword: NEW_PASSWORD });

  test('the new password signs in', async () => {
    await changePassword(PASSWORD);
    expect((await signIn(server, email, NEW_PASSWORD)).status).toBe(200);
  });

  test('a wrong current password is a field error, not a 401', async () => {
    expect(await changePassword('wrong password')).toMatchObject({
      status: 422,
      body: { fields: { password: 'This is not your current password' } },
    });
  });

  test('ends only the other sessions', async () => {
    const otherSession = server.createClient((await signIn(server, email)).body.token);
    await changePassword(PASSWORD);
    expect((await otherSession.get('/me')).status).toBe(401);
    expect((await owner.get('/me')).status).toBe(200);
  });
});
