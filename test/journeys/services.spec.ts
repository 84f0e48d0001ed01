import { MINUTE_MS } from '@sidetowel/shared';
import { attachFile, openArea, PDF_FILE } from '../support/facility-driver';
import { createService } from '../support/facility-factories';
import { createLocation, createOwner, listAll } from '../support/factories';
import { expect, test } from '../support/journey';

// The phone's date is ahead of the location's and the server's.
test.use({ timezoneId: 'Pacific/Auckland' });

let owner, location;

test.beforeEach(async ({ server }) => {
  owner = await createOwner(server);
  location = await createLocation(owner);
});

async function openHoodCleaning(app) {
  await openArea(app, owner, 'Services');
  await app.openRow('Hood cleaning');
}

test('acceptance check 8, service interval', async ({ app }) => {
  await createService(owner, location, { lastDoneAt: '2026-11-01' });
  await openHoodCleaning(app);
  await app.press('Mark done');
  await expect(app.getText('Next due May 30, 2027')).toBeVisible();
  await app.press('Save visit');

  await expect(app.getText('Due in 90 days')).toBeVisible();
  expect(await listAll(owner, '/services')).toMatchObject([
    { lastDoneAt: '2027-03-01', nextDueAt: '2027-05-30' },
  ]);
});

test('a certificate shows its upload progress and is kept with the visit', async ({
  app,
  page,
}) => {
  await createService(owner, location);
  await openHoodCleaning(app);
  await app.press('Mark done');
  await attachFile(app, PDF_FILE);
  await expect(app.getButton('Remove scan.pdf')).toBeVisible();
  const pausedUpload = new Promise(resolve => page.route('**/attachments', resolve));
  await app.press('Save visit');
  await expect(app.getByRole('progressbar', 'Upload progress')).toBeVisible();

  await (await pausedUpload).continue();
  await expect(app.getText('Recorded by Olivia Owner')).toBeVisible();
  await expect(app.getButton('Open scan.pdf')).toBeVisible();
});

test('a new service takes the usual interval and a vendor added on the way', async ({ app }) => {
  await openArea(app, owner, 'Services');
  await app.press('Add a service');
  await app.chooseOption('Service', 'Pest control');
  await app.pickDateTime('Last done', '2027-02-20');
  await app.press('New vendor');
  await app.getField('Name').fill('Metro Pest');
  await app.getField('Phone').fill('212.555.0142');
  await app.press('Save vendor');
  await expect(app.getButton('Vendor: Metro Pest')).toBeVisible();
  await app.press('Save service');

  await expect(app.getRow('Due Mar 22, 2027')).toHaveText(/Pest control.*Metro Pest/);
});

test('removing a mistaken visit moves the due date back', async ({ app }) => {
  const { id } = await createService(owner, location, { lastDoneAt: '2026-11-01' });
  await owner.post(`/services/${id}/done`, { date: '2027-03-01' });
  await openHoodCleaning(app);
  await app.press('Remove the visit of Mar 1, 2027');
  await app.press('Remove');

  await expect(app.getText('Jan 30, 2027')).toBeVisible();
});

test('an open list changes status at the location’s midnight', async ({ app, server }) => {
  await createService(owner, location, { nextDueAt: '2027-03-01' });
  await createService(owner, location, { nextDueAt: '2027-03-16' });
  server.clock.set('2027-03-01T23:55:00-05:00');
  await openArea(app, owner, 'Services');
  await expect(app.getRow('Hood cleaning')).toHaveText([/Expiring/, /On track/]);
  await app.expectAccessible();

  await app.advanceClocks(5 * MINUTE_MS);
  await expect(app.getRow('Hood cleaning')).toHaveText([/Overdue/, /Expiring/]);
});
