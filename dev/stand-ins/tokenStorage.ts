import type { TokenStorage } from '@leeward/core';

export interface InMemoryTokenStorage extends TokenStorage {
  token: string | null;
  /** Makes `writeToken` and `deleteToken` reject. */
  setFailing: (isFailing: boolean) => void;
}

export function createInMemoryTokenStorage(): InMemoryTokenStorage {
  let shouldFail = false;

  const setToken = (token: string | null): Promise<void> => {
    if (shouldFail) return Promise.reject(new Error('Injected token storage failure.'));
    tokenStorage.token = token;
    return Promise.resolve();
  };

  const tokenStorage: InMemoryTokenStorage = {
    token: null,
    setFailing: (isFailing) => {
      shouldFail = isFailing;
    },
    readToken: () => Promise.resolve(tokenStorage.token),
    writeToken: setToken,
    deleteToken: () => setToken(null),
  };
  return tokenStorage;
}
