import { randomUUID } from 'node:crypto';
import {
  buildRun,
  createOrganization,
  createTask,
  getTask,
  listAll,
  submitRun,
  updateTemplate,
} from '../../../test/support/factories';
import { setUpTestServer } from '../../../test/support/test-server';
import { TaskRunEntity } from './entities/task-run.entity';

const server = setUpTestServer();
let owner, manager, staff, location, task;

beforeEach(async () => {
  ({ owner, manager, staff, location } = await createOrganization(server));
  task = await createTask(owner, location);
});

const answerWith = fields => ({ answers: [{ itemId: task.items[0].id, ...fields }] });
const postRun = (account, overrides) =>
  account.post('/task-runs', buildRun(server, task, overrides));
const editTemplate = changes => updateTemplate(owner, { id: task.templateId, version: 1 }, changes);
const countStoredRuns = () => server.database.countBy(TaskRunEntity, { taskId: task.id });

describe('answers', () => {
  test('a run completes its task with who and when', async () => {
    await submitRun(staff, task);
    expect(await getTask(owner, task.id)).toMatchObject({
      status: 'done',
      completedByName: 'Sam Staff',
      completedAt: '2027-03-01T14:00:00.000Z',
      reading: 38,
    });
  });

  test('an out-of-range reading without a note gets 422 on its field', async () => {
    const { body } = await postRun(staff, answerWith({ value: 41.1 }));
    expect(body.fields).toEqual({ 'answers.0.correctiveNote': 'Add a corrective action' });
  });

  test('the server ignores the outOfRange value that a client sends', async () => {
    const run = await submitRun(
      staff,
      task,
      answerWith({ value: 45, outOfRange: false, correctiveNote: 'Moved food' }),
    );
    expect(run.answers[0].outOfRange).toBe(true);
  });

  test('a skipped item completes the task and is flagged', async () => {
    await submitRun(staff, task, answerWith({ skipReason: 'Cooler is broken' }));
    expect(await getTask(owner, task.id)).toMatchObject({ status: 'done', skipped: true });
  });

  test('an unanswered required item gets 422', async () => {
    expect((await postRun(staff, { answers: [] })).body.fields).toEqual({
      answers: 'Answer "Walk-in cooler"',
    });
  });

  test('a note over the limit gets a 422 that names the limit', async () => {
    const { body } = await postRun(
      staff,
      answerWith({ value: 45, correctiveNote: 'x'.repeat(5001) }),
    );
    expect(body.fields).toEqual({ 'answers.0.correctiveNote': 'Use 5,000 characters at most' });
  });
});

describe('idempotency', () => {
  test('the same run sent 20 times at once is stored once and acknowledged each time', async () => {
    const run = buildRun(server, task);
    const responses = await Promise.all(
      Array.from({ length: 20 }, () => staff.post('/task-runs', run)),
    );
    expect(responses.map(({ body }) => [body.id, body.outcome])).toEqual(
      Array(20).fill([run.id, 'counted']),
    );
    expect(await countStoredRuns()).toBe(1);
  });

  test('exactly one of several concurrent runs counts', async () => {
    const runs = await Promise.all(Array.from({ length: 10 }, () => submitRun(staff, task)));
    expect(runs.map(run => run.outcome).sort()).toEqual(['counted', ...Array(9).fill('duplicate')]);
  });

  test("a second cook's run changes nothing on the task", async () => {
    await submitRun(staff, task);
    const expected = await getTask(owner, task.id);
    await submitRun(manager, task, answerWith({ value: 45, correctiveNote: 'Moved food' }));
    expect(await getTask(owner, task.id)).toEqual(expected);
  });

  test("a second cook's out-of-range reading is still marked for an alert", async () => {
    await submitRun(manager, task);
    const { id } = await submitRun(staff, task, answerWith({ value: 45, correctiveNote: 'Moved' }));
    expect(await server.database.findOneBy(TaskRunEntity, { id })).toMatchObject({
      outcome: 'duplicate',
      alertPending: true,
    });
  });

  test("another author's run id gets 409", async () => {
    const { id } = await submitRun(staff, task);
    expect((await postRun(manager, { id })).status).toBe(409);
  });
});

