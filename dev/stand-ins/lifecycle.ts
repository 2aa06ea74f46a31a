import type { AppActivity, LifecycleService } from '@leeward/mobile/src/services/types';

import { createObservable } from './observable';

export interface InMemoryLifecycle extends LifecycleService {
  setActivity: (activity: AppActivity) => void;
}

export function createInMemoryLifecycle(): InMemoryLifecycle {
  const { getValue, setValue, subscribe } = createObservable<AppActivity>('active');
  return { getActivity: getValue, setActivity: setValue, subscribe };
}
