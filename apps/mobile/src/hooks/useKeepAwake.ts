import { useEffect } from 'react';

import { useServices } from '../providers/contexts';

export function useKeepAwake(isEnabled: boolean): void {
  const { screen } = useServices();
  useEffect(() => (isEnabled ? screen.keepAwake() : undefined), [screen, isEnabled]);
}
