import type { Email, Mailer } from '../src/mail/mailer.ts';

/** Prints each email, and with it each sign-in code, instead of sending it. */
export class LoggingMailer implements Mailer {
  async send({ to, subject, text }: Email): Promise<void> {
    console.log(`\nEmail to ${to}: ${subject}\n${text.replace(/^/gm, '  | ')}\n`);
  }
}
