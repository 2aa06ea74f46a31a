import { shareAsync } from 'expo-sharing';

import type { SharingService } from './types';

export function createSharingService(): SharingService {
  // The receiving app may read the file after this resolves, so it stays until `deleteTemporaryFiles`.
  return { shareFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType }) };
}
