import { insertDirectoryVendors } from '@sidetowel/server/vendors/insert-directory-vendors.sql';
import { openArea } from '../support/facility-driver';
import { buildVendor, createVendor } from '../support/facility-factories';
import { createOrganization } from '../support/factories';
import { expect, test } from '../support/journey';

let manager, staff;

test.beforeEach(async ({ server }) => {
  ({ manager, staff } = await createOrganization(server));
  await insertDirectoryVendors(server.database, [buildVendor()]);
});

test('acceptance check 9, vendor call', async ({ app, page }) => {
  await createVendor(manager, { name: 'Hudson Drains', category: 'Plumbing', phone: '2125550100' });
  // The preview's dialer is `window.open`, and headless Chromium has no handler for `tel:`.
  const openedUrls = [];
  await page.exposeFunction('open', url => openedUrls.push(url));
  await openArea(app, staff, 'Find Vendor');
  await app.getByRole('radio', 'Refrigeration').click();
  await app.getRow(/^Call /).click();

  await expect.poll(() => openedUrls).toEqual(['tel:+13125550142']);
});

test('an empty category leads a manager to add a vendor', async ({ app }) => {
  await openArea(app, manager, 'Find Vendor');
  await app.getByRole('radio', 'Plumbing').click();
  await expect(app.getByRole('heading', 'No vendors found – add one')).toBeVisible();
  await app.press('Add a vendor');
  await app.getField('Name').fill('Hudson Drains');
  await app.getField('Phone').fill('+1 212 555 0100');
  await app.press('Save vendor');

  await expect(app.getRow('(212) 555-0100')).toHaveText(/Hudson Drains/);
});

test.describe('on a device that cannot place calls', () => {
  test.use({ hasTouch: false, permissions: ['clipboard-read', 'clipboard-write'] });

  test('Call shows the number for copying', async ({ app, page }) => {
    await openArea(app, staff, 'Find Vendor');
    await app.press('Call Polar Refrigeration');
    await expect(app.sheet).toContainText('(312) 555-0142');
    await app.press('Copy');

    await expect(app.getText('Number copied')).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('(312) 555-0142');
  });
});
