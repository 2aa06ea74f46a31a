import { expect, test } from '../support/fixtures';

test('a first launch without a network offers Help now', async ({ page, device, openApp, t }) => {
  await device.setOnline(false);

  await openApp();

  await expect(page.getByRole('button', { name: t('helpNow') }).first()).toBeVisible();
});

test('the server publishes the shipped content', async ({ api }) => {
  const response = await api.get('/content', { params: { locale: 'en' } });

  expect((await response.json()).chapters).toHaveLength(18);
});
