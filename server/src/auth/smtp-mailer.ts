import { createTransport } from 'nodemailer';
import type { Config } from '../config/config.ts';
import type { Mailer } from './mailer.ts';

// Nodemailer waits minutes by default, and the app abandons a request after 15 seconds.
const SMTP_STEP_TIMEOUT_MS = 4_000;

export function createSmtpMailer(config: Pick<Config, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  const transport = createTransport({
    url: config.SMTP_URL,
    dnsTimeout: SMTP_STEP_TIMEOUT_MS,
    connectionTimeout: SMTP_STEP_TIMEOUT_MS,
    greetingTimeout: SMTP_STEP_TIMEOUT_MS,
    socketTimeout: SMTP_STEP_TIMEOUT_MS,
  });
  return {
    async sendMail(message): Promise<void> {
      await transport.sendMail({ from: config.MAIL_FROM, ...message });
    },
  };
}
