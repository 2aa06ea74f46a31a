import { Linking } from 'react-native';

import { createLinkService } from './links';

const links = createLinkService();

beforeEach(() => {
  jest.spyOn(Linking, 'canOpenURL').mockResolvedValue(false);
  jest.spyOn(Linking, 'openURL').mockReset().mockResolvedValue(true);
});

test.each(['tel:112', 'sms:85258', 'https://example.org'])(
  'opens %s although canOpenURL refuses it',
  async (url) => {
    await expect(links.openUrl(url)).resolves.toBe(true);
    expect(Linking.openURL).toHaveBeenCalledWith(url);
  },
);

test('resolves with false when no app handles the URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('No activity found.'));
  await expect(links.openUrl('tel:112')).resolves.toBe(false);
});

test('does not open another scheme', async () => {
  await expect(links.openUrl('file:///cache/exports/diary.csv')).resolves.toBe(false);
  expect(Linking.openURL).not.toHaveBeenCalled();
});
