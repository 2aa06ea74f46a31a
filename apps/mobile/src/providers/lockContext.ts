import type { LockStatus } from '@leeward/core';

import type { AuthenticationOutcome } from '../services/types';

import { createRequiredContext } from './createRequiredContext';

export interface AppLock {
  status: LockStatus;
  /** Opens the system prompt. `success` and `unavailable` unlock the app until it next goes to the background. */
  authenticate: (purpose: 'unlock' | 'enable' | 'disable') => Promise<AuthenticationOutcome>;
}

export const [LockContext, useAppLock] = createRequiredContext<AppLock>('LockContext');
