export interface Watchdog {
  /** Replaces the pending timeout, if any. */
  restart: (timeoutMs: number) => void;
  cancel: () => void;
}

/** Calls `onTimeout` when an expected native event does not arrive. */
export function createWatchdog(onTimeout: () => void): Watchdog {
  let timer: ReturnType<typeof setTimeout> | undefined;

  return {
    restart(timeoutMs) {
      clearTimeout(timer);
      timer = setTimeout(onTimeout, timeoutMs);
    },
    cancel: () => clearTimeout(timer),
  };
}
