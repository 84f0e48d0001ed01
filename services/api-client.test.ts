import { FakeApi } from '../dev/fake-api/fake-api';
import { createValidationFault, FAULTS } from '../dev/fake-api/faults';
import { FAKE_USERS } from '../dev/fake-api/seed-tables';
import { createMemoryDevice } from '../test/support/memory-device';
import { importPhoto } from '../test/support/sync-fixtures';
import { ApiClient } from './api-client';
import { UNREACHABLE_ERROR } from './api-error';

let api, device, adapter, client, onSessionRejected;

beforeEach(() => {
  jest.useFakeTimers();
  api = new FakeApi();
  device = createMemoryDevice();
  adapter = jest.fn(api.adapter);
  client = new ApiClient('http://api.test', device, adapter);
  client.token = FAKE_USERS.staff.id;
  onSessionRejected = jest.fn();
  client.sessionRejections.subscribe(onSessionRejected);
});

/** Resolves to the profile or to the error. */
const requestProfile = options =>
  client.sendRequest({ url: '/me', ...options }).catch(error => error);

test.each([
  [14_999, FAKE_USERS.staff],
  [15_000, UNREACHABLE_ERROR],
])('the 15 s timeout applies to a reply that takes %d ms', async (delayMs, expected) => {
  api.setFault({ type: 'delay', delayMs });
  const result = requestProfile();
  await jest.advanceTimersByTimeAsync(delayMs);
  expect(await result).toEqual(expected);
});

describe('an upload that takes 28 s', () => {
  let result;

  beforeEach(async () => {
    api.setFault({ type: 'delay', delayMs: 28_000 });
    result = client.uploadFile(await importPhoto(device)).catch(error => error);
    await jest.advanceTimersByTimeAsync(14_000);
  });

  test('succeeds while it makes progress', async () => {
    adapter.mock.lastCall[0].onUploadProgress({ progress: 0.5 });
    await jest.advanceTimersByTimeAsync(14_000);
    expect(await result).toMatchObject({ name: 'photo.jpg' });
  });

  test('times out after 15 s without progress', async () => {
    await jest.advanceTimersByTimeAsync(1000);
    expect(await result).toEqual(UNREACHABLE_ERROR);
  });
});

test('a 422 carries its field errors', async () => {
  api.setFault(createValidationFault({ name: 'Enter a name' }));
  expect(await requestProfile()).toMatchObject({ status: 422, fields: { name: 'Enter a name' } });
});

test('a 401 rejects the session', async () => {
  api.setFault(FAULTS.unauthorized);
  await requestProfile();
  expect(onSessionRejected).toHaveBeenCalledTimes(1);
});

test("a 401 for the previous user's token does not reject the session", async () => {
  await requestProfile({ token: 'previous' });
  expect(onSessionRejected).not.toHaveBeenCalled();
});

test("a Wi-Fi login page's 401 does not reject the session", async () => {
  api.setFault({ ...FAULTS.loginPage, status: 401 });
  await requestProfile();
  expect(onSessionRejected).not.toHaveBeenCalled();
});
