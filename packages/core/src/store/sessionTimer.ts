import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from './persistentStore';

export interface SessionTimerState {
  status: 'idle' | 'running' | 'paused' | 'done';
  /** Whole seconds, so that subscribers are notified once a second. */
  elapsedS: number;
}

export interface SessionTimerControls {
  /** Starts an idle timer or resumes a paused one. */
  start: () => void;
  pause: () => void;
  /** Ends the session at the current time. */
  stop: () => void;
  skipTo: (elapsedS: number) => void;
  getElapsedMs: () => number;
}

export type SessionTimer = ReadonlyStore<SessionTimerState> & SessionTimerControls;

/** Creates the clock of a timed exercise. It reads monotonic time on each tick, so late ticks never add up. */
export function createSessionTimer(durationS: number, getMonotonicTimeMs: () => number): SessionTimer {
  const { setState, ...store } = createStore<SessionTimerState>(() => ({ status: 'idle', elapsedS: 0 }));
  const durationMs = durationS * 1000;
  let checkpoint = { elapsedMs: 0, timeMs: 0 };
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function getElapsedMs(): number {
    const runningMs = store.getState().status === 'running' ? getMonotonicTimeMs() - checkpoint.timeMs : 0;
    return Math.min(durationMs, checkpoint.elapsedMs + runningMs);
  }

  function publishState(requestedStatus: SessionTimerState['status'], elapsedMs: number): void {
    const status = elapsedMs >= durationMs ? 'done' : requestedStatus;
    clearTimeout(timeout);
    if (status === 'running') {
      timeout = setTimeout(() => publishState(status, getElapsedMs()), Math.ceil(1000 - (elapsedMs % 1000)));
    } else {
      checkpoint.elapsedMs = elapsedMs;
    }
    setState({ status, elapsedS: Math.floor(elapsedMs / 1000) });
  }

  function changeStatus(status: SessionTimerState['status'], elapsedMs = getElapsedMs()): void {
    if (store.getState().status === 'done') return;
    checkpoint = { elapsedMs, timeMs: getMonotonicTimeMs() };
    publishState(status, elapsedMs);
  }

  return {
    ...store,
    getElapsedMs,
    start: () => changeStatus('running'),
    pause: () => changeStatus('paused'),
    stop: () => changeStatus('done'),
    skipTo: (elapsedS) => changeStatus(store.getState().status, Math.min(durationMs, elapsedS * 1000)),
  };
}
