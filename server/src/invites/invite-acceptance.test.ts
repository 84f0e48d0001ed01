import { DAY_MS, formatInviteCode } from '@sidetowel/shared';
import { acceptInvite, createInvite } from '../../../test/support/accounts';
import { createEmail, createLocation, createOwner } from '../../../test/support/factories';
import { setUpTestServer } from '../../../test/support/test-server';

const server = setUpTestServer();
let owner, location, invite;

beforeEach(async () => {
  owner = await createOwner(server, { organizationName: '<b>Fish & Chips</b>' });
  location = await createLocation(owner);
  invite = await createInvite(owner, [location.id]);
});

async function getPage(code) {
  const { status, body } = await server.createClient().get(`/invite/${code}`);
  return { status, html: body.toString() };
}

test('the invite, not the request, decides the email, role and locations', async () => {
  const { body } = await acceptInvite(server, invite.code, { role: 'owner', email: createEmail() });
  expect((await server.createClient(body.token).get('/me')).body).toMatchObject({
    orgId: owner.user.orgId,
    email: invite.contact,
    role: 'staff',
    locationIds: [location.id],
  });
});

test('an invite works until the end of its seventh day', async () => {
  server.clock.advance(7 * DAY_MS - 1);
  expect((await acceptInvite(server, invite.code)).status).toBe(201);
});

describe('an SMS invite', () => {
  let code;
  beforeEach(async () => {
    ({ code } = await createInvite(owner, [location.id], { contact: '+1 312 555 0142' }));
  });

  test('needs an email', async () => {
    expect((await acceptInvite(server, code)).body.fields).toEqual({
      email: 'Enter an email address',
    });
  });

  test('stores the number on the profile', async () => {
    const { body } = await acceptInvite(server, code, { email: createEmail() });
    expect(body.user.phone).toBe('+13125550142');
  });

  test('stays open after an email that already has an account is refused', async () => {
    const refusal = await acceptInvite(server, code, { email: owner.user.email });
    expect(refusal.body.fields.email).toContain('already has an account');
    expect((await acceptInvite(server, code, { email: createEmail() })).status).toBe(201);
  });

  test('creates one account when accepted concurrently', async () => {
    const responses = await Promise.all(
      Array.from({ length: 4 }, () => acceptInvite(server, code, { email: createEmail() })),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 422, 422, 422]);
  });
});

describe.each([
  ['This invite has expired', () => server.clock.advance(7 * DAY_MS)],
  ['This invite was already used', () => acceptInvite(server, invite.code)],
  ['This invite was revoked', () => owner.delete(`/invites/${invite.id}`)],
])('"%s"', (expectedText, closeInvite) => {
  beforeEach(async () => {
    await closeInvite();
  });

  test('is the response to accepting', async () => {
    expect((await acceptInvite(server, invite.code)).body.fields.token).toContain(expectedText);
  });

  test('is shown on the page', async () => {
    expect(await getPage(invite.code)).toEqual({
      status: 410,
      html: expect.stringContaining(expectedText),
    });
  });
});

describe('the page', () => {
  test('links to the app and shows the code', async () => {
    const { html } = await getPage(invite.code);
    expect(html).toContain(`href="sidetowel://invite/${invite.code}"`);
    expect(html).toContain(formatInviteCode(invite.code));
  });

  test("escapes the organization's name", async () => {
    const { html } = await getPage(invite.code);
    expect(html).toContain('&lt;b&gt;Fish &amp; Chips');
    expect(html).not.toContain('<b>');
  });

  test.each(['7K2M9QX4B01T', 'short'])('says that the code %s was not found', async code => {
    expect(await getPage(code)).toEqual({
      status: 404,
      html: expect.stringContaining('This invite was not found'),
    });
  });
});