describe('timing', () => {
  // The task opens March 1 at 05:00Z, is overdue at 17:00Z and is missed March 3 at 05:00Z.
  test.each([
    ['5 minutes before opening', '03-01T04:55:00', '03-01T14:00:00', { outcome: 'counted' }],
    ['earlier than that', '03-01T04:54:59', '03-01T14:00:00', { outcome: 'too_early' }],
    ['at the end of the grace period', '03-01T17:00:00', '03-01T17:00:00', { late: false }],
    [
      'after the grace period',
      '03-01T17:00:01',
      '03-01T17:00:01',
      { outcome: 'counted', late: true },
    ],
    ['at the miss', '03-03T05:00:00', '03-03T05:00:00', { outcome: 'after_miss' }],
    [
      'in time and received 72 h after the miss',
      '03-01T14:00:00',
      '03-06T05:00:00',
      { outcome: 'counted' },
    ],
    [
      'in time and received later than that',
      '03-01T14:00:00',
      '03-06T05:00:01',
      { outcome: 'after_miss' },
    ],
    ['an hour before it arrives', '03-01T14:00:00', '03-01T15:00:00', { syncedLate: false }],
    ['over an hour before it arrives', '03-01T14:00:00', '03-01T15:00:01', { syncedLate: true }],
  ])('a run submitted %s', async (_, submittedAt, receivedAt, expected) => {
    server.clock.set(`2027-${receivedAt}Z`);
    expect(await submitRun(staff, task, { submittedAt: `2027-${submittedAt}Z` })).toMatchObject(
      expected,
    );
  });

  test('a counting run makes a missed task done', async () => {
    server.clock.set('2027-03-04T12:00:00Z');
    await submitRun(staff, task, { submittedAt: '2027-03-01T14:00:00Z' });
    expect((await getTask(owner, task.id)).status).toBe('done');
  });

  test('a job recorded after the miss leaves the task missed', async () => {
    server.clock.set('2027-03-04T12:00:00Z');
    await submitRun(staff, task);
    expect((await getTask(owner, task.id)).status).toBe('missed');
  });

  test('a phone clock that is over 5 minutes out is corrected and flagged', async () => {
    const run = await submitRun(staff, task, {
      submittedAt: '2027-03-01T10:50:00Z',
      sentAt: '2027-03-01T11:00:00Z',
    });
    expect(run).toMatchObject({ submittedAt: '2027-03-01T13:50:00.000Z', clockAdjusted: true });
  });

  test('a submitted time is never later than the arrival', async () => {
    const run = await submitRun(staff, task, {
      submittedAt: '2027-03-01T14:04:00Z',
      sentAt: '2027-03-01T14:04:00Z',
    });
    expect(run).toMatchObject({ submittedAt: run.receivedAt, clockAdjusted: false });
  });

  test('the earliest opening that the task has had still applies after an edit', async () => {
    await editTemplate({ dueTime: '20:00', opensHoursBefore: 1 });
    expect((await submitRun(staff, task)).outcome).toBe('counted');
  });
});

describe('template versions', () => {
  test('a run is judged by the version that its author saw', async () => {
    await editTemplate({ items: [{ ...task.items[0], maxTemp: 35 }] });
    expect(await submitRun(staff, task)).toMatchObject({ templateVersion: 1, outOfRange: false });
  });

  test('a version that the task never had gets 422', async () => {
    server.clock.set('2027-03-01T16:00:00Z');
    await editTemplate({ title: 'Edited after the due time' });
    expect((await postRun(staff, { templateVersion: 2 })).status).toBe(422);
  });

  test('a queued run still completes a task that an archive has hidden', async () => {
    await editTemplate({ archived: true });
    await submitRun(staff, task);
    expect(await listAll(owner, '/tasks')).toMatchObject([{ id: task.id, status: 'done' }]);
  });
});

describe('corrections', () => {
  async function buildCorrection() {
    const original = await submitRun(staff, task);
    return {
      correctsRunId: original.id,
      reason: 'Misread the probe',
      ...answerWith({ value: 36 }),
    };
  }

  test('the task stays done by its first author and shows the corrected reading', async () => {
    await submitRun(manager, task, await buildCorrection());
    expect(await getTask(owner, task.id)).toMatchObject({
      status: 'done',
      completedByName: 'Sam Staff',
      reading: 36,
    });
  });

  test('both runs stay on record', async () => {
    const correction = await submitRun(manager, task, await buildCorrection());
    expect((await staff.get(`/task-runs/${correction.correctsRunId}`)).body).toMatchObject({
      corrected: true,
      answers: [{ value: 38 }],
      otherRuns: [{ id: correction.id, outcome: 'correction', reason: 'Misread the probe' }],
    });
  });

  test('staff cannot correct a run', async () => {
    expect((await postRun(staff, await buildCorrection())).status).toBe(403);
  });

  test.each([
    ['reason', ' '],
    ['correctsRunId', randomUUID()],
  ])('an invalid %s gets 422', async (field, value) => {
    const { body } = await postRun(manager, { ...(await buildCorrection()), [field]: value });
    expect(Object.keys(body.fields)).toEqual([field]);
  });
});
