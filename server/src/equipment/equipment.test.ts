import { createEquipment, uploadPdf } from '../../../test/support/facility-factories';
import {
  createLocation,
  createOwner,
  createTask,
  createTemplate,
  listAll,
  submitRun,
  updateTemplate,
} from '../../../test/support/factories';
import { setUpTestServer } from '../../../test/support/test-server';

const server = setUpTestServer();
let owner, location, equipment, path;

beforeEach(async () => {
  owner = await createOwner(server);
  location = await createLocation(owner);
  equipment = await createEquipment(owner, location, { installDate: '2024-02-29' });
  path = `/equipment/${equipment.id}`;
});

const listTasks = () => listAll(owner, '/tasks', { equipmentId: equipment.id });
const listNames = async query =>
  (await listAll(owner, '/equipment', query)).map(({ name }) => name);
const createMaintenanceTask = () => createTask(owner, location, { equipmentIds: [equipment.id] });

test('an edit changes only the fields that it names', async () => {
  const { body: expected } = await owner.patch(path, {
    attachmentIds: [(await uploadPdf(owner)).id],
  });
  const { body } = await owner.patch(path, { notes: 'Filter 12B' });
  expect(body).toEqual({ ...expected, installDate: '2024-02-29', notes: 'Filter 12B' });
});

describe('the list', () => {
  test('pages by name, with retired equipment last', async () => {
    await createEquipment(owner, location, { name: 'Walk-in' });
    await createEquipment(owner, location, { name: 'Range' });
    await owner.patch(path, { retired: true });
    expect(await listNames({ limit: 1 })).toEqual(['Range', 'Walk-in', 'Ice machine']);
  });

  test('is searchable by location name', async () => {
    await createEquipment(owner, await createLocation(owner, { name: 'Airport' }), {
      name: 'Fryer',
    });
    expect(await listNames({ search: 'airport' })).toEqual(['Fryer']);
  });

  test('leaves out archived locations', async () => {
    const airport = await createLocation(owner, { name: 'Airport' });
    await createEquipment(owner, airport, { name: 'Fryer' });
    await owner.patch(`/locations/${airport.id}`, { archived: true });
    expect(await listNames()).toEqual(['Ice machine']);
  });
});

describe('retiring', () => {
  test('stops the tasks and keeps the history', async () => {
    const task = await createMaintenanceTask();
    await submitRun(owner, task);
    await owner.patch(path, { retired: true });
    expect(await listTasks()).toMatchObject([{ id: task.id, status: 'done' }]);
  });

  test('is reversible', async () => {
    await createMaintenanceTask();
    await owner.patch(path, { retired: true });
    await owner.patch(path, { retired: false });
    expect(await listTasks()).toHaveLength(14);
  });
});

describe('deleting', () => {
  test('removes unused equipment and its files', async () => {
    const file = await uploadPdf(owner);
    await owner.patch(path, { attachmentIds: [file.id] });
    await owner.delete(path);
    expect([(await owner.get(path)).status, (await owner.get(file.url)).status]).toEqual([
      404, 404,
    ]);
  });

  test('is refused while a template names the equipment, even before its first task', async () => {
    await createTemplate(owner, [], {
      equipmentIds: [equipment.id],
      recurrence: { type: 'once', startDate: '2027-09-01' },
    });
    expect((await owner.delete(path)).status).toBe(409);
  });

  test('is refused when only past tasks refer to the equipment', async () => {
    const task = await createMaintenanceTask();
    await submitRun(owner, task);
    await updateTemplate(owner, { id: task.templateId, version: 1 }, { equipmentIds: [] });
    expect((await owner.delete(path)).status).toBe(409);
  });
});
