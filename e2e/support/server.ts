import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';
import { execa } from 'execa';

import type { ServerDetails } from '../setup/server';
import type { ReceivedMail } from '../setup/smtp';

export interface Server {
  getApiUrl: () => string;
  /** Waits until `address` has received `minimumCount` mails, and returns the latest. */
  getLastMail: (address: string, minimumCount?: number) => Promise<ReceivedMail>;
  /** Runs manage.py against this run's database, and returns its standard output. */
  runManagementCommand: (...args: string[]) => Promise<string>;
}

/** Returns null when the run has no server. */
export function getServerDetails(): ServerDetails | null {
  return JSON.parse(process.env.E2E_SERVER_DETAILS ?? 'null') as ServerDetails | null;
}

function readMails(mailboxPath: string, address: string): ReceivedMail[] {
  const completeLines = readFileSync(mailboxPath, 'utf8').split('\n').slice(0, -1);
  return completeLines
    .map((line) => JSON.parse(line) as ReceivedMail)
    .filter((mail) => mail.recipients.includes(address.toLowerCase()));
}

function requireServerDetails(): ServerDetails {
  const details = getServerDetails();
  if (!details) throw new Error('This test needs the server. Unset E2E_SKIP_SERVER.');
  return details;
}

export const serverControls: Server = {
  getApiUrl: () => requireServerDetails().apiUrl,
  getLastMail: async (address, minimumCount = 1) => {
    const { mailboxPath } = requireServerDetails();
    await expect
      .poll(() => readMails(mailboxPath, address).length, `mail count of ${address}`)
      .toBeGreaterThanOrEqual(minimumCount);
    return readMails(mailboxPath, address).at(-1) as ReceivedMail;
  },
  runManagementCommand: async (...args) => {
    const { python } = requireServerDetails();
    const { stdout } = await execa(python.executable, ['manage.py', ...args], python.options);
    return stdout;
  },
};
