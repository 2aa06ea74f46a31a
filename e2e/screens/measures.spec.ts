import { serializeStoredValue } from '@leeward/core';

import { getItemTitle, readBundledContent } from '../support/content';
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

  const json = { ...content, version: content.version + 1, measures: [] };
  await page.route('**/content?*', (route) => route.fulfill({ json }));
  await device.setOnline(true);
  await expect(page.getByText(t('measures:missingTitle'))).toBeVisible();
  await capture('measure-removed');
});
