import { DAY_MS } from '@sidetowel/shared';
import { createInvite } from '../support/accounts';
import { createOrganization } from '../support/factories';
import { expect, test } from '../support/journey';

let owner, manager, staff, location;

test.beforeEach(async ({ server }) => {
  ({ owner, manager, staff, location } = await createOrganization(server));
});

async function openTeam(app, account) {
  await app.open(account);
  await app.openTab('More');
  await app.openRow('Team');
}

test('a manager promotes staff, and is not offered the owner role', async ({ app }) => {
  await openTeam(app, manager);
  await app.openRow('Sam Staff');
  await app.openRow('Role:');
  await expect(app.sheet.getByRole('radio')).toHaveText([/^Staff/, /^Manager/]);
  await app.getByRole('radio', 'Manager').click();
  await app.press('Save changes');

  await expect(app.getText('Changes saved')).toBeVisible();
  expect((await staff.get('/me')).body.role).toBe('manager');
});

test('removing a member asks first and updates the list', async ({ app }) => {
  await openTeam(app, owner);
  await app.openRow('Sam Staff');
  await app.press('Remove from team');
  await app.press('Remove');

  await expect(app.getRow('Maria Manager')).toBeVisible();
  await expect(app.getRow('Sam Staff')).toBeHidden();
});

test('an expired invite can be resent, and then revoked', async ({ app, server }) => {
  const { contact } = await createInvite(owner, [location.id]);
  server.clock.advance(8 * DAY_MS);
  await openTeam(app, manager);
  await expect(app.getRow(contact)).toContainText('Expired');

  await app.openRow(contact);
  await app.openRow('Resend');
  await expect(app.getRow(contact)).toContainText('Expires in 7 days');

  await app.openRow(contact);
  await app.openRow('Revoke');
  await app.press('Revoke invite');
  await expect(app.getText('Invite revoked')).toBeVisible();
  await expect(app.getRow(contact)).toBeHidden();
});
