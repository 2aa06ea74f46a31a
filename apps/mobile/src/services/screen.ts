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
const KEEP_AWAKE_TAG = 'leeward';

function setAppSwitcherBlur(isEnabled: boolean): void {
  ignoreRejection(
    isEnabled
      ? enableAppSwitcherProtectionAsync(MAXIMUM_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync(),
  );
}

export function createScreenService(): ScreenService {
  const secureFlagKeys: string[] = [];
  let keepAwakeCount = 0;

  /**
   * Android keeps a tag whose activity was destroyed, and sets the window flag only when it has no tags.
   * All callers therefore share one tag, which is removed before it is added.
   */
  function keepAwake(): () => void {
    keepAwakeCount += 1;
    ignoreRejection(deactivateKeepAwake(KEEP_AWAKE_TAG));
    ignoreRejection(activateKeepAwakeAsync(KEEP_AWAKE_TAG));
    return () => {
      keepAwakeCount -= 1;
      if (keepAwakeCount === 0) ignoreRejection(deactivateKeepAwake(KEEP_AWAKE_TAG));
    };
  }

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
