import type { Page } from '@playwright/test';

import { createSilentMp3, getItemTitle, readBundledContent } from '../support/content';
import { expect, test } from '../support/fixtures';

function serveAudio(page: Page, meditationId: string, durationS: number) {
  return page.route(`**/media/audio/${meditationId}.m4a`, (route) =>
    route.fulfill({ contentType: 'audio/mpeg', body: createSilentMp3(durationS) }),
  );
}

test('meditation', async ({ page, device, appLocale, t, capture }) => {
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });
  const { meditations } = readBundledContent(appLocale);
  const getCard = (id: string) => page.getByRole('button', { name: `${getItemTitle(meditations, id)}, ` });
  const getDownloadButton = (action: 'start' | 'cancel' | 'remove', id: string) =>
    getButton(t(`meditation:download.${action}`, { title: getItemTitle(meditations, id) }));
  await serveAudio(page, 'arriving', 180);
  await serveAudio(page, 'towards-sleep', 1);
  await page.route('**/media/audio/sounds-around-you.m4a', () => undefined);

  await device.openApp();
  await getButton(t('sections.meditation')).tap();
  await capture('meditations');
  await getDownloadButton('start', 'arriving').tap();
  await getDownloadButton('start', 'sounds-around-you').tap();
  await capture('meditations-downloading');
  await getDownloadButton('cancel', 'sounds-around-you').tap();

  await getCard('towards-sleep').tap();
  await expect(getButton(t('done'))).toBeVisible();
  await capture('meditation-summary');
  await getButton(t('done')).tap();
  await capture('meditations-end');

  await device.setOnline(false);
  await getCard('room-for-fear').tap();
  await capture('meditation-load-failed');
  await getButton(t('close')).tap();
  await page.getByText(t('meditation:offlineTitle'), { exact: true }).scrollIntoViewIfNeeded();
  await capture('meditations-offline');

  await getCard('arriving').tap();
  await getButton(t('meditation:skipForward', { count: 15 })).tap();
  await getButton(t('meditation:skipForward', { count: 15 })).tap();
  await capture('meditation-player');
  await getDownloadButton('remove', 'arriving').tap();
  await capture('meditation-remove-download');
});
