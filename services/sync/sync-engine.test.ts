import { DAY_MS, HOUR_MS } from '@sidetowel/shared';
import { FakeApi } from '../../dev/fake-api/fake-api';
import { createErrorFault, createValidationFault, FAULTS } from '../../dev/fake-api/faults';
import { FAKE_USERS } from '../../dev/fake-api/seed-tables';
import { createMemoryDevice } from '../../test/support/memory-device';
import { buildDraft, importPhoto } from '../../test/support/sync-fixtures';
import { ApiClient } from '../api-client';
import { toRunSubmission } from '../drafts/run-draft';
import { systemClock } from './sync-clock';
import { SyncEngine } from './sync-engine';

const { staff, manager } = FAKE_USERS;

let api, device, client, engine, queue;

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
const countRunRequests = () => api.listRequests('POST', '/task-runs').length;
const listSyncStates = () => queue.map(run => run.syncState);

async function startEngine({ id } = staff) {
  engine?.stop();
  const onChange = runs => (queue = runs);
  engine = new SyncEngine({
    authorId: id,
    token: id,
    client,
    device,
    clock: systemClock,
    onChange,
  });
  await engine.start();
  await advanceTime();
}

async function enqueueRun(draft = buildDraft()) {
  await engine.enqueueRun(toRunSubmission(draft, new Date().toISOString()));
  await advanceTime();
  return draft.runId;
}

const enqueuePhotoRun = async () => enqueueRun(buildDraft(await importPhoto(device)));

/** Sends a run into `fault` until the engine gives up, and then removes the fault. */
async function enqueueFailingRun(fault, draft) {
  api.setFault(fault);
  const runId = await enqueueRun(draft);
  await advanceTime(HOUR_MS);
  api.clearFaults();
  return runId;
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-03-01T14:00:00Z') });
  api = new FakeApi();
  device = createMemoryDevice();
  client = new ApiClient('http://api.test', device, api.adapter);
  await startEngine();
});

describe('submitting', () => {
  test('a run is stored and pending before the server answers', async () => {
    api.setFault(FAULTS.timeout);
    const runId = await enqueueRun();
    expect(listSyncStates()).toEqual(['local']);
    expect([...device.storedValues.keys()]).toEqual([`queue/${staff.id}/${runId}`]);
  });

  test('enqueueRun resolves before the run is published or sent', async () => {
    await engine.enqueueRun(toRunSubmission(buildDraft(), new Date().toISOString()));
    expect(queue).toEqual([]);
    expect(api.requests).toEqual([]);
  });

  test('a run that the device cannot store is rejected and never sent', async () => {
    device.isStorageFull = true;
    await expect(enqueueRun()).rejects.toThrow('The storage is full');
    await advanceTime(HOUR_MS);
    expect(api.requests).toEqual([]);
  });

  test("a run carries the phone's clock at the moment of sending", async () => {
    device.setOnline(false);
    await enqueueRun();
    await advanceTime(HOUR_MS);
    device.setOnline(true);
    await advanceTime();
    expect(api.requests[0].body).toMatchObject({
      submittedAt: '2027-03-01T14:00:00.000Z',
      sentAt: '2027-03-01T15:00:00.000Z',
    });
  });
});

describe('retries', () => {
  test.each([
    ['a timeout', FAULTS.timeout],
    ['a network error', FAULTS.networkError],
    ['a 429', FAULTS.throttled],
    ['a 500', FAULTS.serverError],
    ["a Wi-Fi login page's 200", FAULTS.loginPage],
    ["a Wi-Fi login page's 401", { ...FAULTS.loginPage, status: 401 }],
    ["a JSON reply without the run's id", { type: 'reply', status: 200, data: { id: 'other' } }],
  ])('%s is retried five times, and then the run is failed', async (_, fault) => {
    await enqueueFailingRun(fault);
    expect(countRunRequests()).toBe(6);
    expect(listSyncStates()).toEqual(['failed']);
  });

  test('each delay is twice the one before', async () => {
    api.setFault(FAULTS.serverError);
    const startMs = Date.now();
    await enqueueRun();
    await advanceTime(HOUR_MS);
    const elapsedSeconds = api.requests.map(
      ({ body }) => (Date.parse(body.sentAt) - startMs) / 1000,
    );
    expect(elapsedSeconds).toEqual([0, 1, 3, 7, 15, 31]);
  });

  test("a reply without the run's id does not count as another request's success", async () => {
    await enqueueFailingRun(FAULTS.serverError);
    api.setFault({ type: 'reply', status: 200, data: {} });
    await enqueueRun();
    expect(countRunRequests()).toBe(7);
  });

  test('time offline uses no retries', async () => {
    api.setFault(FAULTS.networkError);
    await enqueueRun();
    device.setOnline(false);
    await advanceTime(DAY_MS);
    expect(countRunRequests()).toBe(1);
    expect(listSyncStates()).toEqual(['local']);
  });

  test.each([
    ['a backoff', FAULTS.networkError],
    ['a request that hangs', FAULTS.timeout],
  ])('a reconnect does not wait for %s', async (_, fault) => {
    api.setFault(fault);
    await enqueueRun();
    api.clearFaults();
    device.setOnline(false);
    device.setOnline(true);
    await advanceTime(0);
    expect(listSyncStates()).toEqual(['synced']);
  });

  test.each([
    ['Retry', runId => engine.retryRun(runId)],
    ['a reconnect', () => [false, true].forEach(device.setOnline)],
    ['a return to the foreground', () => engine.resumeSending()],
    ["another request's success", () => client.sendRequest({ url: '/me', token: staff.id })],
    ['a restart', () => startEngine()],
  ])('a failed run is sent again on %s', async (_, trigger) => {
    await trigger(await enqueueFailingRun(FAULTS.serverError));
    await advanceTime();
    expect(listSyncStates()).toEqual(['synced']);
  });
});

