import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { TokenStorage } from '../services/device';

const KEYCHAIN_ENTRY = { service: 'com.sidetowel.session' };

export const tokenStorage: TokenStorage = {
  async readToken() {
    const credentials = await getGenericPassword(KEYCHAIN_ENTRY);
    return credentials ? credentials.password : null;
  },

  async writeToken(token) {
    const result = await setGenericPassword('session', token, {
      ...KEYCHAIN_ENTRY,
      // iOS can launch the app while the phone is locked. The token stays out of backups.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`The keychain did not store ${KEYCHAIN_ENTRY.service}`);
  },

  async deleteToken() {
    await resetGenericPassword(KEYCHAIN_ENTRY);
  },
};
