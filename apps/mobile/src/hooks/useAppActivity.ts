import { useSyncExternalStore } from 'react';

import { useServices } from '../providers/contexts';
import type { AppActivity } from '../services/types';

export function useAppActivity(): AppActivity {
  const { lifecycle } = useServices();
  return useSyncExternalStore(lifecycle.subscribe, lifecycle.getActivity);
}
