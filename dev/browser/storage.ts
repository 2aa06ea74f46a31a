import type { KeyValueStorage, TokenStorage } from '@leeward/core';

declare global {
  /** Set by the benchmarks before the bundle loads, because ten years of data exceed localStorage's quota. */
  var injectedStorage: KeyValueStorage | undefined;
}

/** The token shares localStorage with the app's keys, but a phone keeps it in a separate store. */
export const TOKEN_KEY = 'secure-store.token';

/** Converts a synchronous exception, such as an exceeded quota, into a rejection. */
function runAsync<Result>(operation: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(operation()));
}

export const browserStorage: KeyValueStorage = globalThis.injectedStorage ?? {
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
