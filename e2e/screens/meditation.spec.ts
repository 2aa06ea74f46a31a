import type { Page } from '@playwright/test';

import { createSilentMp3, getItemTitle, readBundledContent, serveContentUpdate } from '../support/content';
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

test('meditation on a failing connection', async ({ page, openApp, appLocale, t, capture }) => {
  const title = getItemTitle(readBundledContent(appLocale).meditations, 'sounds-around-you');
  await page.route('**/media/audio/*', (route) => route.abort());
  await openApp();
  await page.getByRole('button', { name: t('sections.meditation'), exact: true }).tap();
  await page.getByRole('button', { name: `${title}, ` }).tap();
  await page.getByRole('button', { name: t('meditation:download.start', { title }) }).tap();
  await expect(page.getByText(t('meditation:download.failed'))).toBeVisible();
  await capture('meditation-download-failed');

  await page.route('**/media/audio/*', () => undefined);
  await page.getByRole('button', { name: t('retry') }).tap();
  await capture('meditation-loading');
});

test('a narrated recording replaces a download', async ({ page, device, appLocale, t, capture }) => {
  const meditations = readBundledContent(appLocale)
    .meditations.filter(({ id }) => id === 'arriving')
    .map((meditation) => ({
      ...meditation,
      narrated: true,
      durationS: 5,
      audioUrl: 'media/audio/narrated.m4a',
    }));
  const title = getItemTitle(meditations, 'arriving');
  await serveAudio(page, 'arriving', 1);
  await serveAudio(page, 'narrated', 8);
  await device.openApp();
  await page.getByRole('button', { name: t('sections.meditation'), exact: true }).tap();
  await page.getByRole('button', { name: t('meditation:download.start', { title }) }).tap();
  await expect(page.getByText(t('meditation:download.finished'))).toBeVisible();

  await device.setOnline(false);
  await serveContentUpdate(page, appLocale, { meditations });
  await device.setOnline(true);
  await expect(page.getByText(t('meditation:download.outdated'))).toBeVisible();
  await capture('meditations-outdated');

  await page.getByRole('button', { name: `${title}, ` }).tap();
  await capture('meditation-narrated');
  await page.getByText(t('pointsEarned', { count: 10 })).waitFor();
  await capture('meditation-completed');
});

test('the list without meditations', async ({ page, openApp, appLocale, t, capture }) => {
  await serveContentUpdate(page, appLocale, { meditations: [] });
  await openApp();
  await page.getByRole('button', { name: t('sections.meditation'), exact: true }).tap();
  await expect(page.getByText(t('meditation:emptyTitle'))).toBeVisible();
  await capture('meditations-empty');
});

test.describe('without a voice', () => {
  test.use({ hasVoices: false });

  test('meditation', async ({ page, openApp, appLocale, t, capture }) => {
    const title = getItemTitle(readBundledContent(appLocale).meditations, 'kindness');
    await serveAudio(page, 'kindness', 60);
    await openApp();
    await page.getByRole('button', { name: t('sections.meditation'), exact: true }).tap();
    await page.getByRole('button', { name: `${title}, ` }).tap();
    await page.getByText(t('meditation:voiceUnavailable')).waitFor();
    await capture('meditation-voice-unavailable');
  });
});
