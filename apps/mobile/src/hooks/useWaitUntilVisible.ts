import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useAppLock } from '../providers/lockContext';

/**
 * Returns a function that resolves once this screen is focused and unlocked. Await it before opening the
 * share sheet or the mail composer, which must cover neither the lock screen nor the help flow. Only the
 * latest call resolves, and none does after the screen has been closed.
 */
export function useWaitUntilVisible(): () => Promise<void> {
  const isFocused = useIsFocused();
  const isVisible = useAppLock().status === 'unlocked' && isFocused;
  const [request, setRequest] = useState<{ resolve: () => void }>();

  useEffect(() => {
    if (isVisible) request?.resolve();
  }, [isVisible, request]);

  return () => new Promise((resolve) => setRequest({ resolve }));
}