describe('refusals', () => {
  test.each([
    [403, 'Not allowed'],
    [404, 'Not found'],
    [422, 'Add a corrective action'],
  ])('a %d stops the retries and keeps the run with its reason', async (status, message) => {
    await enqueueFailingRun(createErrorFault(status, message));
    expect(countRunRequests()).toBe(1);
    expect(queue).toMatchObject([{ syncState: 'refused', errorMessage: message }]);
  });

  test('a refused run stays refused after a restart', async () => {
    await enqueueFailingRun(FAULTS.forbidden);
    await startEngine();
    expect(listSyncStates()).toEqual(['refused']);
  });

  test.each([
    ['refused', FAULTS.forbidden, 'refused'],
    ['hanging', FAULTS.timeout, 'local'],
  ])('a %s run does not hold back the next', async (_, fault, expectedState) => {
    api.setFault(fault);
    await enqueueRun();
    api.clearFaults();
    await enqueueRun();
    expect(listSyncStates()).toEqual([expectedState, 'synced']);
  });

  test('fixing a run deletes the photo that it no longer uses', async () => {
    const fault = createValidationFault({ attachmentIds: 'Attach it again' });
    const runId = await enqueueFailingRun(fault, buildDraft(await importPhoto(device)));
    await enqueueRun({ ...buildDraft(), runId });
    expect(listSyncStates()).toEqual(['synced']);
    expect(device.storedFiles.size).toBe(0);
  });

  test('discarding a run deletes its record and its photo', async () => {
    const draft = buildDraft(await importPhoto(device));
    await engine.discardRun(await enqueueFailingRun(FAULTS.forbidden, draft));
    expect([queue.length, device.storedValues.size, device.storedFiles.size]).toEqual([0, 0, 0]);
  });

  test('a late reply does not bring back a discarded run', async () => {
    api.setFault({ type: 'delay', delayMs: 1000 });
    await engine.discardRun(await enqueueRun());
    await advanceTime(1000);
    expect(device.storedValues.size).toBe(0);
  });
});

describe('photos', () => {
  test('a photo follows its run', async () => {
    await enqueuePhotoRun();
    expect(api.requests.map(request => request.path)).toEqual(['/task-runs', '/attachments']);
  });

  test('stuck photos do not hold back a reading', async () => {
    api.setFault(FAULTS.timeout, '/attachments');
    for (let count = 0; count < 4; count += 1) await enqueuePhotoRun();
    await enqueueRun();
    expect(api.tables['task-runs']).toHaveLength(5);
  });

  test('after a restart, only the photo of an acknowledged run is sent', async () => {
    api.setFault(FAULTS.networkError, '/attachments');
    await enqueuePhotoRun();
    api.clearFaults();
    await startEngine();
    expect(countRunRequests()).toBe(1);
    expect(listSyncStates()).toEqual(['synced']);
  });

  test('a photo that is gone from the device is reported instead of retried', async () => {
    const draft = buildDraft(await importPhoto(device));
    device.storedFiles.clear();
    await enqueueRun(draft);
    expect(queue).toMatchObject([
      { syncState: 'refused', errorMessage: 'The file is no longer on this phone' },
    ]);
  });
});

describe('sessions', () => {
  test("a 401 keeps the run for its author's next session", async () => {
    await enqueueFailingRun(FAULTS.unauthorized);
    expect(countRunRequests()).toBe(1);
    await startEngine();
    expect(listSyncStates()).toEqual(['synced']);
  });

  test("the next user neither sees nor sends the previous user's run", async () => {
    await enqueueFailingRun(FAULTS.unauthorized);
    await startEngine(manager);
    expect([queue, api.tables['task-runs']]).toEqual([[], []]);
  });
});

describe('stored records', () => {
  test.each([
    ['corrupt', '{"run":'],
    ['in a newer format', '{"formatVersion":2}'],
  ])('a record that is %s is kept and hides no other', async (_, value) => {
    const key = `queue/${staff.id}/unreadable`;
    device.storedValues.set(key, value);
    await enqueueRun();
    await startEngine();
    expect(listSyncStates()).toEqual(['synced']);
    expect(device.storedValues.get(key)).toBe(value);
  });

  test('a synced run and its photo are deleted after two days', async () => {
    await enqueuePhotoRun();
    await advanceTime(2 * DAY_MS + 1);
    await startEngine();
    expect([device.storedValues.size, device.storedFiles.size]).toEqual([0, 0]);
  });

  test('a run with an unsent photo never expires', async () => {
    api.setFault(FAULTS.serverError, '/attachments');
    await enqueuePhotoRun();
    await advanceTime(90 * DAY_MS);
    await startEngine();
    expect(listSyncStates()).toEqual(['local']);
  });
});
