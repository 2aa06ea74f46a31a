import { Linking } from 'react-native';

import type { LinkService } from './types';

const SUPPORTED_SCHEME_PATTERN = /^(tel|sms|https):/i;

export function createLinkService(): LinkService {
  return {
    // canOpenURL is not consulted: it refuses schemes that the manifest does not declare, tel: included.
    async openUrl(url) {
      if (!SUPPORTED_SCHEME_PATTERN.test(url)) return false;
      try {
        await Linking.openURL(url);
        return true;
      } catch {
        return false;
      }
    },
  };
}
