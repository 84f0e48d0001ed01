import { screen } from '@testing-library/react-native';
import { FAKE_USERS } from '../../../dev/fake-api/seed-tables';
import { setUpScreenDriver } from '../../../test/support/screen-driver';
import { buildStoredItem, buildStoredTemplate } from '../../../test/support/template-fixtures';

const app = setUpScreenDriver();

const TITLE = 'Walk-in cooler temp';

async function openList(overrides) {
  const template = buildStoredTemplate({
    locationIds: [app.api.tables.locations[0].id],
    ...overrides,
  });
  app.api.tables.templates = [template];
  await app.open(FAKE_USERS.owner);
  await app.press('Templates', 'tab');
  return template;
}

async function openEditor(overrides) {
  await openList(overrides);
  await app.press(TITLE);
}

it('replaces a cached template with its newer version', async () => {
  const template = await openList();
  app.api.tables.templates = [{ ...template, version: 2, dueTime: '15:00' }];
  await app.press(TITLE);
  expect(screen.getByText('Due 3:00 PM')).toBeOnTheScreen();
});

it('carries the type and limits over to the next added item', async () => {
  await openEditor();
  await app.press('Add item');
  await app.fillField('What to check', 'Freezer 1');
  await app.press('Temperature', 'radio');
  await app.fillField('Maximum (°F)', '0');
  await app.press('Add another');
  await app.fillField('What to check', 'Freezer 2');
  await app.press('Done');
  expect(screen.getAllByText('0 °F or below · Required')).toHaveLength(2);
});

it('closes on "Done" when the item after "Add another" is untouched', async () => {
  await openEditor();
  await app.press('Add item');
  await app.fillField('What to check', 'Sweep');
  await app.press('Add another');
  await app.press('Done');
  expect(screen.queryByLabelText('What to check')).not.toBeOnTheScreen();
});

it('asks before closing an item with typed text', async () => {
  await openEditor();
  await app.press('Add item');
  await app.fillField('What to check', 'Freezer');
  await app.press('Close');
  await app.press('Keep editing');
  expect(screen.getByLabelText('What to check')).toHaveDisplayValue('Freezer');
});

it('undoes the removal of an item', async () => {
  await openEditor();
  await app.press('Walk-in cooler');
  await app.press('Remove');
  await app.press('Undo');
  expect(screen.getByText('41 °F or below · Required')).toBeOnTheScreen();
});

it.each([
  ['too many lines', 'Sweep\n'.repeat(202), /200 items at most\. Remove 3 lines/],
  ['a line that is too long', 'Sweep '.repeat(90), /“Sweep Sweep.*” is over 500 characters/],
])('names the limit when a pasted list has %s', async (_, text, expected) => {
  await openEditor();
  await app.press('Paste a list');
  await app.fillField('One item per line', text);
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('renders only the first 10 of 200 items on opening', async () => {
  await openEditor({ items: Array.from({ length: 200 }, () => buildStoredItem()) });
  expect(screen.getAllByText('Walk-in cooler')).toHaveLength(10);
});

it('counts one task per piece of equipment that is not retired', async () => {
  const locationId = app.api.tables.locations[0].id;
  app.api.tables.equipment = [
    { id: 'left', name: 'Left cooler', locationId, retired: false },
    { id: 'right', name: 'Right cooler', locationId, retired: false },
    { id: 'old', name: 'Old cooler', locationId, retired: true },
  ];
  await openEditor({ equipmentIds: ['left', 'right', 'old'] });
  expect(screen.getByText(/28 tasks in 14 days/)).toBeOnTheScreen();
});

it('previews a one-off without the 14-day window', async () => {
  await openEditor();
  await app.press('One-off', 'radio');
  expect(screen.getByText('Next: today · 1 task')).toBeOnTheScreen();
});
