import type { Device } from '../support/Device';
import { expect } from '../support/fixtures';

/** Opens the first case on the Staff screen. */
export async function openStaffCase(app: Device): Promise<void> {
  await app
    .getByRole('button', { name: /\d reports?,/ })
    .first()
    .click();
  await expect(app.getByText('As reported')).toBeVisible();
}

export async function openActionSheet(app: Device, actionLabel: string): Promise<void> {
  await app.getByRole('button', { name: /^(Decide|Change decision)$/ }).click();
  await app.getByRole('button', { name: actionLabel }).click();
  await app.getByRole('textbox', { name: 'Reason' }).click();
}

export async function decideCase(app: Device, actionLabel: string, reason: string): Promise<void> {
  await openActionSheet(app, actionLabel);
  await app.getByRole('textbox', { name: 'Reason' }).fill(reason);
  await app.getByRole('button', { name: actionLabel }).click();
  await expect(app.getByRole('textbox', { name: 'Reason' })).toBeHidden();
}
