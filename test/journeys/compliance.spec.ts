import { DAY_MS } from '@sidetowel/shared';
import { createLocation, createMember, createOrganization, createTask } from '../support/factories';
import { expect, test } from '../support/journey';
import { submitReading } from '../support/reading-factories';

let owner, location, airport;

// On March 10, only Downtown's task of March 1 has been done, with an out-of-range reading.
test.beforeEach(async ({ server }) => {
  ({ owner, location } = await createOrganization(server));
  airport = await createLocation(owner, { name: 'Airport' });
  await submitReading(owner, await createTask(owner, location), 45);
  await createTask(owner, airport, { title: 'Floor drains' });
  server.clock.advance(9 * DAY_MS);
});

test('a count opens as many tasks as it shows', async ({ app }) => {
  await app.open(owner);
  await app.press('Compare');
  await expect(app.getRow('17 points down')).toContainText('0 of 12 done');
  await app.expectAccessible();
  await app.openRow(/^2 Overdue/);

  await expect(app.getRow('Due yesterday')).toHaveCount(2);
});

test('a grid cell opens the tasks of that location and day', async ({ app }) => {
  await app.open(owner);
  await app.press('Compare');
  await app.press('Airport, Fri Mar 5: 0%');

  await expect(app.getRow('Due ')).toHaveText([/Floor drains.*Due Fri Mar 5.*Missed/]);
});

test.describe('on a phone 320 points wide', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('the grid pages to its first day, whose cell is at least 44 points wide', async ({
    app,
  }) => {
    await app.open(owner);
    await app.press('Compare');
    await app.press('Earlier days');

    const { width } = await app.getButton('Airport, Thu Mar 4: 0%').boundingBox();
    expect(width).toBeGreaterThanOrEqual(44);
  });
});

test('90 days shows weeks, and an older out-of-range reading with its note', async ({ app }) => {
  await app.open(owner);
  await app.press('Compare');
  await app.getByRole('radio', '90 days').click();

  await expect(app.getRow('Walk-in cooler, 45 °F')).toContainText('Moved the food');
  await expect(app.getButton('Downtown, Feb 25 to Mar 3: 33%')).toBeVisible();
  await app.press('Earlier weeks');
  await expect(app.getButton('Downtown, Dec 11 to Dec 16: no tasks counted')).toBeVisible();
});

test('a manager compares only their own locations', async ({ app }) => {
  await createLocation(owner, { name: 'Riverside' });
  await app.open(await createMember(owner, 'manager', [location.id, airport.id]));
  await app.press('Compare');

  await expect(app.getRow(/^(Airport|Downtown|Riverside) (\d+%|—)$/)).toHaveText([
    /Airport/,
    /Downtown/,
  ]);
});

test('among 200 locations, one is found by search', async ({ app }) => {
  for (let index = 3; index <= 200; index++)
    await createLocation(owner, { name: `Store ${index}` });
  await app.open(owner);
  await app.press('See all 200 locations');
  await app.getField('Search locations').fill('store 187');

  await expect(app.getRow(/^Store \d+ —$/)).toHaveText([/Store 187/]);
});
