import { createOwner } from '../support/factories';
import { setUpTestServer } from '../support/test-server';
import { callRoute, createRecords, listIdentifiers } from './records';
import { buildUpload, buildValidInput } from './route-table';

// The expected outcome for an id of another location, and for an id of another organization.
const SCOPE_ERROR = [403, 404];
const FIELD_ERROR = [422, 422];
const ORGANIZATION_WIDE = ['ok', 404];
const EMPTY_RESULT = ['ok', 'ok'];

const FIELD_VALUES = {
  assigneeId: ({ staff }) => staff.user.id,
  attachmentIds: ({ unclaimedUpload }) => [unclaimedUpload.id],
  defaultAssigneeId: ({ staff }) => staff.user.id,
  equipmentId: ({ equipment }) => equipment.id,
  equipmentIds: ({ equipment }) => [equipment.id],
  holderId: ({ staff }) => staff.user.id,
  locationId: ({ location }) => location.id,
  locationIds: ({ location }) => [location.id],
  runId: ({ run }) => run.id,
  taskId: ({ task }) => task.id,
  templateId: ({ task }) => task.templateId,
  vendorId: ({ vendor }) => vendor.id,
};

const ID_FIELDS = [
  ['GET /members', 'locationId', SCOPE_ERROR],
  ['PATCH /members/:id', 'locationIds', SCOPE_ERROR],
  ['GET /invites', 'locationId', SCOPE_ERROR],
  ['POST /invites', 'locationIds', SCOPE_ERROR],
  ['GET /templates', 'locationId', SCOPE_ERROR],
  ['POST /templates', 'locationIds', SCOPE_ERROR],
  ['POST /templates', 'equipmentIds', SCOPE_ERROR],
  ['POST /templates', 'defaultAssigneeId', FIELD_ERROR],
  ['PATCH /templates/:id', 'locationIds', SCOPE_ERROR],
  ['PATCH /templates/:id', 'equipmentIds', SCOPE_ERROR],
  ['PATCH /templates/:id', 'defaultAssigneeId', FIELD_ERROR],
  ['GET /tasks', 'locationId', SCOPE_ERROR],
  ['GET /tasks', 'templateId', EMPTY_RESULT],
  ['GET /tasks', 'equipmentId', EMPTY_RESULT],
  ['GET /tasks', 'assigneeId', EMPTY_RESULT],
  ['POST /tasks', 'templateId', SCOPE_ERROR],
  ['POST /tasks', 'locationId', SCOPE_ERROR],
  ['POST /tasks', 'assigneeId', FIELD_ERROR],
  ['GET /tasks/counts', 'locationId', SCOPE_ERROR],
  ['PATCH /tasks/:id', 'assigneeId', FIELD_ERROR],
  ['POST /task-runs', 'taskId', SCOPE_ERROR],
  ['POST /task-runs', 'attachmentIds', FIELD_ERROR],
  ['GET /dashboard', 'locationId', SCOPE_ERROR],
  ['GET /compliance', 'locationId', SCOPE_ERROR],
  ['GET /logs', 'locationId', SCOPE_ERROR],
  ['GET /logs', 'templateId', EMPTY_RESULT],
  ['GET /logs/export', 'locationId', SCOPE_ERROR],
  ['GET /logs/export', 'templateId', EMPTY_RESULT],
  ['GET /logs/readings', 'runId', SCOPE_ERROR],
  ['GET /equipment', 'locationId', SCOPE_ERROR],
  ['POST /equipment', 'locationId', SCOPE_ERROR],
  ['POST /equipment', 'attachmentIds', FIELD_ERROR],
  ['PATCH /equipment/:id', 'attachmentIds', FIELD_ERROR],
  ['GET /services', 'locationId', SCOPE_ERROR],
  ['POST /services', 'locationId', SCOPE_ERROR],
  ['POST /services', 'vendorId', ORGANIZATION_WIDE],
  ['POST /services', 'attachmentIds', FIELD_ERROR],
  ['PATCH /services/:id', 'vendorId', ORGANIZATION_WIDE],
  ['PATCH /services/:id', 'attachmentIds', FIELD_ERROR],
  ['POST /services/:id/done', 'attachmentIds', FIELD_ERROR],
  ['GET /documents', 'locationId', SCOPE_ERROR],
  ['POST /documents', 'locationId', SCOPE_ERROR],
  ['POST /documents', 'holderId', FIELD_ERROR],
  ['POST /documents', 'attachmentIds', FIELD_ERROR],
  ['PATCH /documents/:id', 'holderId', FIELD_ERROR],
  ['PATCH /documents/:id', 'attachmentIds', FIELD_ERROR],
  ['POST /documents/:id/renew', 'attachmentIds', FIELD_ERROR],
  ['GET /vendors', 'locationId', SCOPE_ERROR],
  ['POST /vendors', 'attachmentIds', FIELD_ERROR],
  ['PATCH /vendors/:id', 'attachmentIds', FIELD_ERROR],
];

const server = setUpTestServer();
let owner, ownRecords, foreignRecordSets;

beforeAll(async () => {
  owner = await createOwner(server);
  foreignRecordSets = [
    await createRecords(owner, 'Airport'),
    await createRecords(await createOwner(server), 'Riverside'),
  ];
});

beforeEach(async () => {
  ownRecords = await createRecords(owner, 'Downtown');
});

/**
 * As Downtown's manager, calls `route` with the input that `buildInput` makes from each foreign
 * record set. A last call with Downtown's records shows that the id alone caused a refusal.
 */
async function expectOutcomes(route, buildInput, expectedOutcomes) {
  const callWith = records => callRoute(ownRecords.manager, route, ownRecords, buildInput(records));
  const outcomes = [];
  for (const records of foreignRecordSets) {
    const { outcome, text } = await callWith(records);
    outcomes.push(outcome);
    expect(listIdentifiers(records).filter(identifier => text.includes(identifier))).toEqual([]);
  }
  expect(outcomes).toEqual(expectedOutcomes);
  expect((await callWith(ownRecords)).outcome).toBe('ok');
}

const buildOwnInput = (route, overrides) => ({
  ...buildValidInput(route, ownRecords),
  ...overrides,
});

test.each(ID_FIELDS)('%s with a foreign %s', (route, field, expectedOutcomes) => {
  const buildInput = records => buildOwnInput(route, { [field]: FIELD_VALUES[field](records) });
  return expectOutcomes(route, buildInput, expectedOutcomes);
});

test('POST /task-runs with a foreign correctsRunId', () => {
  const buildInput = ({ run }) =>
    buildOwnInput('POST /task-runs', { correctsRunId: run.id, reason: 'Wrong reading' });
  return expectOutcomes('POST /task-runs', buildInput, FIELD_ERROR);
});

test('POST /task-runs with the id of a foreign run', () => {
  const buildInput = ({ run }) => buildOwnInput('POST /task-runs', { id: run.id });
  return expectOutcomes('POST /task-runs', buildInput, [409, 409]);
});

test('POST /attachments with the id of a foreign upload', () => {
  const buildInput = ({ unclaimedUpload }) => buildUpload(unclaimedUpload.id);
  return expectOutcomes('POST /attachments', buildInput, [409, 409]);
});

test('PATCH /me ignores a role, an organization and locations', async () => {
  const { staff } = ownRecords;
  const { owner: otherOwner, location } = foreignRecordSets[1];
  await staff.patch('/me', {
    role: 'owner',
    orgId: otherOwner.user.orgId,
    locationIds: [location.id],
  });
  expect((await staff.get('/me')).body).toEqual(staff.user);
});
