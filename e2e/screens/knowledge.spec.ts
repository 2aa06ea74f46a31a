import { serializeStoredValue } from '@leeward/core';
import type { Locator } from '@playwright/test';

import { getItemTitle, readBundledContent } from '../support/content';
import { expect, test } from '../support/fixtures';

function createProgress(chapterIds: string[]) {
  const readChapters = chapterIds.map((chapterId) => ({ chapterId, readAt: Date.now() }));
  return serializeStoredValue({ readChapters, favouriteMeasureIds: [] });
}

function scrollToTop(locator: Locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

test('knowledge list and search', async ({ page, openApp, t, capture }) => {
  await openApp({ storage: { progress: createProgress(['false-alarm', 'body-alarm']) } });
  await page.getByRole('tab', { name: t('tabs.knowledge') }).tap();
  await capture('knowledge');

  await page.getByRole('button', { name: t('knowledge:search.label') }).tap();
  await capture('knowledge-search');
  await page
    .getByRole('button', { name: t('knowledge:search.suggestions', { returnObjects: true })[1] })
    .tap();
  await capture('knowledge-search-results');
  await page.getByRole('textbox').fill('xylophone');
  await capture('knowledge-search-empty');
});

test('knowledge reader and feedback', async ({ page, device, appLocale, t, capture }) => {
  const tapButton = (name: string) => page.getByRole('button', { name, exact: true }).tap();
  const { chapters } = readBundledContent(appLocale);
  await device.setOnline(false);
  await device.openApp({ storage: { progress: createProgress(chapters.map(({ id }) => id)) } });
  await page.getByRole('tab', { name: t('tabs.knowledge') }).tap();
  await capture('knowledge-all-read');

  await page.getByRole('button', { name: getItemTitle(chapters, 'fear-loop') }).tap();
  await capture('chapter');
  await scrollToTop(page.getByTestId('reader-article').locator('img'));
  await capture('chapter-illustration');
  await scrollToTop(page.getByRole('list').first());
  await capture('chapter-list');
  await scrollToTop(page.getByRole('button', { name: t('knowledge:tryThis') }));
  await capture('chapter-end');

  await tapButton(t('knowledge:feedback.yes'));
  await capture('chapter-feedback');
  await page.getByRole('textbox').fill('The diagram');
  await tapButton(t('knowledge:feedback.send'));
  await expect(page.getByText(t('knowledge:feedback.offline'))).toBeVisible();
  await capture('chapter-feedback-offline');
  await tapButton(t('close'));
  await capture('chapter-feedback-discard');
});
