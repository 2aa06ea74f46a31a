import { appendFileSync, writeFileSync } from 'node:fs';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { listenOnFreePort, LOOPBACK_HOST } from './loopback';
import { registerTeardown } from './teardown';

export interface ReceivedMail {
  recipients: string[];
  subject: string;
  text: string;
}

/** Appends each mail to `mailboxPath` as one line of JSON, for the workers to read. Returns the SMTP URL. */
export async function startSmtpListener(mailboxPath: string): Promise<string> {
  writeFileSync(mailboxPath, '');
  const listener = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, { envelope }, callback) => {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const recipients = envelope.rcptTo.map(({ address }) => address.toLowerCase());
        const mail: ReceivedMail = { recipients, subject, text };
        appendFileSync(mailboxPath, `${JSON.stringify(mail)}\n`);
        callback();
      }, callback);
    },
  });

  const port = await listenOnFreePort(listener.server);
  registerTeardown(() => listener.server.close());
  return `smtp://${LOOPBACK_HOST}:${port}`;
}
