import { expect, test } from '../support/fixtures';

test('breathing', async ({ page, openApp, t, capture }) => {
  const tapButton = (name: string) => page.getByRole('button', { name, exact: true }).tap();
  await openApp();
  await tapButton(t('sections.breathing'));
  await capture('breathing-setup');
  const inhaleInput = page.getByRole('textbox', { name: t('breathing:fields.inhaleS') });
  await inhaleInput.fill('1');
  await capture('breathing-setup-invalid');
  await inhaleInput.fill('4');
  await tapButton(t('breathing:savePreset'));
  await capture('breathing-preset-sheet');
  await page.getByRole('textbox', { name: t('breathing:presetName') }).fill('Bus');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('save') })
    .tap();
  await tapButton(t('breathing:editPreset'));
  await capture('breathing-preset-edit');
  await tapButton(t('close'));

  await page.getByRole('radio', { name: t('breathing:patterns.box') }).tap();
  await page.getByText(t('breathing:caution')).scrollIntoViewIfNeeded();
  await expect(page.getByText(t('breathing:presetSaved'))).toBeHidden();
  await capture('breathing-setup-caution');
  await page.getByRole('radio', { name: t('breathing:patterns.evening') }).tap();

  await tapButton(t('start'));
  await capture('breathing-session');
  await tapButton(t('pause'));
  await capture('breathing-session-paused');
  await tapButton(t('stop'));
  await capture('breathing-summary');
});
