import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ page, openApp }) => {
  await openApp();
  await page.getByRole('button', { name: 'Breathing', exact: true }).tap();
});

test('acceptance check 3: 4-0-6-0 for 2 rounds skips the holds and earns 5 points', async ({
  page,
  device,
}) => {
  await page.getByRole('textbox', { name: 'Rounds' }).fill('2');

  await page.getByRole('button', { name: 'Start', exact: true }).tap();

  await expect(page.getByText('2 rounds', { exact: true })).toBeVisible({ timeout: 60_000 });
  await expect(page.getByText('+5 points', { exact: true })).toBeVisible();
  expect(await device.getSpokenTexts()).toEqual(['Breathe in', 'Breathe out', 'Breathe in', 'Breathe out']);
});

test('acceptance check 4: an inhale of 1 s disables Save and shows "At least 2 seconds"', async ({
  page,
}) => {
  await page.getByRole('textbox', { name: 'Inhale' }).fill('1');

  await expect(page.getByText('At least 2 seconds')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save preset' })).toBeDisabled();
});
