import { DAY_MS, formatInviteCode } from '@sidetowel/shared';
import { createInvite, receiveMail } from '../support/accounts';
import { createLocation, createOwner, createTask, PASSWORD } from '../support/factories';
import { expect, test } from '../support/journey';

let owner, downtown;

test.beforeEach(async ({ server }) => {
  owner = await createOwner(server);
  downtown = await createLocation(owner);
});

async function openInviteForm(app) {
  await app.open(owner);
  await app.openTab('More');
  await app.openRow('Team');
  await app.press('Invite');
}

async function joinTeam(app) {
  await app.getField('Your name').fill('Nina New');
  await app.getField('Password').fill(PASSWORD);
  await app.press('Join the team');
}

test('acceptance check 10, staff restrictions', async ({ app, page, server }) => {
  await createTask(owner, downtown, { title: 'Downtown cooler' });
  await createTask(owner, await createLocation(owner, { name: 'Airport' }), {
    title: 'Airport cooler',
  });
  await openInviteForm(app);
  await app.getField('Email').fill(' Nina@Example.com');
  await app.openRow('Locations:');
  await app.getByRole('checkbox', 'Downtown').click();
  await app.press('Done');
  await app.press('Send invite');
  await expect(app.getRow('nina@example.com')).toHaveText(/Staff\s· Downtown.*Expires in 7\sdays/);

  const mail = await receiveMail(server, 'nina@example.com');
  // The rest happens on the invited person's phone.
  await page.evaluate(() => localStorage.clear());
  await page.goto(mail.text.match(/http\S+/)[0]);
  await app.expectAccessible();
  const appLink = await app.getByRole('link', 'Open in Sidetowel').getAttribute('href');
  await app.open(null, { link: appLink.replace('sidetowel://', '') });
  await joinTeam(app);

  await app.openTab('Tasks');
  await expect(app.getRow('Downtown cooler').first()).toBeVisible();
  await expect(page.getByRole('tab')).toHaveText(['Dashboard', 'Tasks', 'Logs', 'More']);
  await app.openRow('Location: Downtown');
  await expect(app.sheet.getByRole('radio')).toHaveText([/Downtown/]);
  await expect(page.getByText('Airport')).toHaveCount(0);
});

test('an SMS invite is accepted with a typed code, after a mistyped one', async ({ app }) => {
  const { code } = await createInvite(owner, [downtown.id], { contact: '+13125550142' });
  await app.open();
  await app.press('I have an invite');
  await app.getField('Invite code').fill('7K2M-9QX4-B01T');
  await app.press('Continue');
  await expect(app.getText('This invite was not found').first()).toBeVisible();

  await app.getField('Invite code').fill(formatInviteCode(code).toLowerCase());
  await app.press('Continue');
  await app.getField('Email').fill('nina@example.com');
  await joinTeam(app);
  await expect(app.getByRole('tab', 'Tasks')).toBeVisible();
});

test('a link opened on a signed-in phone continues after sign-out', async ({ app }) => {
  const { code } = await createInvite(owner, [downtown.id]);
  await app.open(owner, { link: `invite/${code}` });
  await expect(app.getText('This phone is signed in as Olivia Owner')).toBeVisible();
  await app.press('Sign out and accept');
  await app.press('Sign out');
  await joinTeam(app);

  await app.openTab('More');
  await expect(app.getRow('Settings')).toContainText('Nina New · Staff');
});

test('an expired link says so and leads to sign-in', async ({ app, server }) => {
  const { code } = await createInvite(owner, [downtown.id]);
  server.clock.advance(7 * DAY_MS);
  await app.open(null, { link: `invite/${code}` });
  await expect(app.getByRole('heading', 'This invite has expired')).toBeVisible();
  await app.press('Go to sign in');
  await expect(app.getButton('Sign in')).toBeVisible();
});

test('without an SMS sender, the message composer opens with the link', async ({ app, page }) => {
  await openInviteForm(app);
  await page.evaluate(() => {
    window.open = url => void (window.openedUrl = url);
  });
  await app.getByRole('radio', 'By text').click();
  await app.getField('Mobile number').fill('312.555.0142');
  await app.press('Text invite');

  await expect(app.getText('only when you send it')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => decodeURIComponent(window.openedUrl)))
    .toMatch(/^sms:\+13125550142\?body=Olivia Owner invited you .*\/invite\/\w{12}$/);
});
