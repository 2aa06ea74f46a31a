import {
  authenticateAsync,
  cancelAuthenticate,
  getEnrolledLevelAsync,
  type LocalAuthenticationResult,
  SecurityLevel,
} from 'expo-local-authentication';
import { Platform } from 'react-native';

import type {
  AuthenticationOutcome,
  AuthenticationPrompt,
  AuthenticationService,
  LifecycleService,
} from './types';

/** `hasHardwareAsync` and `isEnrolledAsync` consider biometrics only, so they miss a plain passcode. */
async function hasPasscode(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

function convertToOutcome(result: LocalAuthenticationResult): AuthenticationOutcome {
  if (result.success) return 'success';
  return ['user_cancel', 'app_cancel', 'system_cancel'].includes(result.error) ? 'cancelled' : 'failed';
}

async function waitUntilActive(lifecycle: LifecycleService): Promise<void> {
  if (lifecycle.getActivity() === 'active') return;
  await new Promise<void>((resolve) => {
    const unsubscribe = lifecycle.subscribe((activity) => {
      if (activity !== 'active') return;
      unsubscribe();
      resolve();
    });
  });
}

export function createAuthenticationService(lifecycle: LifecycleService): AuthenticationService {
  let pendingOutcome: Promise<AuthenticationOutcome> | null = null;

  async function showPrompt(prompt: AuthenticationPrompt): Promise<AuthenticationOutcome> {
    try {
      await waitUntilActive(lifecycle);
      if (!(await hasPasscode())) return 'unavailable';
      if (Platform.OS === 'android') await cancelAuthenticate();
      // biometricsSecurityLevel keeps its default: 'strong' with passcode fallback crashes Android 9 and 10.
      return convertToOutcome(await authenticateAsync(prompt));
    } catch {
      return 'failed';
    } finally {
      pendingOutcome = null;
    }
  }

  return {
    // A missing passcode opens the app lock, so a failed check must not be reported as one.
    isAvailable: () => hasPasscode().catch(() => true),
    authenticate(prompt) {
      // Android's in-progress flag can stick, so a retry there cancels the earlier prompt instead of joining it.
      if (Platform.OS === 'android') return showPrompt(prompt);
      pendingOutcome ??= showPrompt(prompt);
      return pendingOutcome;
    },
  };
}
