import { readFileSync } from 'node:fs';
import path from 'node:path';

import { describe, expect, test } from 'vitest';

import { findMissingHermesApis } from './hermesApis';

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../apps/mobile/dist');
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
/** Catches growth such as a barrel import. The target of 3.8 MB is not met; see docs/performance.md. */
const MAXIMUM_IOS_BYTECODE_BYTES = 4_450_000;

/** Accesses to APIs that Hermes lacks, each with the reason why it is safe. */
const ALLOWED_APIS_BY_PACKAGE: Record<string, string[]> = {
  // Feature-detected, and needed for multipart bodies only.
  axios: ['crypto.getRandomValues'],
  // PluralRules is polyfilled, Locale is in a try block, and the `list` and `relativetime` formats are unused.
  i18next: ['Intl.PluralRules', 'Intl.Locale', 'Intl.ListFormat', 'Intl.RelativeTimeFormat'],
  // The polyfill itself.
  'intl-pluralrules': ['Intl.PluralRules'],
  // Unreachable, because createId passes the `random` option.
  uuid: ['crypto.getRandomValues', 'crypto.randomUUID'],
};

function readBundle(platform: string) {
  const metadata = JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'));
  const bundlePath = path.join(OUTPUT_DIRECTORY, metadata.fileMetadata[platform].bundle);
  const sourceMap: { sources: string[]; sourcesContent: (string | null)[] } = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  return { bytecode: readFileSync(bundlePath), ...sourceMap };
}

function isAllowedApi(source: string, api: string) {
  return Object.entries(ALLOWED_APIS_BY_PACKAGE).some(
    ([packageName, apis]) => source.includes(`/node_modules/${packageName}/`) && apis.includes(api),
  );
}

describe.each(['ios', 'android'])('%s release bundle', (platform) => {
  // Each source is a path from the repository root, with a leading slash.
  const { bytecode, sources, sourcesContent } = readBundle(platform);

  test('is Hermes bytecode', () => {
    expect(bytecode.subarray(0, 8).toString('hex')).toBe(HERMES_MAGIC_NUMBER);
  });

  test('uses the device services', () => {
    expect(sources).toContain('/apps/mobile/src/services/createDeviceServices.ts');
  });

  test.each([
    ['dev/', /^\/dev\/|\/@leeward\/dev\//],
    ['react-native-web or react-dom', /\/node_modules\/(react-native-web|react-dom)\//],
    ['tests or their helpers', /^\/(apps|packages)\/.*(\/testing\/|\.test\.tsx?$)/],
  ])('contains nothing from %s', (_description, pattern) => {
    expect(sources.filter((source) => pattern.test(source))).toEqual([]);
  });

  test('polyfills Intl.PluralRules', () => {
    expect(sources).toContainEqual(expect.stringContaining('/node_modules/intl-pluralrules/'));
  });

  test('uses no other API that Hermes lacks', () => {
    const uses = sources.flatMap((source, index) =>
      findMissingHermesApis(source, sourcesContent[index] ?? '')
        .filter((api) => !isAllowedApi(source, api))
        .map((api) => `${source}: ${api}`),
    );
    expect(uses).toEqual([]);
  });
});

test('the iOS bytecode has not grown past 4.45 MB', () => {
  expect(readBundle('ios').bytecode.length).toBeLessThanOrEqual(MAXIMUM_IOS_BYTECODE_BYTES);
});
