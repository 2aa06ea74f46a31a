import { randomBytes } from 'node:crypto';

import { defineConfig } from '@playwright/test';

import { CHROMIUM_ARGUMENTS, findChromium } from './setup/chromium';
import type { DeviceOptions } from './support/device';

// Workers evaluate this file again and inherit the value. It keeps concurrent runs apart.
const runId = (process.env.E2E_RUN_ID ??= randomBytes(4).toString('hex'));

const REGULAR_PHONE = { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20, bottom: 0 } };

const SCREENSHOT_VARIANTS = {
  'light-en': {},
  'dark-en': { colorScheme: 'dark' },
  'light-de': { ...SMALL_PHONE, locale: 'de-DE' },
  'dark-de': { ...SMALL_PHONE, locale: 'de-DE', colorScheme: 'dark' },
  'large-text': { fontScale: 2 },
} as const;

export default defineConfig<DeviceOptions>({
  globalSetup: './setup/globalSetup.ts',
  outputDir: `../test-results/${runId}`,
  preserveOutput: 'failures-only',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    ...REGULAR_PHONE,
    isMobile: true,
    hasTouch: true,
    colorScheme: 'light',
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
  },
  projects: [
    { name: 'e2e', testDir: './tests' },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([variant, options]) => ({
      name: `screenshots-${variant}`,
      testDir: './screens',
      use: { deviceScaleFactor: 2, ...options },
    })),
  ],
});
