import { serializeStoredValue } from '@leeward/core';

import { getItemTitle, readBundledContent, serveContentUpdate } from '../support/content';
import { expect, test } from '../support/fixtures';

const progress = serializeStoredValue({
  readChapters: [],
  favouriteMeasureIds: ['feel-the-ground', 'cool-wrists'],
});

test('measures', async ({ page, device, appLocale, t, capture }) => {
  const tapButton = (name: string) => page.getByRole('button', { name, exact: true }).tap();
  const content = readBundledContent(appLocale);
  await device.setOnline(false);
  await device.openApp({ storage: { progress } });
  await page.getByRole('tab', { name: t('tabs.practice') }).tap();
  await capture('measures');
  await page.getByRole('button', { name: getItemTitle(content.measures, 'ride-the-wave') }).tap();
  await capture('measure-detail');
  await page
    .getByRole('heading', { name: t('measures:advice') })
    .evaluate((element) => element.scrollIntoView());
  await capture('measure-advice');

  await tapButton(t('measures:practise'));
  await tapButton(t('next'));
  await capture('measure-practice');
  await tapButton(t('close'));
  await capture('measure-summary');
  await tapButton(t('done'));

  await tapButton(t('helpNow'));
  await page.getByRole('button', { name: getItemTitle(content.measures, 'cool-wrists') }).tap();
  await tapButton(t('pause'));
  await capture('measure-practice-caution');
  await tapButton(t('close'));
  await tapButton(t('done'));
  await tapButton(t('close'));

  await serveContentUpdate(page, appLocale, { measures: [] });
  await device.setOnline(true);
  await expect(page.getByText(t('measures:missingTitle'))).toBeVisible();
  await capture('measure-removed');
  await tapButton(t('close'));
  await capture('measures-empty');
});

test('a practised measure', async ({ page, openApp, appLocale, t, capture }) => {
  const measures = readBundledContent(appLocale)
    .measures.slice(0, 1)
    .map((measure) => ({ ...measure, steps: [{ text: measure.summary, seconds: 2 }] }));
  await serveContentUpdate(page, appLocale, { measures });
  await openApp();
  await page.getByRole('tab', { name: t('tabs.practice') }).tap();
  await page.getByText(t('measures:stepCount', { count: 1 })).tap();
  await page.getByRole('button', { name: t('measures:practise'), exact: true }).tap();
  await expect(page.getByText(t('pointsEarned', { count: 5 }))).toBeVisible();
  await capture('measure-practised');
});
