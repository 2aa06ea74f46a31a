import { expect, test } from '../support/fixtures';

test('first launch', async ({ page, openApp, capture, t }) => {
  await openApp();
  await expect(page.getByRole('button', { name: t('helpNow') }).first()).toBeVisible();

  await capture('first-launch');
});
