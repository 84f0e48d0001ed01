import { receiveResetCode, signIn } from '../support/accounts';
import { createOrganization, createTask, PASSWORD } from '../support/factories';
import { expect, test } from '../support/journey';

const NEW_PASSWORD = 'battery staple';

let owner, staff, location;

test.beforeEach(async ({ server }) => {
  ({ owner, staff, location } = await createOrganization(server));
});

async function openSettings(app, account) {
  await app.open(account);
  await app.openTab('More');
  await app.openRow('Settings');
}

test('acceptance check 11, unit conversion', async ({ app }) => {
  await createTask(owner, location);
  await openSettings(app, staff);
  await app.getByRole('radio', '°C').click();
  await expect(app.getText('Celsius')).toBeVisible();
  await app.expectAccessible();

  await app.press('Back');
  await app.openTab('Tasks');
  await app.openRow('Walk-in cooler temp');
  await expect(app.getText(/\b5\.0\s°C/).first()).toBeVisible();
});

test('the return key moves through the sign-up form and submits it', async ({ app, page }) => {
  await app.open();
  await app.press('Set up your restaurant');
  await app.getField('Your name').click();
  for (const text of ['Ana Ruiz', 'Casa Ruiz', 'ana@example.com', PASSWORD]) {
    await page.keyboard.insertText(text);
    await page.keyboard.press('Enter');
  }

  await expect(app.getByRole('heading', 'Welcome, Ana')).toBeVisible();
});

test('a forgotten password is reset with the mailed code', async ({ app, server }) => {
  await app.open();
  await app.getField('Email').fill(staff.user.email);
  await app.press('Forgot password?');
  await app.press('Email me a code');
  await app.getField('New password').fill(NEW_PASSWORD);
  await app.getField('Code').fill(await receiveResetCode(server, staff.user.email));
  await app.press('Save and sign in');

  await expect(app.getByRole('tab', 'Tasks')).toBeVisible();
});

test('a password change succeeds after a mistyped current password', async ({ app, server }) => {
  await openSettings(app, staff);
  await app.openRow('Change password');
  await app.getField('Current password').fill('wrong password');
  await app.getField('New password').fill(NEW_PASSWORD);
  await app.press('Save password');
  await expect(app.getText('This is not your current password').first()).toBeVisible();

  await app.getField('Current password').fill(PASSWORD);
  await app.press('Save password');
  await expect(app.getText('Password changed')).toBeVisible();
  expect((await signIn(server, staff.user.email, NEW_PASSWORD)).status).toBe(200);
});

test('Settings shows an edited profile and organization name', async ({ app }) => {
  await openSettings(app, owner);
  await app.openRow('Olivia Owner');
  await app.getField('Your name').fill('Olivia Ortiz');
  await app.getField('Mobile number').fill('312.555.0142');
  await app.press('Save profile');
  await app.openRow('Rename organization');
  await app.getField('Restaurant or company').fill('Juniper');
  await app.press('Save name');

  await expect(app.getRow('Olivia Ortiz')).toContainText('(312) 555-0142');
  await expect(app.getText('Juniper · Owner')).toBeVisible();
});

test('a save that ends after its form was left closes no other screen', async ({
  app,
  page,
  server,
}) => {
  await openSettings(app, owner);
  await app.openRow('Rename organization');
  await app.getField('Restaurant or company').fill('Juniper');
  const pendingRoutes = [];
  await page.route(`${server.url}/organization`, route => pendingRoutes.push(route));
  await app.press('Save name');
  await app.press('Back');
  await app.press('Discard');
  await expect(app.getByRole('heading', 'Settings')).toBeVisible();
  await pendingRoutes[0].continue();

  await expect(app.getText('Juniper · Owner')).toBeVisible();
});

test('signing out with unsent work warns first', async ({ app, context }) => {
  await createTask(owner, location);
  await app.open(staff);
  await app.openTab('Tasks');
  await app.openRow('Walk-in cooler temp');
  await app.pressKeys('38');
  await context.setOffline(true);
  await app.press('Submit');
  await app.openTab('More');
  await app.openRow('Settings');
  await app.openRow('Sign out');

  await expect(app.sheet).toContainText('1 run not sent yet');
  await app.press('Sign out anyway');
  await expect(app.getButton('Sign in')).toBeVisible();
});

test('"Delete my data" asks for the password and ends access', async ({ app }) => {
  await openSettings(app, staff);
  await app.openRow('Delete my data');
  await app.getField('Password').fill(PASSWORD);
  await app.press('Delete my data');

  await expect(app.getButton('Sign in')).toBeVisible();
  expect((await signIn(staff.server, staff.user.email)).status).toBe(401);
});

test('the only owner deletes their data by deleting the organization', async ({ app }) => {
  await openSettings(app, owner);
  await app.openRow('Delete my data');
  await expect(app.getByRole('heading', 'You are the only owner')).toBeVisible();
  await app.press('Delete organization');
  await app.getField('Type the name to confirm').fill('harbor group');
  await app.press('Delete organization');

  await expect(app.getButton('Sign in')).toBeVisible();
  expect((await staff.get('/me')).status).toBe(401);
});
