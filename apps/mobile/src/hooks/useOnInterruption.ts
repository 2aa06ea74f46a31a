import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../providers/contexts';

/** Calls `onInterruption` when the app goes to the background or another screen covers this one. */
export function useOnInterruption(onInterruption: () => void): void {
  const { lifecycle } = useServices();
  const navigation = useNavigation();
  const handleInterruption = useEffectEvent(onInterruption);

  useEffect(() => navigation.addListener('blur', () => handleInterruption()), [navigation]);

  useEffect(
    () =>
      lifecycle.subscribe((activity) => {
        if (activity === 'background') handleInterruption();
      }),
    [lifecycle],
  );
}
