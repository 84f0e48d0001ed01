import { acceptInvite, createInvite } from '../../../test/support/accounts';
import { createDocument, createEquipment } from '../../../test/support/facility-factories';
import {
  buildTemplate,
  createLocation,
  createOwner,
  createTask,
  createTemplate,
  submitRun,
} from '../../../test/support/factories';
import { submitOutOfRangeRun } from '../../../test/support/reminders';
import { setUpTestServer } from '../../../test/support/test-server';

const server = setUpTestServer();
let owner, location;

beforeAll(async () => {
  owner = await createOwner(server);
  location = await createLocation(owner);
});

const postTemplate = overrides => owner.post('/templates', buildTemplate([location.id], overrides));

describe('null in an optional field selects the default', () => {
  test('of a template, at any depth', async () => {
    const template = await createTemplate(owner, [location.id], {
      instructions: null,
      equipmentIds: null,
      items: [{ id: null, label: 'Door shut', type: 'check', required: null }],
      recurrence: { type: 'daily', interval: null, weekdays: null, startDate: null },
    });
    expect(template).toMatchObject({
      instructions: '',
      equipmentIds: [],
      items: [{ id: expect.any(String), required: true }],
      recurrence: { startDate: '2027-03-01' },
    });
  });

  test('of a document', async () => {
    const document = await createDocument(owner, location, {
      remindDaysBefore: null,
      fileUrl: null,
    });
    expect(document.remindDaysBefore).toBe(30);
  });

  test('of a run', async () => {
    const task = await createTask(owner, location);
    const run = await submitRun(owner, task, { sentAt: null, attachmentIds: null });
    expect(run).toMatchObject({ outcome: 'counted', clockAdjusted: false });
  });

  test('of an invite acceptance', async () => {
    const invite = await createInvite(owner, [location.id]);
    const { body } = await acceptInvite(server, invite.code, { email: null });
    expect(body.user.email).toBe(invite.contact);
  });
});

test('null in a required field gets 422', async () => {
  expect((await postTemplate({ title: null })).body.fields).toEqual({ title: 'Enter a title' });
});

test('null in a list gets 422', async () => {
  const { body } = await postTemplate({ locationIds: [location.id, null] });
  expect(Object.keys(body.fields)).toEqual(['locationIds.1']);
});

test('null clears a nullable field', async () => {
  const { id } = await createEquipment(owner, location, { installDate: '2020-05-01' });
  const { body } = await owner.patch(`/equipment/${id}`, { installDate: null });
  expect(body.installDate).toBeNull();
});

test('the 422 for a missing body names the content type', async () => {
  expect((await owner.post('/locations')).body.message).toContain('application/json');
});

describe('a million invalid entries get one field error', () => {
  const entries = Array(1_000_000).fill(9);

  test('in the weekdays of a template', async () => {
    const { body } = await postTemplate({ recurrence: { type: 'weekly', weekdays: entries } });
    expect(Object.keys(body.fields).length).toBe(1);
  });

  test('in the dashboard layout', async () => {
    const { body } = await owner.patch('/me', { dashboardLayout: entries });
    expect(Object.keys(body.fields).length).toBe(1);
  });
});

test('a note that was truncated inside an emoji loses only that emoji', async () => {
  const run = await submitOutOfRangeRun(owner, await createTask(owner, location), 'Iced 🧊\ud83e');
  expect(run.answers[0].correctiveNote).toBe('Iced 🧊');
});
