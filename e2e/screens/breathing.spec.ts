import { test } from '../support/fixtures';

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
  await tapButton(t('close'));

  await tapButton(t('start'));
  await capture('breathing-session');
  await tapButton(t('pause'));
  await capture('breathing-session-paused');
  await tapButton(t('stop'));
  await capture('breathing-summary');
});
