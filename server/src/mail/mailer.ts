import { createTransport } from 'nodemailer';
import type { Config } from '../config.ts';
import { MINUTE_MS } from '../utils/time.ts';

// Shorter than the app's 15-second request timeout, so that it receives the failure.
const REQUEST_REPLY_TIMEOUT_MS = 10_000;
const CONNECTION_TIMEOUT_MS = 10_000;

/**
 * RFC 5321 gives a server 10 minutes to acknowledge a message. It may deliver the message before
 * then, so a sender that stops waiting and retries sends a duplicate.
 */
export const JOB_SEND_TIMEOUT_MS = 10 * MINUTE_MS;

export const SMTP_POOL_SIZE = 8;

type SmtpConfig = Pick<Config, 'SMTP_URL' | 'MAIL_FROM'>;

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

interface TransportOptions {
  url: string;
  requireTLS?: boolean;
  connectionTimeout: number;
  greetingTimeout: number;
}

function buildTransportOptions({ SMTP_URL }: SmtpConfig): TransportOptions {
  const { username, password } = new URL(SMTP_URL);
  const hasCredentials = username !== '' || password !== '';
  return {
    url: SMTP_URL,
    // Without this, `smtp://` sends the password in clear to a server that offers no STARTTLS.
    ...(hasCredentials && { requireTLS: true }),
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: CONNECTION_TIMEOUT_MS,
  };
}

/** For requests. Each email has its own connection, so a sign-in code never waits behind a job. */
export function createSmtpMailer(config: SmtpConfig): Mailer {
  const transport = createTransport({
    ...buildTransportOptions(config),
    socketTimeout: REQUEST_REPLY_TIMEOUT_MS,
  });
  return {
    async send(email) {
      await transport.sendMail({ ...email, from: config.MAIL_FROM });
    },
  };
}

/** For jobs. Its connections keep the process alive until `close` is called. */
export function createPooledSmtpMailer(config: SmtpConfig): Mailer & { close(): void } {
  const transport = createTransport({
    ...buildTransportOptions(config),
    pool: true,
    maxConnections: SMTP_POOL_SIZE,
    socketTimeout: JOB_SEND_TIMEOUT_MS,
  });
  return {
    async send(email) {
      // The signal also covers the wait for a free connection.
      const signal = AbortSignal.timeout(JOB_SEND_TIMEOUT_MS);
      await transport.sendMail({ ...email, from: config.MAIL_FROM, signal });
    },
    close: () => transport.close({ force: true }),
  };
}
