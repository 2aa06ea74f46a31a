import { expect, test } from '../support/fixtures';
import { getButton, serializeSettings, tapButtons } from '../support/settings';

test('acceptance check 1: a fresh offline install speaks the talk-down and logs the episode', async ({
  page,
  device,
  openApp,
}) => {
  await device.setOnline(false);
  await openApp();

  await page.getByRole('button', { name: 'Help now' }).tap();
  await page.getByRole('button', { name: 'Start', exact: true }).tap();
  await expect
    .poll(async () => (await device.getSpokenTexts()).slice(0, 2))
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

test('a locked app runs the talk-down and logs the episode after unlocking', async ({ page, openApp }) => {
  await openApp({ storage: { settings: serializeSettings({ appLock: true }) } });

  await tapButtons(page, 'Help now', 'At night', 'I feel better', 'Log this episode?', 'Save entry');

  await expect(page.getByText('Logged', { exact: true })).toBeVisible();
});

test('breathing after the talk-down for public places stays silent', async ({ page, device, openApp }) => {
  await openApp({ path: '/help' });

  await tapButtons(page, 'In public', 'Next', 'I feel better', 'Breathe slowly', 'Stop', 'Breathe again');

  await expect(getButton(page, 'Turn the voice on')).toBeVisible();
  expect(await device.getSpokenTexts()).toEqual([]);
});
