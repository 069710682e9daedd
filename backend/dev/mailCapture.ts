import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import type { Mail } from '../src/core/mailer.js';

export interface MailCapture {
  smtpUrl: string;
  /** Oldest first. */
  mails: Mail[];
  findSignInCode(email: string): string | undefined;
  close(): Promise<void>;
}

/** Starts an SMTP server on loopback that keeps each mail in memory. */
export async function startMailCapture(): Promise<MailCapture> {
  const mails: Mail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, finish) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        mails.push(...envelope.rcptTo.map(({ address }) => ({ to: address, subject, text })));
        finish();
      }, finish);
    },
  });
  smtpServer.on('error', (error) =>
    console.error('SMTP capture connection failed:', error.message),
  );
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mails,
    findSignInCode: (email) =>
      mails.findLast((mail) => mail.to === email)?.subject.match(/\d{6}/)?.[0],
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
