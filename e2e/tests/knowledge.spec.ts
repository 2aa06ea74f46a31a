import { expect, test } from '../support/fixtures';

test('acceptance check 8: reading a chapter twice on one day earns 10 points once', async ({
  page,
  openApp,
}) => {
  async function readChapter(expectedToast: string) {
    await page.getByRole('button', { name: /^Fear and the brain/ }).tap();
    await page.getByRole('heading', { name: 'Sources' }).scrollIntoViewIfNeeded();
    await expect(page.getByText(expectedToast, { exact: true })).toBeVisible();
    await page.getByRole('button', { name: 'Back', exact: true }).tap();
  }
  await page.clock.setSystemTime('2027-01-08T12:00:00Z');
  await openApp();
  await page.getByRole('tab', { name: 'Knowledge' }).tap();

  await readChapter('Chapter read · +10 points');
  await readChapter('Chapter read');

  await page.getByRole('tab', { name: 'Home' }).tap();
  await expect(page.getByRole('button', { name: /^10 points/ })).toBeVisible();
});

test('the server accepts chapter feedback', async ({ page, openApp }) => {
  await openApp();
  await page.getByRole('tab', { name: 'Knowledge' }).tap();
  await page.getByRole('button', { name: /^Read next/ }).tap();

  await page.getByRole('button', { name: 'Not really' }).tap();
  await page.getByRole('textbox').fill('More examples, please.');
  await page.getByRole('button', { name: 'Send' }).tap();

  await expect(page.getByText('Your feedback was sent.')).toBeVisible();
});
