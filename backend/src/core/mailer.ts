import nodemailer from 'nodemailer';
import { z } from 'zod';

import type { Config } from '../config.js';
import { createOutageError, createValidationError } from './errors.js';
import { logError } from './logger.js';

// The app times out at 15 s, and must receive the 503 before then.
const SMTP_TIMEOUT_MS = 6000;

const rejectedRecipientErrorSchema = z.union([
  // Status 5.7.x is a policy refusal, such as a missing SMTP login, whatever the recipient.
  z.object({
    command: z.literal('RCPT TO'),
    response: z.string().regex(/^(501|550|553)[ -](?!5\.7\.)/),
  }),
  // Nodemailer refuses some addresses itself.
  z.object({ command: z.literal('API'), rejected: z.array(z.unknown()).min(1) }),
]);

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
        if (rejectedRecipientErrorSchema.safeParse(error).success) {
          logError('The mail server rejected a recipient', error);
          throw createValidationError('email', 'The mail server does not accept this address');
        }
        throw createOutageError('The mail server', error);
      }
    },
  };
}
