import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import { ignoreRejection } from './ignoreRejection';
import type { NetworkService } from './types';

export function createNetworkService(): NetworkService {
  const listeners = new Set<(isOnline: boolean) => void>();
  let latestState: NetworkState | null = null;

  // isInternetReachable is not used: Android reports false on networks that block its connectivity check.
  const isOnline = (): boolean => latestState?.isConnected ?? true;

  function applyState(state: NetworkState): void {
    const wasOnline = isOnline();
    latestState = state;
    if (isOnline() !== wasOnline) listeners.forEach((listener) => listener(isOnline()));
  }

  async function startMonitoring(): Promise<void> {
    addNetworkStateListener(applyState);
    // Android emits no event when the app starts offline.
    const initialState = await getNetworkStateAsync();
    if (latestState === null) applyState(initialState);
  }

  ignoreRejection(startMonitoring());

  return {
    isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
