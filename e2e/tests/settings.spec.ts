import { readFile } from 'node:fs/promises';

import storeVersion1 from '../../packages/core/src/store/localData/fixtures/store-v1.json';
import { expect, test } from '../support/fixtures';
import { chooseFile, getButton, serializeSettings, tapButtons } from '../support/settings';

const USED_STORAGE = { ...storeVersion1, settings: serializeSettings({}) };

test('a backup moves the data to a second phone', async ({ page, openApp, createDevice }) => {
  await openApp({ storage: USED_STORAGE });
  const pendingDownload = page.waitForEvent('download');
  await tapButtons(page, 'Settings', 'Backup and restore', 'Make a backup');
  const download = await pendingDownload;
  expect(download.suggestedFilename()).toMatch(/^leeward-backup-\d{4}-\d\d-\d\d\.json$/);

  const { page: secondPage, openApp: openSecondApp } = await createDevice();
  await openSecondApp();
  await tapButtons(secondPage, 'Settings', 'Backup and restore');
  await chooseFile(
    getButton(secondPage, 'Restore from a file'),
    await readFile(await download.path(), 'utf8'),
  );
  await tapButtons(secondPage, 'Restore', 'Done');

  await expect(getButton(secondPage, '30 points')).toBeVisible();
  await secondPage.getByRole('tab', { name: 'Diary' }).tap();
  await secondPage.getByRole('tab', { name: 'History' }).tap();
  await expect(secondPage.getByText('A calm evening')).toBeVisible();
});

test('the app lock hides the app after a visit to the background', async ({ page, device, openApp }) => {
  await openApp();
  await tapButtons(page, 'Settings');
  const lockSwitch = page.getByRole('switch', { name: 'App lock' });
  await lockSwitch.tap();
  await expect(lockSwitch).toBeChecked();

  await device.setActivity('background');
  await device.setActivity('active');
  await expect(page.getByText('Trusted contact')).toBeHidden();

  await tapButtons(page, 'Unlock');
  await expect(lockSwitch).toBeVisible();
});

test('the help link does not bypass the app lock', async ({ page, openApp }) => {
  await openApp({ path: '/help', storage: storeVersion1 });
  await tapButtons(page, 'Close');

  await expect(page.getByRole('heading', { name: 'Leeward is locked' })).toBeVisible();
  await expect(page.getByRole('tab', { includeHidden: true })).toHaveCount(0);
});

test('the chosen language survives a restart', async ({ page, openApp }) => {
  await openApp();
  await tapButtons(page, 'Settings', 'Language');
  await page.getByRole('radio', { name: 'Deutsch' }).tap();
  await expect(page.getByRole('heading', { name: 'Einstellungen' })).toBeVisible();

  await openApp();
  await expect(getButton(page, 'Soforthilfe')).toBeVisible();
});

test('the dark theme overrides a light phone', async ({ page, openApp }) => {
  await openApp();
  await tapButtons(page, 'Settings', 'Theme');
  await page.getByRole('radio', { name: 'Dark' }).tap();

  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS('color', 'rgb(255, 255, 255)');
});

test('Delete local data leaves nothing in storage', async ({ page, openApp }) => {
  await openApp({ storage: USED_STORAGE });
  await tapButtons(page, 'Settings', 'Delete local data', 'Delete everything');

  await expect(getButton(page, '0 points')).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});

test('the points history continues into earlier months', async ({ page, openApp }) => {
  await openApp({ storage: USED_STORAGE });
  await tapButtons(page, '30 points');

  await expect(page.getByRole('heading', { name: '31 Dec 2026' })).toBeVisible();
});
