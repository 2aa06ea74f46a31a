import { createSessionTimer, type SessionTimerControls, type SessionTimerState } from '@leeward/core';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useKeepAwake } from './useKeepAwake';
import { useOnInterruption } from './useOnInterruption';

/**
 * Runs the clock of a timed exercise. It starts on mount, keeps the screen awake and pauses on an
 * interruption. `durationS` is read once, and the controls keep their identity.
 */
export function useSessionTimer(durationS: number): [SessionTimerState, SessionTimerControls] {
  const [timer] = useState(() => createSessionTimer(durationS, () => performance.now()));
  const state = useStore(timer);

  useKeepAwake(state.status === 'running');
  useOnInterruption(timer.pause);
  useEffect(() => {
    timer.start();
    return timer.pause;
  }, [timer]);

  return [state, timer];
}
