import { randomUUID } from 'node:crypto';
import {
  buildTemplate,
  createLocation,
  createMember,
  createOrganization,
  createOwner,
  createTask,
  createTemplate,
  listAll,
  submitRun,
  updateTemplate,
} from '../../../test/support/factories';
import { createEquipment } from '../../../test/support/facility-factories';
import { setUpTestServer } from '../../../test/support/test-server';

const CHECK_ITEM = { label: 'Door shut', type: 'check' };

const server = setUpTestServer();
let owner, manager, downtown, airport, template;

beforeAll(async () => {
  ({ owner, manager, location: downtown } = await createOrganization(server));
  airport = await createLocation(owner, { name: 'Airport' });
});

beforeEach(async () => {
  template = await createTemplate(owner, [downtown.id]);
});

const postTemplate = (overrides, account = owner) =>
  account.post('/templates', buildTemplate([downtown.id], overrides));
const patchTemplate = (changes, account = owner) =>
  account.patch(`/templates/${template.id}`, { version: template.version, ...changes });
const getStoredTemplate = async () => (await owner.get(`/templates/${template.id}`)).body;

function expectFieldError({ status, body }, field) {
  expect(status).toBe(422);
  expect(Object.keys(body.fields)).toEqual([field]);
}

describe.each([
  ['a blank title', 'title', { title: ' ' }],
  ['an unknown category', 'category', { category: 'other' }],
  ['5,001 characters of instructions', 'instructions', { instructions: 'a'.repeat(5001) }],
  ['no item', 'items', { items: [] }],
  ['201 items', 'items', { items: Array(201).fill(CHECK_ITEM) }],
  [
    'a label of 501 characters',
    'items.0.label',
    { items: [{ ...CHECK_ITEM, label: 'a'.repeat(501) }] },
  ],
  [
    'a minimum above the maximum',
    'items.1.maxTemp',
    { items: [CHECK_ITEM, { label: 'Cooler', type: 'temp', minTemp: 42, maxTemp: 41 }] },
  ],
  ['no weekday', 'recurrence.weekdays', { recurrence: { type: 'weekly', weekdays: [] } }],
  ['month day 32', 'recurrence.monthDay', { recurrence: { type: 'monthly', monthDay: 32 } }],
  [
    'an interval of 0',
    'recurrence.interval',
    { recurrence: { type: 'every_n_days', interval: 0 } },
  ],
  ['an unknown recurrence', 'recurrence.type', { recurrence: { type: 'hourly' } }],
  [
    'February 30',
    'recurrence.startDate',
    { recurrence: { type: 'daily', startDate: '2027-02-30' } },
  ],
  [
    'a one-off in the past',
    'recurrence.startDate',
    { recurrence: { type: 'once', startDate: '2027-02-28' } },
  ],
  ['25:00', 'dueTime', { dueTime: '25:00' }],
  ['a daily task that opens 24 hours before', 'opensHoursBefore', { opensHoursBefore: 24 }],
  [
    'a weekend task that opens 24 hours before',
    'opensHoursBefore',
    { recurrence: { type: 'weekly', weekdays: [0, 6] }, opensHoursBefore: 24 },
  ],
  ['no location', 'locationIds', { locationIds: [] }],
])('%s', (_, field, input) => {
  test(`gets an error on ${field} in a new template`, async () => {
    expectFieldError(await postTemplate(input), field);
  });

  test(`gets an error on ${field} in an edit`, async () => {
    expectFieldError(await patchTemplate(input), field);
  });
});

describe('the default assignee', () => {
  test('cannot be from another location', async () => {
    const { user } = await createMember(owner, 'staff', [airport.id]);
    expectFieldError(await postTemplate({ defaultAssigneeId: user.id }), 'defaultAssigneeId');
  });

  test('cannot be from another organization', async () => {
    const { user } = await createOwner(server);
    expectFieldError(await patchTemplate({ defaultAssigneeId: user.id }), 'defaultAssigneeId');
  });
});

test('a one-off cannot be moved to a time that has passed', async () => {
  template = await updateTemplate(owner, template, {
    recurrence: { type: 'once', startDate: '2027-03-02' },
  });
  const response = await patchTemplate({
    recurrence: { type: 'once', startDate: '2027-03-01' },
    dueTime: '08:00',
  });
  expectFieldError(response, 'dueTime');
});

