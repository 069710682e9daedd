import nodemailer from 'nodemailer';

import type { Config } from '../config.js';
import { createOutageError } from './errors.js';

// The app times out at 15 s, and must receive the 503 before then.
const SMTP_TIMEOUT_MS = 6000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

export function createSmtpMailer(config: Config): Mailer {
  const transport = nodemailer.createTransport({
    url: config.SMTP_URL,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(mail) {
      try {
        await transport.sendMail({ from: config.MAIL_FROM, ...mail });
      } catch (error) {
        throw createOutageError('The mail server', error);
      }
    },
  };
}
