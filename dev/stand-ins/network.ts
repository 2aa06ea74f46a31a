import type { NetworkService } from '@leeward/mobile/src/services/types';

import { createObservable } from './observable';

export interface InMemoryNetwork extends NetworkService {
  setOnline: (isOnline: boolean) => void;
}

export function createInMemoryNetwork(): InMemoryNetwork {
  const { getValue, setValue, subscribe } = createObservable(true);
  return { isOnline: getValue, setOnline: setValue, subscribe };
}
