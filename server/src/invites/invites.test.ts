import { DAY_MS } from '@sidetowel/shared';
import {
  acceptInvite,
  createInvite,
  listTablesContaining,
  receiveInviteCode,
  receiveMail,
} from '../../../test/support/accounts';
import {
  createEmail,
  createLocation,
  createOrganization,
  createOwner,
  listAll,
} from '../../../test/support/factories';
import { deliverMessages } from '../../../test/support/messaging';
import { setUpTestServer } from '../../../test/support/test-server';
import { InviteEntity } from './entities/invite.entity';
import { InvitesService } from './invites.service';

const server = setUpTestServer();
let owner, manager, staff, location;

beforeEach(async () => {
  ({ owner, manager, staff, location } = await createOrganization(server));
});

function postInvite(account, overrides) {
  return account.post('/invites', {
    contact: createEmail(),
    role: 'staff',
    locationIds: [location.id],
    ...overrides,
  });
}

describe('creating', () => {
  test('the mail names the inviter, the role and the location', async () => {
    const { contact } = await createInvite(owner, [location.id]);
    expect(await receiveMail(server, contact)).toMatchObject({
      title: 'Join Harbor Group on Sidetowel',
      text: expect.stringContaining('Olivia Owner invited you to join as staff at Downtown.'),
    });
  });

  test('no table holds the code once the mail is delivered', async () => {
    const { code } = await createInvite(owner, [location.id]);
    expect(await listTablesContaining(server, code)).toEqual([]);
  });

  test("a member's email is refused in any letter case", async () => {
    const response = await postInvite(owner, { contact: ` ${staff.user.email.toUpperCase()}` });
    expect(response.body.fields).toEqual({ contact: 'This person is already on your team' });
  });

  test('the response does not reveal an account in another organization', async () => {
    const { user } = await createOwner(server);
    expect((await postInvite(owner, { contact: user.email })).status).toBe(201);
  });

  test('concurrent invites to one contact create one', async () => {
    const contact = createEmail();
    const responses = await Promise.all(
      [owner, manager].map(account => postInvite(account, { contact })),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 422]);
  });

  test('a new invite replaces an expired one', async () => {
    const { contact } = await createInvite(owner, [location.id]);
    server.clock.advance(7 * DAY_MS);
    await postInvite(owner, { contact });
    expect(await listAll(owner, '/invites')).toMatchObject([{ contact, status: 'sent' }]);
  });

  test.each(['sam@', '555-01', '', 7])('the contact %j is refused', async contact => {
    expect((await postInvite(owner, { contact })).body.fields).toEqual({
      contact: 'Enter an email address or a mobile number',
    });
  });

  test('staff need a location', async () => {
    const response = await postInvite(owner, { locationIds: [] });
    expect(response.body.fields).toEqual({ locationIds: 'Choose at least one location' });
  });

  test.each([
    ['manager', 201],
    ['owner', 403],
  ])('a manager who grants the role %s gets %i', async (role, expectedStatus) => {
    expect((await postInvite(manager, { role })).status).toBe(expectedStatus);
  });
});

describe('by SMS', () => {
  test('without a sender, the text is returned and the status is not "sent"', async () => {
    expect((await postInvite(owner, { contact: '(312) 555-0142' })).body).toMatchObject({
      contact: '+13125550142',
      status: 'created',
      smsText: expect.stringContaining(`${server.url}/invite/`),
    });
  });

  test('with a sender, the server sends the text and does not return it', async () => {
    const sendSms = jest.fn().mockResolvedValue(undefined);
    const instance = await server.startInstance({ smsSender: { sendSms } });
    const { body } = await postInvite(instance.createClient(owner.token), {
      contact: '312.555.0142',
    });
    await deliverMessages(instance);

    expect(body).toMatchObject({ status: 'sent', smsText: null });
    expect(sendSms.mock.calls).toEqual([
      [{ to: '+13125550142', text: expect.stringContaining('/invite/') }],
    ]);
  });
});

describe('resending and revoking', () => {
  test('resending an expired invite mails a code that works', async () => {
    const { id } = await createInvite(owner, [location.id]);
    server.clock.advance(8 * DAY_MS);
    const code = await receiveInviteCode(
      server,
      (await manager.post(`/invites/${id}/resend`)).body,
    );
    expect((await acceptInvite(server, code)).status).toBe(201);
  });

  test('resending invalidates the previous code', async () => {
    const { id, code } = await createInvite(owner, [location.id]);
    await owner.post(`/invites/${id}/resend`);
    expect((await acceptInvite(server, code)).body.message).toContain('use the newest');
  });

  test('an accepted invite cannot be resent', async () => {
    const { id, code } = await createInvite(owner, [location.id]);
    await acceptInvite(server, code);
    expect((await owner.post(`/invites/${id}/resend`)).status).toBe(409);
  });

  test('revoking cancels a mail that is not yet delivered', async () => {
    const { id, contact } = (await postInvite(owner)).body;
    await owner.delete(`/invites/${id}`);
    expect(await receiveMail(server, contact)).toBeUndefined();
  });

  test('a manager cannot resend an invite that includes another location', async () => {
    const airport = await createLocation(owner, { name: 'Airport' });
    const { id } = await createInvite(owner, [location.id, airport.id]);
    expect((await manager.post(`/invites/${id}/resend`)).status).toBe(403);
  });

  test('the list omits accepted and revoked invites', async () => {
    await acceptInvite(server, (await createInvite(owner, [location.id])).code);
    await owner.delete(`/invites/${(await postInvite(owner)).body.id}`);
    expect(await listAll(owner, '/invites')).toEqual([]);
  });
});

test.each([
  [6, 'sent'],
  [7, 'expired'],
  [97, undefined],
])(
  'after %i days, the expiry job leaves the stored status %s',
  async (dayCount, expectedStatus) => {
    const { id } = await createInvite(owner, [location.id]);
    server.clock.advance(dayCount * DAY_MS);
    await server.app.get(InvitesService).expireInvites();
    expect((await server.database.findOneBy(InviteEntity, { id }))?.status).toBe(expectedStatus);
  },
);
