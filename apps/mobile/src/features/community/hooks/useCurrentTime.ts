import { useEffect, useState } from 'react';

/** Returns the time in milliseconds since the Unix epoch, renewed every `intervalMs`. */
export function useCurrentTime(intervalMs = 60_000): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const interval = setInterval(() => setNowMs(Date.now()), intervalMs);
    return () => clearInterval(interval);
  }, [intervalMs]);
  return nowMs;
}
