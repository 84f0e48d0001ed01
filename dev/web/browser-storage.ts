import type { KeyValueStorage, TokenStorage } from '../../services/device';

const TOKEN_KEY = 'token';

export const browserStorage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
  getAllKeys: async () => Object.keys(localStorage),
};

export const browserTokenStorage: TokenStorage = {
  readToken: () => browserStorage.getItem(TOKEN_KEY),
  writeToken: token => browserStorage.setItem(TOKEN_KEY, token),
  deleteToken: () => browserStorage.removeItem(TOKEN_KEY),
};
