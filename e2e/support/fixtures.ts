import { createI18n, matchLocale, type Locale } from '@leeward/core';
import {
  test as baseTest,
  expect,
  type APIRequestContext,
  type BrowserContext,
  type Page,
} from '@playwright/test';

import { captureScreen } from './capture';
import { emulateDevice, type Device, type DeviceOptions } from './device';
import { createClientHeaders } from './network';
import { serverControls, type Server } from './server';

export type Translate = ReturnType<typeof createI18n>['t'];

interface Fixtures extends Pick<Device, 'openApp' | 'getSpokenTexts'> {
  /** The language that the app chooses for the project's browser locale. */
  appLocale: Locale;
  t: Translate;
  /** The phone that `page` shows. */
  device: Device;
  /** Creates a further phone with its own storage. */
  createDevice: () => Promise<Device>;
  /** Emulates a phone in a page, and fails the test on any uncaught error in it. */
  attachDevice: (page: Page) => Promise<Device>;
  server: Server;
  /** An HTTP client for the server, for arranging data without the app. */
  api: APIRequestContext;
  /** Writes screenshots/<project>/<name>.png and checks the screen with axe. */
  capture: (name: string) => Promise<void>;
}

export const test = baseTest.extend<DeviceOptions & Fixtures>({
  fontScale: [1, { option: true }],
  safeAreaInsets: [{ top: 0, bottom: 0 }, { option: true }],
  hasVoices: [true, { option: true }],

  appLocale: ({ locale }, use) => use(matchLocale([new Intl.Locale(locale ?? 'en').language])),
  t: ({ appLocale }, use) => use(createI18n(appLocale).t),

  attachDevice: async ({ fontScale, safeAreaInsets, hasVoices }, use) => {
    const pageErrors: string[] = [];
    await use((page) => {
      page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
      return emulateDevice(page, { fontScale, safeAreaInsets, hasVoices });
    });
    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },
  device: [async ({ page, attachDevice }, use) => use(await attachDevice(page)), { auto: true }],
  createDevice: async ({ browser, attachDevice }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      return attachDevice(await context.newPage());
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
  openApp: ({ device }, use) => use(device.openApp),
  getSpokenTexts: ({ device }, use) => use(device.getSpokenTexts),

  server: serverControls,
  api: async ({ playwright, server }, use) => {
    const api = await playwright.request.newContext({
      baseURL: server.getApiUrl(),
      extraHTTPHeaders: createClientHeaders(),
    });
    await use(api);
    await api.dispose();
  },

  capture: ({ page }, use, { project }) => use((name) => captureScreen(page, project.name, name)),
});

export { expect };
