import { DEFAULT_SETTINGS, serializeStoredValue, type Settings } from '@leeward/core';
import type { Locator, Page } from '@playwright/test';

export function serializeSettings(changes: Partial<Settings>): string {
  return serializeStoredValue({ ...DEFAULT_SETTINGS, safetyNoteSeen: true, ...changes });
}

/** Matches a button by its title. A list row's name continues with its subtitle after a comma. */
export function getButton(page: Page, title: string): Locator {
  return page
    .getByRole('button', { name: title, exact: true })
    .or(page.getByRole('button', { name: `${title}, ` }));
}

export async function tapButtons(page: Page, ...titles: string[]): Promise<void> {
  for (const title of titles) await getButton(page, title).tap();
}

export async function chooseFile(button: Locator, text: string): Promise<void> {
  const [fileChooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.tap()]);
  await fileChooser.setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}
