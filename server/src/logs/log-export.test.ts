import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@sidetowel/shared';
import { requireBody } from '../../../test/support/api-client';
import {
  createLocation,
  createOrganization,
  createTask,
  listAll,
  submitRun,
  updateTemplate,
} from '../../../test/support/factories';
import { parseCsv } from '../../../test/support/parse-csv';
import { submitReading } from '../../../test/support/reading-factories';
import { setUpTestServer, START_INSTANT } from '../../../test/support/test-server';
import { TaskRunEntity } from '../runs/entities/task-run.entity';
import { EXPORT_PAGE_SIZE } from './log-export.service';
import { LogsService } from './logs.service';

const server = setUpTestServer({ logDestination: { write() {} } });
let owner, staff, location, task;

beforeEach(async () => {
  ({ owner, staff, location } = await createOrganization(server));
  task = await createTask(owner, location);
});

const exportRows = async query => parseCsv(await requireBody(staff.get('/logs/export', query)));

test('the file is CSV that starts with a UTF-8 byte-order mark', async () => {
  const { headers, body } = await staff.get('/logs/export');
  expect(headers.get('content-type')).toBe('text/csv; charset=utf-8');
  expect(body.toString()).toMatch(/^\uFEFFLocation,Task,/);
});

test("a row holds the answer, with its times in the task's zone", async () => {
  server.clock.advance(2 * HOUR_MS);
  const answers = [{ itemId: task.items[0].id, value: 45, correctiveNote: 'Moved the food' }];
  const run = await submitRun(staff, task, { submittedAt: START_INSTANT, answers });
  expect(await exportRows()).toEqual([
    {
      Location: 'Downtown',
      Task: 'Walk-in cooler temp',
      Equipment: '',
      Due: '2027-03-01 10:00',
      Submitted: '2027-03-01 09:00',
      Received: '2027-03-01 11:00',
      'Time zone': 'America/New_York',
      Person: 'Sam Staff',
      Item: 'Walk-in cooler',
      Value: '45',
      Unit: '°F',
      Minimum: '',
      Maximum: '41',
      'Out of range': 'Yes',
      Note: 'Moved the food',
      Flags: 'Out of range, Synced late',
      'Correction reason': '',
      'Run ID': run.id,
    },
  ]);
});

test('each answer has its own row', async () => {
  const checklist = await createTask(owner, location, {
    items: ['check', 'temp', 'text', 'photo'].map(type => ({ label: type, type })),
  });
  const answers = [
    { value: true },
    { skipReason: 'Probe is broken' },
    { value: 'Pozole' },
    { attachmentId: randomUUID() },
  ].map((answer, index) => ({ ...answer, itemId: checklist.items[index].id }));
  await submitRun(staff, checklist, { answers });
  expect(await exportRows()).toMatchObject([
    { Item: 'check', Value: 'Yes' },
    { Item: 'temp', Value: "Couldn't do", Note: 'Probe is broken', 'Out of range': '' },
    { Item: 'text', Value: 'Pozole' },
    { Item: 'photo', Value: 'Photo not received yet' },
  ]);
});

test('a run without answers still has a row', async () => {
  const items = [{ label: 'Notes', type: 'text', required: false }];
  const run = await submitRun(staff, await createTask(owner, location, { items }), { answers: [] });
  expect(await exportRows()).toMatchObject([{ 'Run ID': run.id, Item: '' }]);
});

test("temperatures follow the user's unit", async () => {
  await submitReading(staff, task, -4);
  await requireBody(staff.patch('/me', { tempUnit: 'C' }));
  expect(await exportRows()).toMatchObject([{ Value: '-20', Unit: '°C', Maximum: '5' }]);
});

test('the limits are those in force when the run was submitted', async () => {
  await submitRun(staff, task);
  const template = { id: task.templateId, version: task.templateVersion };
  await updateTemplate(owner, template, { items: [{ ...task.items[0], maxTemp: 35 }] });
  expect(await exportRows()).toMatchObject([{ Maximum: '41', 'Out of range': 'No' }]);
});

test.each(['=SUM(A1:A9)', '+1 bag of ice', '-4 by noon', '@maria knows'])(
  'the note %j is marked as text',
  async note => {
    await submitReading(staff, task, 45, note);
    expect(await exportRows()).toMatchObject([{ Note: `'${note}` }]);
  },
);

test('a note with only a line feed is quoted', async () => {
  await submitReading(staff, task, 45, 'Iced\nRechecked');
  expect((await staff.get('/logs/export')).body.toString()).toContain(',"Iced\nRechecked",');
});

test('an export of several pages holds exactly the filtered list', async () => {
  await submitRun(staff, task);
  const { id } = await submitReading(staff, task, 45);
  const storedRun = await server.database.findOneBy(TaskRunEntity, { id });
  const copies = Array.from({ length: 2 * EXPORT_PAGE_SIZE }, () => ({
    ...storedRun,
    id: randomUUID(),
  }));
  await server.database.insert(TaskRunEntity, copies);

  const entries = await listAll(staff, '/logs', { flagged: true });
  const rows = await exportRows({ flagged: true });
  expect(rows).toHaveLength(copies.length + 1);
  expect(rows.map(row => row['Run ID'])).toEqual(entries.map(entry => entry.id));
});

test("another location's export gets 403 and no file", async () => {
  const { id } = await createLocation(owner, { name: 'Airport' });
  expect(await staff.get('/logs/export', { locationId: id })).toMatchObject({
    status: 403,
    body: { message: 'Not allowed' },
  });
});

test('a failure after the header row aborts the connection', async () => {
  jest
    .spyOn(server.app.get(LogsService), 'fetchLogPage')
    .mockRejectedValueOnce(new Error('Simulated database failure'));
  await expect(staff.get('/logs/export')).rejects.toMatchObject({ name: 'TypeError' });
});
