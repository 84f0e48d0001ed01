import { HOUR_MS } from '@sidetowel/shared';
import { createLocation, createOrganization, createTemplate, listAll } from '../support/factories';
import { dragBy } from '../support/gestures';
import { expect, test } from '../support/journey';

const TITLE = 'Walk-in cooler temp';

let owner, manager, location;

test.beforeEach(async ({ server }) => {
  ({ owner, manager, location } = await createOrganization(server));
});

async function openTemplates(app, account = owner) {
  await app.open(account);
  await app.openTab('Templates');
}

test('a swipe archives a template and its menu restores it', async ({ app }) => {
  await createTemplate(owner, [location.id]);
  await openTemplates(app);
  await dragBy(app.getRow(TITLE).first(), { x: -140 });
  await app.press('Archive');
  await expect(app.getByRole('heading', 'Archived')).toBeVisible();
  expect(await listAll(owner, '/tasks')).toHaveLength(0);

  await app.press(`Actions for ${TITLE}`);
  await app.press('Restore');
  await expect(app.getByRole('heading', 'Food safety')).toBeVisible();
  expect(await listAll(owner, '/tasks')).toHaveLength(14);
});

test('a manager duplicates a template that is read-only to them', async ({ app }) => {
  const airport = await createLocation(owner, { name: 'Airport' });
  await createTemplate(owner, [location.id, airport.id]);
  await openTemplates(app, manager);
  await app.openRow('Read-only');
  await expect(app.getText('41 °F or below')).toBeVisible();
  await expect(app.getButton('Save template')).toBeHidden();
  await app.press('Duplicate');
  await app.press('Save template');

  await expect(app.getRow(`${TITLE} (copy)`).first()).toBeVisible();
  const [, copy] = await listAll(owner, '/templates');
  expect(copy.locationIds).toEqual([location.id]);
});

test('starters added in the afternoon make no overdue task', async ({ app, server }) => {
  server.clock.advance(6 * HOUR_MS);
  await app.open(owner);
  await app.openTab('Tasks');
  await app.press('Choose starter templates');
  await expect(app.getText('has passed for 3 templates. They will skip today.')).toBeVisible();
  await app.expectAccessible();
  await app.press('Add 5 templates');

  await expect(app.getRow('Due 11:00 PM').first()).toBeVisible();
  expect(await listAll(owner, '/tasks', { to: '2027-03-01' })).toMatchObject([
    { title: 'Hot and cold line check', status: 'pending' },
    { title: 'Closing checklist', status: 'pending' },
  ]);
});

test('retrying after a lost response adds each starter once', async ({ app, page, server }) => {
  await openTemplates(app);
  await app.openRow('Starter templates');
  let postCount = 0;
  await page.route(`${server.url}/templates`, async route => {
    if (route.request().method() !== 'POST' || ++postCount !== 2) return route.continue();
    await route.fetch();
    await route.abort();
  });
  await app.press('Add 5 templates');
  await expect(app.getText('This needs a connection')).toBeVisible();
  await app.press('Add 3 templates');

  await expect(app.getButton('Add template')).toBeVisible();
  expect(await listAll(owner, '/templates')).toHaveLength(5);
});

test('a starter that is stored during its retry is added once', async ({ app, page, server }) => {
  await openTemplates(app);
  await app.openRow('Starter templates');
  const bodies = [];
  await page.route(`${server.url}/templates`, async route => {
    bodies.push(route.request().postDataJSON());
    if (bodies.length === 1) return route.abort();
    if (bodies.length === 2) await owner.post('/templates', bodies[0]);
    await route.continue();
  });
  await app.press('Add 5 templates');
  await expect(app.getText('This needs a connection')).toBeVisible();
  await app.press('Add 5 templates');
  await app.press('Add 4 templates');

  await expect(app.getButton('Add template')).toBeVisible();
  expect(await listAll(owner, '/templates')).toHaveLength(5);
});

test('a new location takes on the chosen templates and opens its dashboard', async ({ app }) => {
  await createTemplate(owner, [location.id]);
  await createTemplate(owner, [location.id], { title: 'Patio closing' });
  await app.open(owner);
  await app.openTab('More');
  await app.openRow(/^Locations/);
  await app.press('Add location');
  await app.getField('Name').fill('Airport');
  await app.getField('City').fill('Queens');
  await app.press('Save location');
  await app.getByRole('checkbox', 'Patio closing').click();
  await app.press('Add 1 template');

  await expect(app.getByRole('tab', 'Dashboard', { selected: true })).toBeVisible();
  const [airport] = await listAll(owner, '/locations');
  const tasks = await listAll(owner, '/tasks', { locationId: airport.id });
  expect(tasks.map(task => task.title)).toEqual(Array(14).fill(TITLE));
});
