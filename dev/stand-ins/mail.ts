import type { MailService } from '@leeward/mobile/src/services/types';

export interface InMemoryMail extends MailService {
  composedMails: Parameters<MailService['composeMail']>[0][];
  setAccountAvailable: (isAvailable: boolean) => void;
}

export function createInMemoryMail(): InMemoryMail {
  const composedMails: InMemoryMail['composedMails'] = [];
  let hasAccount = true;

  return {
    composedMails,
    setAccountAvailable: (isAvailable) => {
      hasAccount = isAvailable;
    },
    composeMail: (mail) => {
      if (!hasAccount) return Promise.resolve('unavailable');
      composedMails.push(mail);
      return Promise.resolve('opened');
    },
  };
}
