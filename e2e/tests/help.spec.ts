import { expect, test } from '../support/fixtures';

test('acceptance check 1: a fresh offline install speaks the talk-down and logs the episode', async ({
  page,
  device,
  openApp,
}) => {
  await device.setOnline(false);
  await openApp();

  await page.getByRole('button', { name: 'Help now' }).tap();
  await page.getByRole('button', { name: 'Start', exact: true }).tap();
  await expect(page.getByText(/^Chest pain, or symptoms/)).toBeVisible({ timeout: 15_000 });
  await expect
    .poll(device.getSpokenTexts)
    .toEqual([expect.stringMatching(/one small step/), expect.stringMatching(/^Chest pain/)]);

  await page.getByRole('button', { name: 'I feel better' }).tap();
  await page.getByRole('button', { name: 'Log this episode?' }).tap();
  await expect(page.getByRole('switch', { name: 'I had a panic attack' })).toBeChecked();
  await page.getByRole('button', { name: 'Save entry' }).tap();

  await expect
    .poll(() => page.evaluate(() => Object.values(localStorage).join()))
    .toContain('"episode":true');
});

test('the help link opens Help now', async ({ page, openApp }) => {
  await openApp({ path: '/help' });

  await expect(page.getByRole('button', { name: 'Read silently' })).toBeVisible();
});
