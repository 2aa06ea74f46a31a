import { expect, test } from '../support/fixtures';

const FIRST_CUE = 'Welcome. For three minutes, there is nowhere else you need to be.';

test.beforeEach(async ({ page, openApp }) => {
  await openApp();
  await page.getByRole('button', { name: 'Meditation', exact: true }).tap();
});

test('a streamed meditation continues from where the seek bar is released', async ({
  page,
  getSpokenTexts,
}) => {
  await page.getByRole('button', { name: /^Arriving/ }).tap();
  await expect.poll(getSpokenTexts).toContain(FIRST_CUE);

  await page.getByRole('slider', { name: 'Position' }).click();

  await expect(page.getByRole('slider', { name: 'Position' })).toHaveAttribute(
    'aria-valuetext',
    /^1:(3[2-9]|[45])/,
  );
});

test('a downloaded meditation plays after an offline launch', async ({ page, device }) => {
  await page.getByRole('button', { name: 'Download: Arriving' }).tap();
  await expect(page.getByText('Downloaded', { exact: true })).toBeVisible();

  await device.setOnline(false);
  await device.openApp();
  await page.getByRole('button', { name: 'Meditation', exact: true }).tap();
  await page.getByRole('button', { name: /^Arriving/ }).tap();

  await expect.poll(device.getSpokenTexts).toContain(FIRST_CUE);
});

test('Retry plays a meditation whose audio failed to load', async ({ page, getSpokenTexts }) => {
  await page.route('**/arriving.m4a', (route) => route.fulfill({ status: 503 }));
  await page.getByRole('button', { name: /^Arriving/ }).tap();
  await expect(page.getByText('Couldn’t load audio')).toBeVisible();

  await page.unroute('**/arriving.m4a');
  await page.getByRole('button', { name: 'Retry' }).tap();

  await expect.poll(getSpokenTexts).toContain(FIRST_CUE);
});
