import { FakeApi } from '../dev/fake-api/fake-api';
import { FAULTS } from '../dev/fake-api/faults';
import { buildTask, FAKE_USERS } from '../dev/fake-api/seed-tables';
import { createAppServices } from '../services/app-services';
import { getStoredFileName } from '../services/local-file';
import { createMemoryDevice, PICKED_PHOTO } from '../test/support/memory-device';
import { buildDraft } from '../test/support/sync-fixtures';
import { api } from './api';
import { createStore } from './create-store';
import { profileApi } from './endpoints/profile';
import { tasksApi } from './endpoints/tasks';
import { eraseAccountFromDevice, restoreSession, signOut, startSession } from './session-thunks';

const { getTask } = tasksApi.endpoints;

let fakeApi, device, services, store, task;

async function launchApp() {
  services = createAppServices({ apiUrl: 'http://api.test', device, httpAdapter: fakeApi.adapter });
  store = createStore(services);
  await store.dispatch(restoreSession());
}

const signIn = user => store.dispatch(startSession({ token: user.id, user }));
const fetchTask = ({ id }) => store.dispatch(getTask.initiate(id, { subscribe: false }));
const findCachedTask = ({ id }) => getTask.select(id)(store.getState()).data;

beforeEach(async () => {
  jest.useFakeTimers();
  fakeApi = new FakeApi();
  device = createMemoryDevice();
  [task] = fakeApi.tables.tasks;
  await launchApp();
  await signIn(FAKE_USERS.staff);
});

describe('after a restart', () => {
  test('the session is restored without a request', async () => {
    await launchApp();
    expect(store.getState().session.user).toEqual(FAKE_USERS.staff);
    expect(fakeApi.requests).toEqual([]);
  });

  test('a cached result is restored', async () => {
    await fetchTask(task);
    await launchApp();
    expect(findCachedTask(task)).toEqual(task);
  });

  test('a cached result in another format is dropped', async () => {
    await fetchTask(task);
    for (const [key, value] of device.storedValues)
      device.storedValues.set(key, value.replace(/"formatVersion":\d+/, '"formatVersion":0'));
    await launchApp();
    expect(findCachedTask(task)).toBeUndefined();
  });

  test('only the 25 newest results of an endpoint are kept', async () => {
    const tasks = Array.from({ length: 26 }, () => buildTask());
    fakeApi.tables.tasks = tasks;
    for (const nextTask of tasks) {
      await fetchTask(nextTask);
      jest.advanceTimersByTime(1);
    }
    await launchApp();
    expect(tasks.filter(findCachedTask)).toEqual(tasks.slice(1));
  });
});

test('an invalidated result that no screen shows stays readable', async () => {
  await fetchTask(task);
  store.dispatch(api.util.invalidateTags(['Task']));
  expect(findCachedTask(task)).toEqual(task);
});

test('an unchanged profile keeps the identity of the user object', async () => {
  const { user } = store.getState().session;
  await store.dispatch(profileApi.endpoints.getProfile.initiate()).unwrap();
  expect(store.getState().session.user).toBe(user);
});

describe('signing out', () => {
  test('works offline, and leaves only the queue and the drafts on the device', async () => {
    await fetchTask(task);
    fakeApi.setFault(FAULTS.networkError);
    await services.session.drafts.saveDraft(buildDraft());
    await services.session.submitDraft(buildDraft(), new Date().toISOString());
    await store.dispatch(signOut());
    expect([...device.storedValues.keys()].map(key => key.split('/')[0])).toEqual([
      'draft',
      'queue',
    ]);
    expect(device.token).toBeNull();
  });

  test('keeps a late response from reaching the next user', async () => {
    fakeApi.setFault({ type: 'delay', delayMs: 1000 });
    void fetchTask(task);
    await jest.advanceTimersByTimeAsync(500);
    await store.dispatch(signOut());
    await signIn(FAKE_USERS.manager);
    await jest.advanceTimersByTimeAsync(500);
    expect(findCachedTask(task)).toBeUndefined();
  });
});

describe('erasing an account from the device', () => {
  async function storeDraftAndQueuedRun() {
    const [draft, submittedDraft] = [buildDraft(), buildDraft()].map(baseDraft => {
      const photo = { ...PICKED_PHOTO, id: device.createUuid(), kind: 'photo' };
      device.storedFiles.set(getStoredFileName(photo), 'photo');
      return { ...baseDraft, extraFiles: [photo] };
    });
    fakeApi.setFault(FAULTS.networkError);
    await services.session.drafts.saveDraft(draft);
    await services.session.submitDraft(submittedDraft, new Date().toISOString());
  }

  test('deletes its session, queue, drafts and photos', async () => {
    await storeDraftAndQueuedRun();
    await store.dispatch(eraseAccountFromDevice());
    expect([...device.storedValues.keys(), ...device.storedFiles.keys()]).toEqual([]);
    expect(device.token).toBeNull();
  });

  test("keeps another user's queue and photos", async () => {
    await storeDraftAndQueuedRun();
    await signIn(FAKE_USERS.manager);
    await store.dispatch(eraseAccountFromDevice());
    await signIn(FAKE_USERS.staff);
    expect(store.getState().sync.runs).toHaveLength(1);
    expect(device.storedFiles.size).toBe(2);
  });
});
