import type { KeyValueStorage, TokenStorage } from '@leeward/core';

/** The token shares localStorage with the app's keys, but a phone keeps it in a separate store. */
export const TOKEN_KEY = 'secure-store.token';

/** Converts a synchronous exception, such as an exceeded quota, into a rejection. */
function runAsync<Result>(operation: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(operation()));
}

export const browserStorage: KeyValueStorage = {
  getItem: (key) => runAsync(() => localStorage.getItem(key)),
  setItem: (key, value) => runAsync(() => localStorage.setItem(key, value)),
  removeItem: (key) => runAsync(() => localStorage.removeItem(key)),
  getAllKeys: () => runAsync(() => Object.keys(localStorage).filter((key) => key !== TOKEN_KEY)),
};

export const browserTokenStorage: TokenStorage = {
  readToken: () => browserStorage.getItem(TOKEN_KEY),
  writeToken: (token) => browserStorage.setItem(TOKEN_KEY, token),
  deleteToken: () => browserStorage.removeItem(TOKEN_KEY),
};
