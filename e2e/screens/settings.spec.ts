import { serializeStoredValue } from '@leeward/core';

import backup from '../../packages/core/src/store/localData/fixtures/backup-v1.json';
import storeVersion1 from '../../packages/core/src/store/localData/fixtures/store-v1.json';
import { buildEvent } from '../../packages/core/src/store/localData/testing/testRecords';
import { expect, test } from '../support/fixtures';
import { chooseFile, getButton, serializeSettings } from '../support/settings';
import { emulateStorageState } from '../support/storageState';

test('settings', async ({ page, openApp, t, capture }) => {
  await openApp();
  await getButton(page, t('home:settings')).tap();
  await capture('settings');
  await page.getByText(/^Version/).scrollIntoViewIfNeeded();
  await capture('settings-end');

  const sheetTitles = {
    language: t('settings:language'),
    theme: t('settings:theme'),
    'safety-note': t('settings:safetyNote'),
    delete: t('settings:deleteData.title'),
  };
  for (const [name, title] of Object.entries(sheetTitles)) {
    await getButton(page, title).tap();
    await capture(`settings-${name}`);
    await getButton(page, t('close')).tap();
  }

  await getButton(page, t('settings:privacy.title')).tap();
  await capture('settings-privacy');
});

test.describe('without voices', () => {
  test.use({ hasVoices: false });

  test('voice hint', async ({ page, openApp, t, capture }) => {
    await openApp();
    await getButton(page, t('home:settings')).tap();
    await page.getByText(t('settings:voice.missing')).scrollIntoViewIfNeeded();
    await capture('settings-no-voice');
  });
});

test('backup and restore', async ({ page, openApp, t, capture }) => {
  await openApp();
  await getButton(page, t('home:settings')).tap();
  await getButton(page, t('backup:title')).tap();
  await capture('backup');

  await chooseFile(getButton(page, t('backup:choose')), 'date,anxiety_level');
  await expect(page.getByText(t('backup:rejectedTitle'))).toBeVisible();
  await capture('backup-rejected');

  await page.evaluate(() => localStorage.setItem('diary/2026-01', '{'));
  await getButton(page, t('backup:create')).tap();
  await capture('backup-incomplete');
  await getButton(page, t('close')).tap();
  await getButton(page, t('storage.setAside')).tap();

  await chooseFile(getButton(page, t('backup:choose')), JSON.stringify(backup));
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('backup-preview');
  await getButton(page, t('backup:preview.confirm')).tap();
  await expect(page.getByText(t('backup:restoredTitle'))).toBeVisible();
  await capture('backup-restored');
});

test('slow backup file', async ({ page, openApp, t, capture }) => {
  await openApp();
  await page.evaluate(() => {
    File.prototype.text = () => new Promise(() => undefined);
  });
  await getButton(page, t('home:settings')).tap();
  await getButton(page, t('backup:title')).tap();
  await chooseFile(getButton(page, t('backup:choose')), JSON.stringify(backup));
  await capture('backup-progress');
});

test('lock screen', async ({ page, device, openApp, t, capture }) => {
  device.setAuthenticationOutcome('cancelled');
  await openApp({ storage: { settings: serializeSettings({ appLock: true }) } });
  await capture('lock');

  await getButton(page, t('helpNow')).tap();
  await getButton(page, t('emergency:title')).tap();
  await Promise.all([page.waitForEvent('dialog'), getButton(page, t('emergency:contact.add')).tap()]);
  await capture('lock-from-help');
});

test('points', async ({ page, openApp, t, capture }) => {
  const pointsCard = page.getByRole('button', { name: t('home:streak', { count: 0 }) });
  await page.clock.install({ time: '2027-01-08T12:00:00Z' });
  await openApp();
  await pointsCard.tap();
  await capture('points-empty');

  const hourMs = 3_600_000;
  const events = [
    ...storeVersion1['points/2027-01'].data,
    buildEvent(21 * hourMs, 'diary', '2027-01-07', '2027-01-07'),
    buildEvent(8 * hourMs, 'practise', 'five-senses', '2027-01-08'),
    buildEvent(9 * hourMs, 'task', 'first-breathing-round', '2027-01-08'),
  ];
  await openApp({
    storage: {
      ...storeVersion1,
      settings: serializeSettings({}),
      'points/2027-01': serializeStoredValue(events),
    },
  });
  await pointsCard.tap();
  await capture('points');
  await page
    .getByRole('heading', { name: t('today'), exact: true })
    .evaluate((heading) => heading.scrollIntoView());
  await capture('points-history');
});

test('loading points', async ({ page, openApp, t, capture }) => {
  await emulateStorageState(page, 'loading', ['points/2027-01']);
  await openApp();
  await page.getByRole('button', { name: t('home:streak', { count: 0 }) }).tap();
  await capture('points-loading');
});
