import { AppState, type AppStateStatus } from 'react-native';

import type { AppActivity, LifecycleService } from './types';

/** iOS can report `unknown` during launch, which counts as active. */
function convertToActivity(status: AppStateStatus): AppActivity {
  return status === 'background' || status === 'inactive' ? status : 'active';
}

export function createLifecycleService(): LifecycleService {
  return {
    getActivity: () => convertToActivity(AppState.currentState),
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (status) =>
        listener(convertToActivity(status)),
      );
      return () => subscription.remove();
    },
  };
}
