import { expect, test } from '../support/fixtures';
import { getButton, serializeSettings } from '../support/settings';

test('all of Home fits on a 390 x 844 screen', async ({ page, openApp }) => {
  await openApp({ storage: { settings: serializeSettings({}) } });

  await expect(page.getByText(/^Today’s task/)).toBeVisible();
  await expect(getButton(page, 'Community')).toBeInViewport({ ratio: 0.99 });
});

test('the longest tab label is not truncated at 320 dp', async ({ page, openApp }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp();

  const label = page.getByRole('tab', { name: 'Community' }).getByText('Community');

  expect(await label.evaluate(({ scrollWidth, clientWidth }) => scrollWidth - clientWidth)).toBe(0);
});
