import { composeAsync, isAvailableAsync } from 'expo-mail-composer';

import type { MailService } from './types';

export function createMailService(): MailService {
  return {
    async composeMail({ subject, attachmentUri }) {
      try {
        if (!(await isAvailableAsync())) return 'unavailable';
        // The result is ignored because Android reports `sent` even when the user cancels.
        await composeAsync({ subject, attachments: [attachmentUri] });
        return 'opened';
      } catch {
        return 'unavailable';
      }
    },
  };
}
