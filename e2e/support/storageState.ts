import type { KeyValueStorage } from '@leeward/core';
import type { Page } from '@playwright/test';

/** Gives the app an empty storage in which reads of `keys` never settle, or fail. Call it before `openApp`. */
export async function emulateStorageState(
  page: Page,
  state: 'loading' | 'unreadable',
  keys: string[],
): Promise<void> {
  await page.addInitScript(
    (options) => {
      const injectedStorage: KeyValueStorage = {
        getItem: (key) => {
          if (!options.keys.includes(key)) return Promise.resolve(null);
          if (options.state === 'loading') return new Promise(() => undefined);
          return Promise.reject(new Error(`Simulated read failure for key "${key}".`));
        },
        setItem: () => Promise.resolve(),
        removeItem: () => Promise.resolve(),
        getAllKeys: () => Promise.resolve(options.keys),
      };
      Object.assign(window, { injectedStorage });
    },
    { state, keys },
  );
}
