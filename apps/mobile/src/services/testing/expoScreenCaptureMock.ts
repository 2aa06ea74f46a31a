import { Platform } from 'react-native';

const activeKeys = new Set<string>();

export const UNPROTECTED_WINDOW = { hasSecureFlag: false, blurIntensity: 0 };
export const appWindow = { ...UNPROTECTED_WINDOW };

/** The module's keys outlive the window, as they do when Android recreates the activity. */
export function recreateWindow() {
  Object.assign(appWindow, UNPROTECTED_WINDOW);
}

export function resetScreenCapture() {
  activeKeys.clear();
  recreateWindow();
}

export function preventScreenCaptureAsync(key = 'default') {
  if (!activeKeys.has(key)) appWindow.hasSecureFlag = true;
  activeKeys.add(key);
  return Promise.resolve();
}

export function allowScreenCaptureAsync(key = 'default') {
  activeKeys.delete(key);
  if (activeKeys.size === 0) appWindow.hasSecureFlag = false;
  return Promise.resolve();
}

export function enableAppSwitcherProtectionAsync(blurIntensity = 0.5) {
  if (Platform.OS === 'android') return Promise.reject(new Error('The blur is not available on Android.'));
  appWindow.blurIntensity = blurIntensity;
  return Promise.resolve();
}

export function disableAppSwitcherProtectionAsync() {
  return enableAppSwitcherProtectionAsync(0);
}
