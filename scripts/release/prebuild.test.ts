import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { execa } from 'execa';
import { AndroidConfig } from 'expo/config-plugins';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const MODULES_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules');
const CONFIG_INPUTS = ['app.config.ts', 'assets', 'locales', 'package.json', 'plugins'];
const PREBUILD_TIMEOUT_MS = 180_000;

let projectDirectory: string;
let manifest: AndroidConfig.Manifest.AndroidManifest;

function readProjectFile(relativePath: string) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

/** Returns Info.plist without the whitespace between its tags. */
function readInfoPlist() {
  return readProjectFile('ios/Leeward/Info.plist').replaceAll(/>\s+</g, '><');
}

/** Only Gradle merges the libraries' manifests into the app's, so they are read from node_modules. */
function readLibraryManifests() {
  const lockFile = JSON.parse(readFileSync(path.join(ROOT_DIRECTORY, 'package-lock.json'), 'utf8'));
  const manifestPaths = Object.keys(lockFile.packages)
    .map((packagePath) => path.join(ROOT_DIRECTORY, packagePath, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
  return Promise.all(manifestPaths.map((manifestPath) => readAndroidManifestAsync(manifestPath)));
}

async function listMergedPermissions() {
  const entries = [manifest, ...(await readLibraryManifests())].flatMap(
    (document) => document.manifest['uses-permission'] ?? [],
  );
  const permissions = new Set(entries.map((entry) => entry.$['android:name']));
  for (const entry of entries) {
    if (entry.$['tools:node'] === 'remove') permissions.delete(entry.$['android:name']);
  }
  return [...permissions].map((permission) => permission.replace('android.permission.', '')).sort();
}

beforeAll(async () => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'leeward-prebuild-'));
  for (const input of CONFIG_INPUTS) {
    cpSync(path.join(ROOT_DIRECTORY, 'apps/mobile', input), path.join(projectDirectory, input), {
      recursive: true,
    });
  }
  symlinkSync(MODULES_DIRECTORY, path.join(projectDirectory, 'node_modules'), 'junction');
  await execa(
    'expo',
    ['prebuild', '--no-install', '--template', path.join(MODULES_DIRECTORY, 'expo/template.tgz')],
    {
      cwd: projectDirectory,
      env: { CI: '1', EXPO_OFFLINE: '1' },
      preferLocal: true,
    },
  );
  manifest = await readAndroidManifestAsync(
    path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
  );
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('Android project', () => {
  test('has the application id', () => {
    expect(readProjectFile('android/app/build.gradle')).toContain("applicationId 'app.leeward.mobile'");
  });

  test('opens leeward:// links', () => {
    expect(AndroidConfig.Scheme.getSchemesFromManifest(manifest)).toEqual(['leeward']);
  });

  test('is portrait only', () => {
    expect(getMainActivityOrThrow(manifest).$['android:screenOrientation']).toBe('portrait');
  });

  test('turns backup off', () => {
    expect(getMainApplicationOrThrow(manifest).$['android:allowBackup']).toBe('false');
  });

  test.each([
    ['android:fullBackupContent', 'full-backup-content'],
    ['android:dataExtractionRules', 'cloud-backup'],
    ['android:dataExtractionRules', 'device-transfer'],
  ])('%s includes no database or file in <%s>', (attribute, section) => {
    const resource = String(getMainApplicationOrThrow(manifest).$[attribute]).replace('@', '');
    const rules = readProjectFile(`node_modules/expo-secure-store/android/src/main/res/${resource}.xml`);
    const sectionRules = new RegExp(`<${section}>.*</${section}>`, 's').exec(rules)?.[0];
    expect(sectionRules?.match(/(?<=<include domain=")\w+/g)).toEqual(['sharedpref']);
  });

  test('requests no microphone, storage or overlay permission, libraries included', async () => {
    await expect(listMergedPermissions()).resolves.toEqual([
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'DETECT_SCREEN_CAPTURE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  test('declares a service for background audio only', () => {
    expect(getMainApplicationOrThrow(manifest).service).toMatchObject([
      { $: { 'android:foregroundServiceType': 'mediaPlayback' } },
    ]);
  });

  test('does not allow cleartext traffic', () => {
    expect(getMainApplicationOrThrow(manifest).$['android:usesCleartextTraffic']).toBeUndefined();
  });

  test('leaves predictive back off', () => {
    expect(getMainApplicationOrThrow(manifest).$['android:enableOnBackInvokedCallback']).toBe('false');
  });

  test('raises the AsyncStorage limit to 64 MB', () => {
    expect(readProjectFile('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=64$/m);
  });

  test.each(['background', 'foreground', 'monochrome'])('has the %s layer of the adaptive icon', (layer) => {
    expect(readProjectFile('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toContain(
      `@mipmap/ic_launcher_${layer}`,
    );
  });

  test('shows the splash screen on the brand colour', () => {
    expect(readProjectFile('android/app/src/main/res/values/colors.xml')).toContain(
      '<color name="splashscreen_background">#0F0A1E</color>',
    );
  });
});

describe('iOS project', () => {
  test('has the bundle identifier', () => {
    expect(readProjectFile('ios/Leeward.xcodeproj/project.pbxproj')).toMatch(
      /PRODUCT_BUNDLE_IDENTIFIER = "?app\.leeward\.mobile"?;/,
    );
  });

  test.each([
    ['CFBundleDisplayName', '<string>Leeward</string>'],
    ['CFBundleLocalizations', '<array><string>en</string><string>de</string></array>'],
    ['CFBundleURLSchemes', '<array><string>leeward</string>'],
    ['NSAllowsArbitraryLoads', '<false/>'],
    ['NSFaceIDUsageDescription', '<string>Leeward uses Face ID'],
    ['RCTAsyncStorageExcludeFromBackup', '<true/>'],
    ['UIBackgroundModes', '<array><string>audio</string></array>'],
    ['UIUserInterfaceStyle', '<string>Automatic</string>'],
  ])('sets %s', (key, expectedValue) => {
    expect(readInfoPlist()).toContain(`<key>${key}</key>${expectedValue}`);
  });

  test('asks for no permission except Face ID', () => {
    expect(readInfoPlist().match(/NS\w+UsageDescription/g)).toEqual(['NSFaceIDUsageDescription']);
  });

  test.each([
    ['en', 'Leeward uses Face ID'],
    ['de', 'Leeward nutzt Face ID'],
  ])('explains Face ID in the locale %s', (locale, expectedText) => {
    expect(readProjectFile(`ios/Leeward/Supporting/${locale}.lproj/InfoPlist.strings`)).toContain(
      `NSFaceIDUsageDescription = "${expectedText}`,
    );
  });

  test('has no entitlements', () => {
    expect(readProjectFile('ios/Leeward/Leeward.entitlements')).not.toContain('<key>');
  });
});
