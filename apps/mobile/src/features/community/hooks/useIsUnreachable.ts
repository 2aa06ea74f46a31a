import { useIsOnline } from '../../../hooks/useIsOnline';

import { hasErrorCode } from './useDescribeError';

/** True when the phone is offline, or when `error` shows that no reply came from the server itself. */
export function useIsUnreachable(error: Error | null): boolean {
  return !useIsOnline() || hasErrorCode(error, 'offline', 'invalid_reply');
}
