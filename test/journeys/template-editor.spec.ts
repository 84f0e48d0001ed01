import { HOUR_MS } from '@sidetowel/shared';
import {
  createLocation,
  createMember,
  createOrganization,
  createTemplate,
  listAll,
  updateTemplate,
} from '../support/factories';
import { dragBy } from '../support/gestures';
import { expect, test } from '../support/journey';

const TITLE = 'Walk-in cooler temp';

let owner, location;

test.beforeEach(async ({ server }) => {
  ({ owner, location } = await createOrganization(server));
});

async function openEditor(app, rowText = 'Add template') {
  await app.open(owner);
  await app.openTab('Templates');
  await app.openRow(rowText);
}

async function enterTemperatureItem(app, limitsByLabel) {
  await app.press('Add item');
  await app.getField('What to check').fill('Walk-in cooler');
  await app.getByRole('radio', 'Temperature').click();
  for (const [label, text] of Object.entries(limitsByLabel)) await app.getField(label).fill(text);
  await app.press('Done');
}

async function enterCoolerTemplate(app) {
  await app.getField('Title').fill(TITLE);
  await enterTemperatureItem(app, { 'Maximum (°F)': '41' });
}

async function expectSavedTemplate(app) {
  await expect(app.getButton('Add template')).toBeVisible();
  const templates = await listAll(owner, '/templates');
  expect(templates).toHaveLength(1);
  return templates[0];
}

async function saveTemplate(app) {
  await app.press('Save template');
  return expectSavedTemplate(app);
}

/** Saves once. The server stores the write, and its response never reaches the app. */
async function saveWithLostResponse(app) {
  const isTemplateUrl = url => url.pathname.startsWith('/templates');
  await app.page.route(isTemplateUrl, async route => {
    if (route.request().method() === 'GET') return route.continue();
    await route.fetch();
    await route.abort();
  });
  await app.press('Save template');
  await expect(app.getText('This needs a connection')).toBeVisible();
  await app.page.unrouteAll({ behavior: 'wait' });
}

test('acceptance check 2, template creates tasks', async ({ app, page }) => {
  await page.setViewportSize({ width: 390, height: 1600 });
  await openEditor(app);
  await enterCoolerTemplate(app);
  await app.pickDateTime('Due time', '10:00');
  await expect(app.getText('Next: today, tomorrow, Wed Mar 3 · 14 tasks in 14 days')).toBeVisible();
  await app.expectAccessible();
  const template = await saveTemplate(app);
  await app.openTab('Tasks');

  expect(template.items).toMatchObject([{ type: 'temp', minTemp: null, maxTemp: 41 }]);
  await expect(app.getRow(TITLE)).toHaveCount(14);
  await expect(app.getRow(TITLE).first()).toContainText('Due 10:00 AM');
  await expect(app.getRow(TITLE).last()).toContainText('Mar 14');
});

test('bad input gets an error on its field and keeps what was typed', async ({ app }) => {
  await createLocation(owner, { name: 'Airport' });
  await openEditor(app);
  await app.getField('Title').fill(TITLE);
  await app.getByRole('radio', 'Weekly').click();
  await app.getByRole('checkbox', 'Monday').click();
  await app.press('Save template');

  await expect(app.getText('Add at least one item').first()).toBeVisible();
  await expect(app.getText('Choose at least one day')).toBeVisible();
  await expect(app.getRow('Locations:')).toContainText('Choose at least one location');

  await enterTemperatureItem(app, { 'Minimum (°F)': '10', 'Maximum (°F)': '5' });
  await expect(app.getText('The maximum cannot be below the minimum')).toBeVisible();
  await app.expectAccessible();
  await app.press('Minimum: switch between plus and minus');
  await app.press('Done');
  await app.getByRole('checkbox', 'Friday').click();
  await app.openRow('Locations:');
  await app.press('Select all');
  await app.press('Done');

  expect(await saveTemplate(app)).toMatchObject({
    title: TITLE,
    items: [{ label: 'Walk-in cooler', minTemp: -10, maxTemp: 5 }],
    recurrence: { type: 'weekly', weekdays: [5] },
  });
});

test('an assignee from another location gets the server’s error on its field', async ({ app }) => {
  const airport = await createLocation(owner, { name: 'Airport' });
  await createMember(owner, 'staff', [airport.id], { name: 'Ana Ruiz' });
  await createTemplate(owner, [location.id, airport.id]);
  await openEditor(app, TITLE);
  await app.chooseOption('Assigned to', 'Ana Ruiz');
  await app.openRow('Locations:');
  await app.getByRole('checkbox', 'Airport').click();
  await app.press('Done');
  await app.press('Save template');

  await expect(app.getRow('Assigned to: Ana Ruiz')).toContainText('Choose someone who works at');
});

