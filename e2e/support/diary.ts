import { type DiaryEntry, serializeStoredValue } from '@leeward/core';
import { partitionByMonth } from '@leeward/core/src/testing/diaryFixtures';
import type { Page } from '@playwright/test';

import { test as appTest } from './fixtures';

export const TODAY = '2027-01-08';

interface DiaryControls {
  /** Launches the app on `TODAY` with `entries` stored, and opens the Diary tab. */
  openDiary: (entries?: DiaryEntry[], otherStorage?: Record<string, string>) => Promise<void>;
  tapControl: (name: string | RegExp, role?: Parameters<Page['getByRole']>[0]) => Promise<void>;
}

export const test = appTest.extend<DiaryControls>({
  tapControl: ({ page }, use) =>
    use((name, role = 'button') => page.getByRole(role, { name, exact: true }).tap()),
  openDiary: ({ page, openApp, t, tapControl }, use) =>
    use(async (entries = [], otherStorage = {}) => {
      const months = Object.entries(partitionByMonth(entries, 'diary/'));
      const storage = Object.fromEntries(
        months.map(([key, records]) => [key, serializeStoredValue(records)]),
      );
      await page.clock.setSystemTime(`${TODAY}T18:20:00Z`);
      await openApp({ storage: { ...storage, ...otherStorage } });
      await tapControl(t('tabs.diary'), 'tab');
    }),
});
