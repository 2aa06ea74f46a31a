import { ApiError, type ApiErrorDetails } from '@leeward/core';

import type { ApiMode } from './modes';

export const SLOW_LATENCY_MS = 3000;

const DEFAULT_REFUSAL: ApiErrorDetails = {
  code: 'server_error',
  message: 'The in-memory API is refusing requests.',
};

/** The switch that all in-memory APIs share. */
export interface ApiConnection {
  /** In `refusing` mode every request rejects with `refusal`. */
  setMode: (mode: ApiMode, refusal?: ApiErrorDetails) => void;
  /** Applies the mode, then resolves with the result of `handleRequest` or rejects with its exception. */
  sendRequest: <Reply>(handleRequest: () => Reply) => Promise<Reply>;
}

/** While `isOnline` returns false, requests fail as in `offline` mode. */
export function createApiConnection(isOnline: () => boolean = () => true): ApiConnection {
  let currentMode: ApiMode = 'normal';
  let currentRefusal = DEFAULT_REFUSAL;

  return {
    setMode: (mode, refusal = DEFAULT_REFUSAL) => {
      currentMode = mode;
      currentRefusal = refusal;
    },
    sendRequest: async (handleRequest) => {
      if (currentMode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_LATENCY_MS));
      if (currentMode === 'offline' || !isOnline()) {
        throw new ApiError({ code: 'offline', message: 'The in-memory API is offline.' });
      }
      if (currentMode === 'refusing') throw new ApiError(currentRefusal);
      return handleRequest();
    },
  };
}
