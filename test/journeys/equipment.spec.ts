import { openArea } from '../support/facility-driver';
import { createEquipment } from '../support/facility-factories';
import { createLocation, createOwner, createTask, listAll, submitRun } from '../support/factories';
import { expect, test } from '../support/journey';

let owner, location;

test.beforeEach(async ({ server }) => {
  owner = await createOwner(server);
  location = await createLocation(owner);
});

async function openIceMachine(app) {
  await openArea(app, owner, 'Equipment');
  await app.openRow('Ice machine');
}

test('equipment of a custom type is added to a chosen location', async ({ app }) => {
  await createLocation(owner, { name: 'Airport' });
  await openArea(app, owner, 'Equipment');
  await app.press('Add your equipment');
  await app.chooseOption('Location', 'Airport');
  await app.getField('Name').fill('Espresso machine');
  await app.chooseOption('Type', 'Other');
  await app.getField('Name of the type').fill('Coffee');
  await app.pickDateTime('Install date', '2024-02-29');
  await app.press('Save equipment');

  await expect(app.getRow('Espresso machine')).toHaveText(/Coffee\s· Since 2024.*Airport/);
});

test('"Add maintenance" creates tasks that are linked to the equipment', async ({ app }) => {
  const { id } = await createEquipment(owner, location);
  await openIceMachine(app);
  await app.press('Add maintenance');
  await app.getField('Title').fill('Change the filter');
  await app.press('Add item');
  await app.getField('What to check').fill('New filter fitted');
  await app.press('Done');
  await app.press('Save template');

  await expect(app.getByRole('heading', 'Upcoming tasks')).toBeVisible();
  expect(await listAll(owner, '/templates')).toMatchObject([{ equipmentIds: [id] }]);
});

test('retiring stops the upcoming tasks and keeps the history', async ({ app }) => {
  const { id } = await createEquipment(owner, location);
  await submitRun(owner, await createTask(owner, location, { equipmentIds: [id] }));
  await openIceMachine(app);
  await expect(app.getRow('Due tomorrow')).toBeVisible();
  await app.press('Retire equipment');
  await app.press('Retire');

  await expect(app.getButton('Return to service')).toBeVisible();
  await expect(app.getRow('Due tomorrow')).toBeHidden();
  await expect(app.getRow('38 °F')).toBeVisible();
});

test('unused equipment is deleted after a confirmation', async ({ app }) => {
  await createEquipment(owner, location);
  await openIceMachine(app);
  await app.press('Delete equipment');
  await app.press('Delete');

  await expect(app.getByRole('heading', 'No equipment yet')).toBeVisible();
});
