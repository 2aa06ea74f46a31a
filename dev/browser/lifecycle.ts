import type { AppActivity, LifecycleService } from '@leeward/mobile/src/services/types';

function getActivity(): AppActivity {
  return document.visibilityState === 'visible' ? 'active' : 'background';
}

export const browserLifecycle: LifecycleService = {
  getActivity,
  subscribe: (listener) => {
    const handleChange = (): void => listener(getActivity());
    document.addEventListener('visibilitychange', handleChange);
    return () => document.removeEventListener('visibilitychange', handleChange);
  },
};
