import type { Clock } from '../src/context.ts';
import type { Email, Mailer } from '../src/mail/mailer.ts';

/** Follows real time until a test advances or freezes it. */
export class TestClock implements Clock {
  private offsetMs = 0;
  private frozenTimeMs: number | undefined;

  now(): Date {
    return new Date((this.frozenTimeMs ?? Date.now()) + this.offsetMs);
  }

  advance(durationMs: number): void {
    this.offsetMs += durationMs;
  }

  freeze(instant: Date | string = this.now()): void {
    this.frozenTimeMs = new Date(instant).getTime();
    this.offsetMs = 0;
  }

  reset(): void {
    this.frozenTimeMs = undefined;
    this.offsetMs = 0;
  }
}

export class FakeMailer implements Mailer {
  sentEmails: Email[] = [];
  isFailing = false;

  async send(email: Email): Promise<void> {
    if (this.isFailing) {
      throw new Error('FakeMailer.isFailing is true');
    }
    this.sentEmails.push(email);
  }

  getLatestCode(to: string): string {
    const code = this.sentEmails.findLast((email) => email.to === to)?.text.match(/^\d{6}$/m)?.[0];
    if (!code) {
      throw new Error(`the latest email to ${to} is missing or has no code`);
    }
    return code;
  }

  reset(): void {
    this.sentEmails = [];
    this.isFailing = false;
  }
}
