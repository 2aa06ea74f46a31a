import type { Page } from '@playwright/test';

import { TOKEN_KEY } from '../../dev/browser/storage';
import type { LaunchOptions } from '../../dev/launchOptions';

import { emulateNetwork, type NetworkControls } from './network';
import { installSpeechSynthesis, recordOpenedUrls, setPageVisible } from './pageScripts';
import { getServerDetails } from './server';

export interface DeviceOptions {
  fontScale: number;
  safeAreaInsets: { top: number; bottom: number };
  hasVoices: boolean;
}

interface OpenAppOptions {
  path?: string;
  /** Written once, so the app's own changes survive a reload. A value that is not a string is stored as JSON. */
  storage?: Record<string, unknown>;
  /** The sign-in token in the secure store. */
  token?: string;
}

/** One emulated phone. */
export interface Device extends NetworkControls {
  page: Page;
  openApp: (options?: OpenAppOptions) => Promise<void>;
  /** Both lists start empty after each page load. */
  getSpokenTexts: () => Promise<string[]>;
  getOpenedUrls: () => Promise<string[]>;
  setActivity: (activity: 'active' | 'background') => Promise<void>;
  /** Sets the answer to later authentication prompts, which is initially `success`. */
  setAuthenticationOutcome: (outcome: 'success' | 'cancelled') => void;
}

const UTTERANCE_DURATION_MS = 300;
const LAUNCH_TIMEOUT_MS = 90_000;
/** The browser's resolver rules reject this name without a lookup. */
const UNREACHABLE_API_URL = 'http://server.invalid';

async function seedStorage(page: Page, appUrl: string, values: Record<string, unknown>): Promise<void> {
  const entries = Object.entries(values).map(([key, value]) => ({
    key,
    text: typeof value === 'string' ? value : JSON.stringify(value),
  }));
  if (entries.length === 0) return;

  // localStorage belongs to an origin, so it is written from an empty page of the app's origin.
  const emptyPageUrl = new URL('/empty', appUrl).href;
  await page.route(emptyPageUrl, (route) => route.fulfill({ contentType: 'text/html', body: '' }), {
    times: 1,
  });
  await page.goto(emptyPageUrl);
  await page.evaluate((items) => items.forEach(({ key, text }) => localStorage.setItem(key, text)), entries);
}

async function emulateHardware(page: Page, { safeAreaInsets, hasVoices }: DeviceOptions): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
  await page.addInitScript(recordOpenedUrls);
  await page.addInitScript(installSpeechSynthesis, {
    voiceLanguages: hasVoices ? ['en-GB', 'de-DE'] : [],
    utteranceDurationMs: UTTERANCE_DURATION_MS,
  });
}

export async function emulateDevice(page: Page, options: DeviceOptions): Promise<Device> {
  const appUrl = process.env.E2E_APP_URL;
  if (!appUrl) throw new Error('E2E_APP_URL is not set: the global setup did not run.');
  const apiUrl = getServerDetails()?.apiUrl ?? UNREACHABLE_API_URL;

  const launchOptions: Partial<LaunchOptions> = { apiUrl, fontScale: options.fontScale };
  await page.addInitScript((value) => Object.assign(window, { launchOptions: value }), launchOptions);
  await emulateHardware(page, options);

  let shouldAuthenticate = true;
  page.on('dialog', (dialog) => (shouldAuthenticate ? dialog.accept() : dialog.dismiss()));

  return {
    ...(await emulateNetwork(page, appUrl, apiUrl)),
    page,
    openApp: async ({ path = '/', storage = {}, token } = {}) => {
      await seedStorage(page, appUrl, token ? { ...storage, [TOKEN_KEY]: token } : storage);
      await page.goto(new URL(path, appUrl).href, { timeout: LAUNCH_TIMEOUT_MS });
      await page.locator('#root', { hasText: /\S/ }).waitFor({ state: 'attached' });
    },
    getSpokenTexts: () => page.evaluate(() => window.spokenTexts),
    getOpenedUrls: () => page.evaluate(() => window.openedUrls),
    setActivity: (activity) => page.evaluate(setPageVisible, activity === 'active'),
    setAuthenticationOutcome: (outcome) => {
      shouldAuthenticate = outcome === 'success';
    },
  };
}
