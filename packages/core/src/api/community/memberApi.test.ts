import { expect, test, vi } from 'vitest';

import { ApiError } from '../apiError';

import { addBearerToken } from './memberApi';

test.each([
  ['not_authenticated', 1],
  ['offline', 0],
  ['forbidden', 0],
] as const)('error code %s calls onTokenRejected %i times', async (code, expectedCallCount) => {
  const error = new ApiError({ code, message: 'Injected failure.' });
  const onTokenRejected = vi.fn();
  const sendRequest = addBearerToken(() => Promise.reject(error), 'token', onTokenRejected);

  await expect(sendRequest({ url: '/me' })).rejects.toBe(error);

  expect(onTokenRejected).toHaveBeenCalledTimes(expectedCallCount);
});
