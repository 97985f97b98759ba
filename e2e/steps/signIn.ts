import { expect, type Device } from '../support/fixtures';
import type { TestServer } from '../support/startTestServer';

/** Leads from Welcome to the result of "Send code". */
export async function submitEmail(app: Device, email: string): Promise<void> {
  await app.getByRole('button', { name: 'Continue with email' }).click();
  await app.getByRole('textbox', { name: 'Email' }).fill(email);
  await app.getByRole('button', { name: 'Send code' }).click();
}

export async function enterCode(app: Device, code: string): Promise<void> {
  await app.getByRole('textbox', { name: 'Six-digit code' }).fill(code);
}

/** Signs in from Welcome with the emailed code. */
export async function signIn(app: Device, server: TestServer, email: string): Promise<void> {
  await submitEmail(app, email);
  await expect(app.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  await enterCode(app, server.mailer.getLatestCode(email.trim().toLowerCase()));
}