test('omitted fields take their defaults', async () => {
  expect(await getStoredTemplate()).toMatchObject({
    version: 1,
    instructions: '',
    items: [{ id: expect.any(String), minTemp: null, required: true }],
    recurrence: { startDate: '2027-03-01' },
    opensHoursBefore: null,
    archived: false,
  });
});

test('an item that is not a temperature stores no limits', async () => {
  const { body } = await postTemplate({ items: [{ ...CHECK_ITEM, minTemp: 33, maxTemp: 41 }] });
  expect(body.items).toMatchObject([{ minTemp: null, maxTemp: null }]);
});

describe('versions', () => {
  test('an edit raises the version and keeps the other fields', async () => {
    await patchTemplate({ title: 'Reach-in temp' });
    expect(await getStoredTemplate()).toEqual({ ...template, title: 'Reach-in temp', version: 2 });
  });

  test('saving over a newer edit gets 409 and changes nothing', async () => {
    await patchTemplate({ title: 'First' }, manager);
    expect((await patchTemplate({ title: 'Second' })).status).toBe(409);
    expect((await getStoredTemplate()).title).toBe('First');
  });

  test('exactly one of several concurrent edits succeeds', async () => {
    const responses = await Promise.all(['A', 'B', 'C'].map(title => patchTemplate({ title })));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  });
});

describe('a manager', () => {
  test('cannot add another location to a template', async () => {
    expect((await patchTemplate({ locationIds: [downtown.id, airport.id] }, manager)).status).toBe(
      403,
    );
  });

  test("cannot name another location's equipment", async () => {
    const { id } = await createEquipment(owner, airport);
    expect((await postTemplate({ equipmentIds: [id] }, manager)).status).toBe(403);
  });

  test('has read-only access to a template that reaches another location', async () => {
    template = await createTemplate(owner, [downtown.id, airport.id]);
    expect((await manager.get(`/templates/${template.id}`)).status).toBe(200);
    expect((await patchTemplate({ locationIds: [downtown.id] }, manager)).status).toBe(403);
  });
});

describe('an item id chosen by the caller', () => {
  test('identifies its answer and its readings', async () => {
    const items = [{ id: 'Walk-in_1', label: 'Walk-in cooler', type: 'temp' }];
    const run = await submitRun(owner, await createTask(owner, downtown, { items }));
    const { body } = await owner.get('/logs/readings', { runId: run.id, itemId: 'Walk-in_1' });
    expect(body.selectedReading).toMatchObject({ itemId: 'Walk-in_1', value: 38 });
  });

  test.each(['', 'x'.repeat(65), 'constructor', '__proto__'])('"%s" gets 422', async id => {
    const input = buildTemplate([downtown.id], { items: [{ ...CHECK_ITEM, id }] });
    const { body } = await owner.post('/templates', input);
    expect(Object.keys(body.fields)).toEqual(['items.0.id']);
  });
});

describe('an id made by the client', () => {
  test('becomes the id of the template', async () => {
    const id = randomUUID();
    expect((await postTemplate({ id })).body.id).toBe(id);
  });

  test('gets a 409 and changes nothing when it is repeated', async () => {
    expect((await postTemplate({ id: template.id, title: 'Repeated' })).status).toBe(409);
    expect(await getStoredTemplate()).toEqual(template);
  });

  test('creates one template when it is sent concurrently', async () => {
    const id = randomUUID();
    const responses = await Promise.all(Array.from({ length: 4 }, () => postTemplate({ id })));
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409]);
  });

  test("neither changes nor returns another organization's template", async () => {
    const other = await createOrganization(server);
    const { status, body } = await postTemplate(
      { id: template.id, locationIds: [other.location.id] },
      other.owner,
    );
    expect(status).toBe(409);
    expect(body).toEqual({ message: 'This template has already been saved' });
    expect(await getStoredTemplate()).toEqual(template);
  });

  test('is ignored in an edit', async () => {
    expect((await patchTemplate({ id: randomUUID() })).body.id).toBe(template.id);
  });
});

test('each listed template has its own locations, whether or not they equal the previous ones', async () => {
  const { owner: account, location } = await createOrganization(server);
  const one = [location.id];
  const both = [location.id, (await createLocation(account)).id];
  const expectedLists = [one, one, one, both, both, one];
  for (const [index, locationIds] of expectedLists.entries())
    await createTemplate(account, locationIds, { title: `Check ${index}` });

  const templates = await listAll(account, '/templates', { limit: 4 });
  expect(templates.map(({ locationIds }) => locationIds)).toEqual(expectedLists);
});
