import type { SharingService } from '@leeward/mobile/src/services/types';

export interface InMemorySharing extends SharingService {
  sharedFiles: Parameters<SharingService['shareFile']>[0][];
  setFailing: (isFailing: boolean) => void;
}

export function createInMemorySharing(): InMemorySharing {
  const sharedFiles: InMemorySharing['sharedFiles'] = [];
  let shouldFail = false;

  return {
    sharedFiles,
    setFailing: (isFailing) => {
      shouldFail = isFailing;
    },
    shareFile: (file) => {
      if (shouldFail) return Promise.reject(new Error('Injected sharing failure.'));
      sharedFiles.push(file);
      return Promise.resolve();
    },
  };
}
