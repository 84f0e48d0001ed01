import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { tokenStorage } from './token-storage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

beforeEach(() => {
  const entries = new Map();
  getGenericPassword.mockImplementation(async ({ service }) => entries.get(service) ?? false);
  resetGenericPassword.mockImplementation(async ({ service }) => entries.delete(service));
  setGenericPassword.mockImplementation(async (username, password, { service }) => {
    entries.set(service, { username, password });
    return { service };
  });
});

test('a written token is read back', async () => {
  await tokenStorage.writeToken('secret');
  expect(await tokenStorage.readToken()).toBe('secret');
});

test('a deleted token reads as null', async () => {
  await tokenStorage.writeToken('secret');
  await tokenStorage.deleteToken();
  expect(await tokenStorage.readToken()).toBeNull();
});

test('the token is stored so that a locked phone can read it without a prompt', async () => {
  await tokenStorage.writeToken('secret');
  const [, , options] = setGenericPassword.mock.lastCall;
  expect(options).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('writeToken rejects when the keychain resolves to false', async () => {
  setGenericPassword.mockResolvedValue(false);
  await expect(tokenStorage.writeToken('secret')).rejects.toThrow('did not store');
});
