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

function mockKeepAwakeTags() {
  const tags = new Set<string | undefined>();
  jest.mocked(activateKeepAwakeAsync).mockImplementation((tag) => {
    tags.add(tag);
    return Promise.resolve();
  });
  jest.mocked(deactivateKeepAwake).mockImplementation((tag) => {
    tags.delete(tag);
    return Promise.resolve();
  });
  return tags;
}

beforeEach(resetScreenCapture);

test('keeps the screen awake until the last caller releases it', () => {
  const tags = mockKeepAwakeTags();
  const screen = createScreenService();
  const releaseFirst = screen.keepAwake();
  const releaseSecond = screen.keepAwake();
  releaseFirst();
  expect(tags.size).toBe(1);
  releaseSecond();
  expect(tags.size).toBe(0);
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
