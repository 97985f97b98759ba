import { expect, type Device } from '../support/fixtures';

/** Leads from a tab to Settings. */
export async function openSettings(app: Device): Promise<void> {
  await app.getByRole('button', { name: 'Your profile' }).click();
  await app.getByRole('button', { name: 'Settings' }).click();
}

/** Leads from the deletion screen to Welcome. */
export async function confirmDeletion(app: Device): Promise<void> {
  await app.getByRole('button', { name: 'Delete account' }).click();
  await app.getByRole('button', { name: 'Delete for good' }).click();
  await expect(app.getByText('Your account is deleted')).toBeVisible();
  await expect(app.getByRole('button', { name: 'Continue with email' })).toBeVisible();
}

/** Leads from Settings to the code screen. */
export async function requestEmailChange(app: Device, email: string): Promise<void> {
  await app.getByRole('button', { name: 'Change email' }).click();
  await app.getByRole('textbox', { name: 'New email' }).fill(email);
  await app.getByRole('button', { name: 'Send code' }).click();
  await expect(app.getByRole('heading', { name: 'Check your email' })).toBeVisible();
}
