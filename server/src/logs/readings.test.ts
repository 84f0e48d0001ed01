import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@sidetowel/shared';
import {
  createLocation,
  createOrganization,
  createTask,
  createTemplate,
  getTask,
  listAll,
  updateTemplate,
} from '../../../test/support/factories';
import { getTaskOnDate, submitReading } from '../../../test/support/reading-factories';
import { setUpTestServer } from '../../../test/support/test-server';
import { EquipmentEntity } from '../equipment/entities/equipment.entity';

const server = setUpTestServer();
let owner, staff, location;

beforeEach(async () => {
  ({ owner, staff, location } = await createOrganization(server));
});

const getHistory = run =>
  owner.get('/logs/readings', { runId: run.id, itemId: run.answers[0].itemId });
const listValues = async run => (await getHistory(run)).body.readings.map(({ value }) => value);

/** Answers the two tasks that `template` has today with 35 °F and 36 °F, and returns the last run. */
async function submitBothTasks(template) {
  const [first, second] = await listAll(owner, '/tasks', { templateId: template.id });
  await submitReading(owner, await getTask(owner, first.id), 35);
  return submitReading(owner, await getTask(owner, second.id), 36);
}

test('the history covers the 30 days up to the run, oldest first', async () => {
  const task = await createTask(owner, location);
  await submitReading(staff, task, 31);
  server.clock.advance(DAY_MS);
  await submitReading(staff, task, 32);
  server.clock.advance(29 * DAY_MS);
  const run = await submitReading(staff, task, 33);
  server.clock.advance(DAY_MS);
  await submitReading(staff, task, 34);
  expect(await listValues(run)).toEqual([32, 33]);
});

test('each reading keeps the limits of its own version', async () => {
  const task = await createTask(owner, location);
  await submitReading(staff, task, 40);
  const template = { id: task.templateId, version: task.templateVersion };
  await updateTemplate(owner, template, { items: [{ ...task.items[0], maxTemp: 38 }] });
  server.clock.advance(DAY_MS);
  const run = await submitReading(staff, await getTaskOnDate(staff, task, '2027-03-02'), 40);
  expect((await getHistory(run)).body.readings).toMatchObject([
    { maxTemp: 41, outOfRange: false },
    { maxTemp: 38, outOfRange: true },
  ]);
});

test("another location's readings are left out", async () => {
  const airport = await createLocation(owner, { name: 'Airport' });
  const template = await createTemplate(owner, [location.id, airport.id]);
  expect(await listValues(await submitBothTasks(template))).toEqual([36]);
});

test("other equipment's readings are left out", async () => {
  const equipment = await server.database.save(
    EquipmentEntity,
    ['Cooler 1', 'Cooler 2'].map(name => ({
      orgId: location.orgId,
      locationId: location.id,
      name,
      type: 'Cooler',
      notes: '',
    })),
  );
  const template = await createTemplate(owner, [], { equipmentIds: equipment.map(({ id }) => id) });
  expect(await listValues(await submitBothTasks(template))).toEqual([36]);
});

test('an item that the run has no reading for gets 404', async () => {
  const run = await submitReading(staff, await createTask(owner, location), 38);
  const { status } = await staff.get('/logs/readings', { runId: run.id, itemId: randomUUID() });
  expect(status).toBe(404);
});