test('a due time that has passed offers to start tomorrow', async ({ app, server }) => {
  server.clock.advance(6 * HOUR_MS);
  await openEditor(app);
  await enterCoolerTemplate(app);
  await expect(app.getText('10:00 AM has passed')).toBeVisible();
  await app.press('Start tomorrow');
  await expect(app.getText(/^Next: tomorrow.* 13 tasks in 14\sdays/)).toBeVisible();
  await saveTemplate(app);

  const [firstTask] = await listAll(owner, '/tasks');
  expect(firstTask.dueDate).toBe('2027-03-02');
});

test('pasted items are reordered by drag, by button and by position', async ({ app, page }) => {
  await openEditor(app);
  await app.getField('Title').fill('Closing');
  await app.press('Paste a list');
  await app.getField('One item per line').fill('1. Sweep\n\n• Mop\n- [ ] Trash\n4) Lock up');
  await app.press('Add 4 items');
  const rows = app.getRow('Checkbox · Required');

  await dragBy(page.getByTestId('drag-handle').first(), { y: 140 });
  await expect(rows).toContainText(['Mop', 'Trash', 'Sweep', 'Lock up']);
  await app.press('Reorder');
  await app.press('Move Sweep up');
  await app.openRow(/^Lock up/);
  await app.getField('Position in the list').fill('1');
  await app.press('Done');

  const { items } = await saveTemplate(app);
  expect(items.map(item => item.label)).toEqual(['Lock up', 'Mop', 'Sweep', 'Trash']);
});

test('saving in °C leaves an untouched limit exactly as it was', async ({ app }) => {
  await createTemplate(owner, [location.id], {
    items: [{ label: 'Soup well', type: 'temp', minTemp: 135 }],
  });
  await owner.patch('/me', { tempUnit: 'C' });
  await openEditor(app, TITLE);
  await app.openRow('57.2 °C or above');
  await app.getField('Maximum (°C)').fill('90,5');
  await app.press('Done');

  expect((await saveTemplate(app)).items).toMatchObject([{ minTemp: 135, maxTemp: 194.9 }]);
});

test('a conflicting save keeps what was typed, then adds it to the other edit', async ({ app }) => {
  const template = await createTemplate(owner, [location.id]);
  await openEditor(app, TITLE);
  await app.getField('Title').fill('Morning cooler temp');
  await updateTemplate(owner, template, { dueTime: '15:00' });
  await app.press('Save template');
  await expect(app.getText('They changed the due time')).toBeVisible();
  await app.press('Keep editing');
  await expect(app.getField('Title')).toHaveValue('Morning cooler temp');
  await app.press('Save template');
  await app.press('Save my changes');

  expect(await expectSavedTemplate(app)).toMatchObject({
    title: 'Morning cooler temp',
    dueTime: '15:00',
  });
});

test('saving again after a lost response leaves one template, as last typed', async ({ app }) => {
  await openEditor(app);
  await enterCoolerTemplate(app);
  await saveWithLostResponse(app);
  await app.getField('Title').fill('Morning cooler temp');
  await saveTemplate(app);

  const tasks = await listAll(owner, '/tasks');
  expect(tasks.map(task => task.title)).toEqual(Array(14).fill('Morning cooler temp'));
});

test('saving a duplicate again after a lost response makes one copy', async ({ app }) => {
  await createTemplate(owner, [location.id]);
  await openEditor(app, `Actions for ${TITLE}`);
  await app.press('Duplicate');
  await saveWithLostResponse(app);
  await app.press('Save template');

  await expect(app.getButton('Add template')).toBeVisible();
  expect(await listAll(owner, '/templates')).toMatchObject([
    { title: TITLE, version: 1 },
    { title: `${TITLE} (copy)`, version: 1 },
  ]);
});

test('saving an edit again after a lost response reports no conflict', async ({ app }) => {
  await createTemplate(owner, [location.id]);
  await openEditor(app, TITLE);
  await app.getField('Title').fill('Morning cooler temp ');
  await saveWithLostResponse(app);

  expect(await saveTemplate(app)).toMatchObject({ title: 'Morning cooler temp', version: 2 });
});

test('offline, a template opens and an edit waits in the form', async ({ app, context }) => {
  await createTemplate(owner, [location.id]);
  await app.open(owner);
  await app.openTab('Templates');
  await expect(app.getRow(TITLE).first()).toBeVisible();
  await context.setOffline(true);
  await app.openRow(TITLE);
  await app.getField('Instructions').fill('Read it by the door');
  await app.press('Save template');
  await expect(app.getText('This needs a connection')).toBeVisible();
  await context.setOffline(false);

  expect((await saveTemplate(app)).instructions).toBe('Read it by the door');
});
