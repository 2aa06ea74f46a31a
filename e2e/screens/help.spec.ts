import { expect, test } from '../support/fixtures';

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
