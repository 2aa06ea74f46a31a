import type { LinkService } from '@leeward/mobile/src/services/types';

export interface InMemoryLinks extends LinkService {
  openedUrls: string[];
  /** False simulates a device with no app for the URL, such as a tablet that cannot call. */
  setHandlerAvailable: (isAvailable: boolean) => void;
}

export function createInMemoryLinks(): InMemoryLinks {
  const openedUrls: string[] = [];
  let hasHandler = true;

  return {
    openedUrls,
    setHandlerAvailable: (isAvailable) => {
      hasHandler = isAvailable;
    },
    openUrl: (url) => {
      if (hasHandler) openedUrls.push(url);
      return Promise.resolve(hasHandler);
    },
  };
}
