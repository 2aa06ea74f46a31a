import type { SharingService } from '@leeward/mobile/src/services/types';

import type { BrowserFiles } from './files';

/** A download stands in for the share sheet. */
export function createBrowserSharing(files: BrowserFiles): SharingService {
  return {
    shareFile: ({ uri }) => {
      const fileName = files.getFileName(uri);
      if (!fileName) return Promise.reject(new Error(`No file exists at ${uri}.`));
      Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
      return Promise.resolve();
    },
  };
}
