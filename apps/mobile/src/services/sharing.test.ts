import { shareAsync } from 'expo-sharing';

import { createSharingService } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE = { uri: 'file:///cache/exports/diary.csv', mimeType: 'text/csv' };

test('passes the MIME type, which Android needs', async () => {
  await createSharingService().shareFile(FILE);
  expect(shareAsync).toHaveBeenCalledWith(FILE.uri, { mimeType: 'text/csv' });
});

test('rejects when the share sheet cannot open', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Another share request is in progress.'));
  await expect(createSharingService().shareFile(FILE)).rejects.toThrow('in progress');
});
