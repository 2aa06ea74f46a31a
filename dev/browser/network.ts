import type { NetworkService } from '@leeward/mobile/src/services/types';

export const browserNetwork: NetworkService = {
  isOnline: () => navigator.onLine,
  subscribe: (listener) => {
    const handleChange = (): void => listener(navigator.onLine);
    window.addEventListener('online', handleChange);
    window.addEventListener('offline', handleChange);
    return () => {
      window.removeEventListener('online', handleChange);
      window.removeEventListener('offline', handleChange);
    };
  },
};
