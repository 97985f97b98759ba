import { createTransport } from 'nodemailer';
import type { Config } from '../config.ts';

// Shorter than the app's 15-second request timeout, so that it receives the failure.
const SMTP_TIMEOUT_MS = 10_000;

export interface Email {
  to: string;
  subject: string;
  text: string;
  html: string;
  headers?: Record<string, string>;
}

export interface Mailer {
  send(email: Email): Promise<void>;
}

export function createSmtpMailer(config: Pick<Config, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  const { username, password } = new URL(config.SMTP_URL);
  const hasCredentials = username !== '' || password !== '';
  const transport = createTransport({
    url: config.SMTP_URL,
    // Without this, `smtp://` sends the password in clear to a server that offers no STARTTLS.
    ...(hasCredentials && { requireTLS: true }),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send(email) {
      await transport.sendMail({ ...email, from: config.MAIL_FROM });
    },
  };
}
