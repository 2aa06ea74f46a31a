import { createStore } from 'zustand/vanilla';

import type { Settings } from '../../domain/settings';
import type { DocumentState } from '../documentStore';
import type { ReadonlyStore } from '../persistentStore';

export type LockStatus = 'loading' | 'locked' | 'unlocked';

interface LockState {
  /** True from a successful prompt until the app next goes to the background. */
  isAuthenticated: boolean;
}

export interface LockStore extends ReadonlyStore<LockState> {
  recordAuthentication: () => void;
  recordBackground: () => void;
  recordForeground: () => void;
}

/** How long a prompt result that arrives in the background stays valid. */
export const FOREGROUND_TIMEOUT_MS = 3000;

/** Settings that cannot be read may have the lock turned on, so they count as locked. */
export function isLockRequired({ status, value }: DocumentState<Settings>): boolean {
  return status === 'unreadable' || status === 'invalid' || value.appLock;
}

export function getLockStatus(settings: DocumentState<Settings>, { isAuthenticated }: LockState): LockStatus {
  if (settings.status === 'loading') return 'loading';
  return isLockRequired(settings) && !isAuthenticated ? 'locked' : 'unlocked';
}

/**
 * Android's passcode prompt sends the app to the background, and its result can arrive before or
 * after the return. A result that no return follows in time means that the user has left the app.
 */
export function createLockStore(getCurrentTime: () => Date): LockStore {
  const { setState, ...store } = createStore<LockState>(() => ({ isAuthenticated: false }));
  let isInBackground = false;
  let backgroundResultTimeMs: number | null = null;

  function recordAuthentication(): void {
    if (isInBackground) backgroundResultTimeMs = getCurrentTime().getTime();
    else setState({ isAuthenticated: true });
  }

  function recordBackground(): void {
    isInBackground = true;
    setState({ isAuthenticated: false });
  }

  function recordForeground(): void {
    isInBackground = false;
    if (backgroundResultTimeMs === null) return;
    // The wall clock is used because monotonic time stops while the phone sleeps.
    const resultAgeMs = Math.abs(getCurrentTime().getTime() - backgroundResultTimeMs);
    backgroundResultTimeMs = null;
    setState({ isAuthenticated: resultAgeMs <= FOREGROUND_TIMEOUT_MS });
  }

  return { ...store, recordAuthentication, recordBackground, recordForeground };
}
