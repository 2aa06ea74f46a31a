import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import { createId } from './createId';
import { ignoreRejection } from './ignoreRejection';
import type { ScreenService } from './types';

const MAXIMUM_BLUR_INTENSITY = 1;

function keepAwake(): () => void {
  // Tags form a set, not a counter, so each caller needs its own.
  const tag = createId();
  ignoreRejection(activateKeepAwakeAsync(tag));
  return () => ignoreRejection(deactivateKeepAwake(tag));
}

function setAppSwitcherBlur(isEnabled: boolean): void {
  ignoreRejection(
    isEnabled
      ? enableAppSwitcherProtectionAsync(MAXIMUM_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync(),
  );
}

export function createScreenService(): ScreenService {
  const secureFlagKeys: string[] = [];

  /** A recreated activity loses FLAG_SECURE and the module skips a key it has seen, so each call uses a new key. */
  function setSecureFlag(isEnabled: boolean): void {
    if (isEnabled) {
      const key = createId();
      secureFlagKeys.push(key);
      ignoreRejection(preventScreenCaptureAsync(key));
    } else {
      secureFlagKeys.splice(0).forEach((key) => ignoreRejection(allowScreenCaptureAsync(key)));
    }
  }

  return { keepAwake, setPrivacyEnabled: Platform.OS === 'android' ? setSecureFlag : setAppSwitcherBlur };
}
