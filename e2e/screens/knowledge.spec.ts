import { serializeStoredValue } from '@leeward/core';
import type { Locator } from '@playwright/test';

import { getItemTitle, readBundledContent, serveContentUpdate } from '../support/content';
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

  await tapButton(t('cancel'));
  await page.route('**/content/feedback', (route) => route.fulfill({ status: 204 }));
  await device.setOnline(true);
  await tapButton(t('knowledge:feedback.send'));
  await page.getByText(t('knowledge:feedback.sentTitle'), { exact: true }).scrollIntoViewIfNeeded();
  await capture('chapter-feedback-sent');
});

test('a chapter whose picture and activity are missing', async ({ page, openApp, appLocale, t, capture }) => {
  const chapters = readBundledContent(appLocale)
    .chapters.filter(({ id }) => id === 'thoughts')
    .map((chapter) => ({
      ...chapter,
      bodyMarkdown: chapter.bodyMarkdown.replace('thoughts.webp', 'missing.webp'),
      activity: { ...chapter.activity, kind: 'read' as const, refId: 'removed' },
    }));
  await serveContentUpdate(page, appLocale, { chapters });
  await openApp();
  await page.getByRole('tab', { name: t('tabs.knowledge') }).tap();
  await page
    .getByRole('button', { name: `${t('knowledge:readNext')}: ${getItemTitle(chapters, 'thoughts')}` })
    .tap();

  await page
    .getByText(t('knowledge:imageUnavailable'))
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await capture('chapter-image-unavailable');
  await page.getByRole('button', { name: t('knowledge:tryThis') }).tap();
  await capture('chapter-removed');
});

test('knowledge without chapters', async ({ page, openApp, appLocale, t, capture }) => {
  await serveContentUpdate(page, appLocale, { chapters: [] });
  await openApp();
  await page.getByRole('tab', { name: t('tabs.knowledge') }).tap();
  await expect(page.getByText(t('knowledge:emptyTitle'))).toBeVisible();
  await capture('knowledge-empty');
});
