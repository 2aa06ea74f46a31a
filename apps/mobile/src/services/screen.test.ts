import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import { createScreenService } from './screen';
import {
  appWindow,
  recreateWindow,
  resetScreenCapture,
  UNPROTECTED_WINDOW,
} from './testing/expoScreenCaptureMock';

jest.mock('expo-crypto', () => jest.requireActual('./testing/expoCryptoMock'));
jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));
jest.mock('expo-screen-capture', () => jest.requireActual('./testing/expoScreenCaptureMock'));

const PROTECTED_WINDOW = Platform.select({
  ios: { hasSecureFlag: false, blurIntensity: 1 },
  android: { hasSecureFlag: true, blurIntensity: 0 },
});

/** Like Android's module, changes the window flag only with the first and the last tag. */
function mockKeepAwake() {
  const tags = new Set<string | undefined>();
  const activity = { isKeptAwake: false };
  jest.mocked(activateKeepAwakeAsync).mockImplementation((tag) => {
    if (tags.size === 0) activity.isKeptAwake = true;
    tags.add(tag);
    return Promise.resolve();
  });
  jest.mocked(deactivateKeepAwake).mockImplementation((tag) => {
    if (tags.delete(tag) && tags.size === 0) activity.isKeptAwake = false;
    return Promise.resolve();
  });
  return activity;
}

beforeEach(resetScreenCapture);

test('keeps the screen awake until the last caller releases it', () => {
  const activity = mockKeepAwake();
  const screen = createScreenService();
  const releaseFirst = screen.keepAwake();
  const releaseSecond = screen.keepAwake();
  releaseFirst();
  expect(activity.isKeptAwake).toBe(true);
  releaseSecond();
  expect(activity.isKeptAwake).toBe(false);
});

test('keeps a recreated activity awake after a release that failed without an activity', () => {
  const activity = mockKeepAwake();
  const screen = createScreenService();
  const releaseScreen = screen.keepAwake();
  activity.isKeptAwake = false;
  jest.mocked(deactivateKeepAwake).mockRejectedValueOnce(new Error('No activity.'));
  releaseScreen();
  screen.keepAwake();
  expect(activity.isKeptAwake).toBe(true);
});

test('protects the window with a full blur on iOS and FLAG_SECURE on Android', () => {
  createScreenService().setPrivacyEnabled(true);
  expect(appWindow).toEqual(PROTECTED_WINDOW);
});

test('protects a recreated window when privacy is enabled again', () => {
  const screen = createScreenService();
  screen.setPrivacyEnabled(true);
  recreateWindow();
  screen.setPrivacyEnabled(true);
  expect(appWindow).toEqual(PROTECTED_WINDOW);
});

test('removes the protection in one call, however often it was enabled', () => {
  const screen = createScreenService();
  screen.setPrivacyEnabled(true);
  screen.setPrivacyEnabled(true);
  screen.setPrivacyEnabled(false);
  expect(appWindow).toEqual(UNPROTECTED_WINDOW);
});
