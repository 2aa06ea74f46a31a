import type { ScreenService } from '@leeward/mobile/src/services/types';

export interface InMemoryScreen extends ScreenService {
  isKeptAwake: () => boolean;
  isPrivacyEnabled: () => boolean;
}

export function createInMemoryScreen(): InMemoryScreen {
  const wakeLocks = new Set<symbol>();
  let isPrivacyEnabled = false;

  return {
    isKeptAwake: () => wakeLocks.size > 0,
    isPrivacyEnabled: () => isPrivacyEnabled,
    keepAwake: () => {
      const wakeLock = Symbol();
      wakeLocks.add(wakeLock);
      return () => {
        wakeLocks.delete(wakeLock);
      };
    },
    setPrivacyEnabled: (isEnabled) => {
      isPrivacyEnabled = isEnabled;
    },
  };
}
