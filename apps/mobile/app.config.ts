import type { ExpoConfig } from 'expo/config';

import englishStrings from './locales/en.json';
import { version } from './package.json';

const APPLICATION_ID = 'app.leeward.mobile';
const BRAND_BACKGROUND_COLOR = '#0F0A1E';

/**
 * Requested by the native template or by libraries, and not used by the app. DETECT_SCREEN_CAPTURE must
 * not be added: expo-screen-capture throws at start-up on Android 14 and later without it.
 */
const BLOCKED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

function listPlugins(appDirectory: string): ExpoConfig['plugins'] {
  return [
    [
      'expo-audio',
      { enableBackgroundPlayback: true, microphonePermission: false, recordAudioAndroid: false },
    ],
    // Adds the Android rules that exclude databases and files from cloud backup and device transfer.
    'expo-secure-store',
    ['expo-local-authentication', { faceIDPermission: englishStrings.ios.NSFaceIDUsageDescription }],
    ['expo-localization', { supportedLocales: ['en', 'de'] }],
    [
      'expo-splash-screen',
      {
        backgroundColor: BRAND_BACKGROUND_COLOR,
        image: `${appDirectory}/assets/splash-icon.png`,
        imageWidth: 200,
      },
    ],
    [`${appDirectory}/plugins/withAsyncStorageSize.ts`, { sizeMb: 64 }],
  ];
}

/** @param appDirectory Path of this directory, relative to the root of the Expo project being configured. */
export function createAppConfig(appDirectory: string): ExpoConfig {
  return {
    name: 'Leeward',
    slug: 'leeward',
    scheme: 'leeward',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${appDirectory}/assets/icon.png`,
    locales: { en: `${appDirectory}/locales/en.json`, de: `${appDirectory}/locales/de.json` },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      infoPlist: { CFBundleAllowMixedLocalizations: true, RCTAsyncStorageExcludeFromBackup: true },
    },
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      blockedPermissions: BLOCKED_PERMISSIONS,
      predictiveBackGestureEnabled: false,
      adaptiveIcon: {
        backgroundColor: BRAND_BACKGROUND_COLOR,
        backgroundImage: `${appDirectory}/assets/adaptive-icon-background.png`,
        foregroundImage: `${appDirectory}/assets/adaptive-icon.png`,
        monochromeImage: `${appDirectory}/assets/adaptive-icon-monochrome.png`,
      },
    },
    plugins: listPlugins(appDirectory),
  };
}

function assertHttpsApiUrl(apiUrl: string): void {
  if (!/^https:\/\/\S+$/i.test(apiUrl) || !URL.canParse(apiUrl)) {
    throw new Error(
      "A release build needs the server's HTTPS address in EXPO_PUBLIC_API_URL, " +
        `for example https://api.example.org. Received: "${apiUrl}".`,
    );
  }
}

export default function createReleaseConfig(): ExpoConfig {
  // Expo sets NODE_ENV to production when it bundles a release, from `expo export`, Gradle or Xcode.
  if (process.env.NODE_ENV === 'production') {
    assertHttpsApiUrl(process.env.EXPO_PUBLIC_API_URL ?? '');
  }
  return createAppConfig('.');
}
