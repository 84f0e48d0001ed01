import {
  createLocation,
  createOrganization,
  createOwner,
  createTask,
  createTemplate,
  listAll,
  submitRun,
} from '../support/factories';
import { listDueDates, updateLocation } from '../support/generation';
import { expect, test } from '../support/journey';

let owner, manager, staff, downtown;

test.beforeEach(async ({ server }) => {
  ({ owner, manager, staff, location: downtown } = await createOrganization(server));
});

async function openLocations(app, account = owner) {
  await app.open(account);
  await app.openTab('More');
  await app.openRow(/^Locations/);
}

async function saveNewLocation(app) {
  await app.getField('Name').fill('Airport');
  await app.getField('City').fill('Queens');
  await app.press('Save location');
}

async function openDowntownDeletion(app) {
  await app.openRow(/^Downtown/);
  await app.openRow('Delete location');
}

async function confirmDeletion(app, name) {
  await app.getField('Type the name to confirm').fill(name);
  await app.press('Delete location');
}

async function expectDashboard(app, selectionLabel) {
  await expect(app.getByRole('tab', 'Dashboard', { selected: true })).toBeVisible();
  await expect(app.getButton(`Location: ${selectionLabel}`)).toBeVisible();
}

test('a new owner is welcomed, and their first location leads to the dashboard', async ({
  app,
  server,
}) => {
  await app.open(await createOwner(server));
  await expect(app.getByRole('heading', 'Welcome, Olivia')).toBeVisible();
  await app.expectAccessible();
  await saveNewLocation(app);
  await expectDashboard(app, 'Airport');
});

test('a further location leads to its dashboard when there are no templates', async ({ app }) => {
  await openLocations(app);
  await app.press('Add location');
  await saveNewLocation(app);
  await expectDashboard(app, 'Airport');
});

test("a further location is offered the organization's templates", async ({ app }) => {
  await createTemplate(owner, [downtown.id]);
  await openLocations(app);
  await app.press('Add location');
  await saveNewLocation(app);
  await expect(app.getByRole('checkbox', 'Walk-in cooler temp')).toBeChecked();
});

test('closed weekdays and dates take daily tasks off the schedule', async ({ app }) => {
  const template = await createTemplate(owner, [downtown.id]);
  await updateLocation(owner, downtown, { closedDates: ['2027-03-05'] });
  await openLocations(app, manager);
  await app.openRow(/^Downtown/);
  await app.getByRole('checkbox', 'Tuesday').click();
  await app.press('Remove Mar 5, 2027');
  await app.openRow('Add a closed date');
  await app.sheet.getByLabel('Pick a date').fill('2027-03-04');
  await app.press('Done');
  await app.press('Save location');

  await expectDashboard(app, 'Downtown');
  expect(await listDueDates(owner, template, { to: '2027-03-05' })).toEqual([
    '2027-03-01',
    '2027-03-03',
    '2027-03-05',
  ]);
});

test('an edit keeps a closed date that was added while the form was open', async ({ app }) => {
  await openLocations(app, manager);
  await app.openRow(/^Downtown/);
  await app.getField('Name').fill('Midtown');
  await updateLocation(owner, downtown, { closedDates: ['2027-03-05'] });
  await app.press('Save location');

  await expectDashboard(app, 'Midtown');
  expect(await listAll(owner, '/locations')).toMatchObject([{ closedDates: ['2027-03-05'] }]);
});

test('a save without a connection says so and keeps what was typed', async ({ app, context }) => {
  await openLocations(app);
  await app.press('Add location');
  await context.setOffline(true);
  await saveNewLocation(app);
  await expect(app.page.getByRole('alert').last()).toContainText('connection');
  await expect(app.getField('Name')).toHaveValue('Airport');
});

test('search matches a city regardless of accents', async ({ app }) => {
  await createLocation(owner, { name: 'Airport', city: 'San José' });
  await openLocations(app);
  await app.getField('Search locations').fill('san jose');
  await expect(app.getRow(/^Airport/)).toBeVisible();
  await expect(app.getRow(/^Downtown/)).toBeHidden();
});

test('a manager sees only their own location, without the actions of an owner', async ({ app }) => {
  await createLocation(owner, { name: 'Airport' });
  await openLocations(app, manager);
  await expect(app.getRow(/^Downtown/)).toBeVisible();
  await expect(app.getRow(/^Airport|Add location/)).toHaveCount(0);
  await app.openRow(/^Downtown/);
  await expect(app.getField('Name')).toBeVisible();
  await expect(app.getRow(/Archive location|Delete location/)).toHaveCount(0);
});

test('the only location can be archived and restored', async ({ app }) => {
  await openLocations(app);
  await app.openRow(/^Downtown/);
  await app.openRow('Archive location');
  await app.press('Archive');
  await expect(app.getText('This location is archived')).toBeVisible();
  await app.press('Back');
  await expect(app.getByRole('heading', 'Archived')).toBeVisible();
  await app.press('Back');
  await expect(app.getButton('Location: All locations')).toBeVisible();

  await app.openRow(/^Locations/);
  await app.openRow(/^Downtown/);
  await app.openRow('Restore location');
  await expect(app.getRow('Archive location')).toBeVisible();
});

test('deletion says what will go and refuses another name', async ({ app }) => {
  await submitRun(staff, await createTask(owner, downtown));
  await openLocations(app);
  await openDowntownDeletion(app);
  await expect(app.getText('14 tasks · 1 log entry')).toBeVisible();
  await expect(app.getText('2 team members and 1 template will stay')).toBeVisible();

  await confirmDeletion(app, 'Uptown');
  await expect(app.getText('Type “Downtown” to confirm').first()).toBeVisible();
  expect(await listAll(owner, '/locations')).toHaveLength(1);
});

test('deleting the selected location selects the remaining one', async ({ app }) => {
  await createLocation(owner, { name: 'Airport' });
  await app.open(owner);
  await app.chooseOption('Location', 'Downtown');
  await app.openTab('More');
  await app.openRow(/^Locations/);
  await openDowntownDeletion(app);
  await confirmDeletion(app, 'downtown');

  await expect(app.getRow(/^Airport/)).toBeVisible();
  await app.press('Back');
  await app.openTab('Dashboard');
  await expectDashboard(app, 'Airport');
});

test('a deletion that ends after its screen was left replaces no other screen', async ({
  app,
  page,
  server,
}) => {
  await createLocation(owner, { name: 'Airport' });
  await openLocations(app);
  await openDowntownDeletion(app);
  const pendingRoutes = [];
  await page.route(`${server.url}/locations/${downtown.id}`, route => pendingRoutes.push(route));
  await confirmDeletion(app, 'Downtown');
  await app.press('Back');
  await app.press('Back');
  await app.openTab('Dashboard');
  await pendingRoutes[0].continue();

  await expectDashboard(app, 'Airport');
});

test('deleting the last location returns to the first-location form', async ({ app }) => {
  await openLocations(app);
  await openDowntownDeletion(app);
  await confirmDeletion(app, 'Downtown');
  await saveNewLocation(app);
  await expectDashboard(app, 'Airport');
});
