import { DEFAULT_BREATHING_SETTINGS, EMPTY_PROGRESS, serializeStoredValue } from '@leeward/core';

import { expect, test } from '../support/fixtures';
import { getButton, serializeSettings } from '../support/settings';
import { emulateStorageState } from '../support/storageState';

test('home and help flow', async ({ page, openApp, t, capture }) => {
  const tapButton = (name: string) => page.getByRole('button', { name }).first().tap();
  await openApp();
  await expect(page.getByText(t('safetyNote.title'))).toBeVisible();
  await capture('home-first-launch');
  await tapButton(t('safetyNote.acknowledge'));
  await capture('home');

  await tapButton(t('helpNow'));
  await capture('help-now');
  await tapButton(t('help:readSilently'));
  await tapButton(t('next'));
  await capture('talk-down');
  await tapButton(t('help:feelBetter'));
  await capture('talk-down-ending');

  await tapButton(t('help:callSomeone'));
  await capture('emergency');
  await tapButton(t('emergency:changeCountry'));
  await capture('emergency-country-sheet');
  await page.getByRole('radio', { name: t('emergency:countries.other') }).tap();
  await capture('emergency-other-country');
  await page.getByText(t('emergency:firstEpisode')).scrollIntoViewIfNeeded();
  await capture('emergency-warning-signs');
  await tapButton(t('emergency:contact.add'));
  await tapButton(t('save'));
  await capture('trusted-contact-invalid');
});

test('help flow of a returning user', async ({ page, openApp, t, capture }) => {
  const lastUsed = { ...DEFAULT_BREATHING_SETTINGS, holdInS: 4, holdOutS: 4 };
  await openApp({
    path: '/help',
    storage: {
      settings: serializeSettings({ trustedContact: { name: 'Sam', number: '07700 900123' } }),
      breathing: serializeStoredValue({ lastUsed, presets: [] }),
      progress: serializeStoredValue({ ...EMPTY_PROGRESS, favouriteMeasureIds: ['ride-the-wave'] }),
    },
  });
  await expect(page.getByText(t('help:favouriteMeasures'))).toBeVisible();
  await capture('help-now-favourites');

  await getButton(page, t('emergency:title')).tap();
  await getButton(page, t('emergency:contact.edit')).scrollIntoViewIfNeeded();
  await capture('emergency-contact');
  await getButton(page, t('emergency:contact.edit')).tap();
  await capture('trusted-contact');
});

test('launch view', async ({ page, openApp, capture }) => {
  await emulateStorageState(page, 'loading', ['settings']);
  await openApp();
  await capture('home-loading');
});

test('unreadable storage', async ({ page, openApp, t, capture }) => {
  await emulateStorageState(page, 'unreadable', ['settings', 'points/2027-01']);
  await openApp();
  await expect(page.getByText(t('lock:unreadableBody'))).toBeVisible();
  await capture('lock-unreadable');

  await getButton(page, t('lock:unlock')).tap();
  await page.getByText(t('storage.unreadableTitle')).scrollIntoViewIfNeeded();
  await capture('home-unreadable');
});
