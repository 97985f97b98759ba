import type { Device } from '../support/Device';

export async function confirmCompletion(app: Device): Promise<void> {
  await app.getByRole('button', { name: /^Confirm completion/ }).click();
  await app.getByRole('button', { name: 'Yes, it’s complete' }).click();
}

export async function fillReview(app: Device, rating: number, comment: string): Promise<void> {
  await app.getByRole('radio', { name: `${rating} stars` }).click();
  await app.getByRole('textbox', { name: 'Your review' }).fill(comment);
}

export async function submitReview(app: Device, rating: number, comment: string): Promise<void> {
  await app.getByRole('button', { name: /^Write review/ }).click();
  await fillReview(app, rating, comment);
  await app.getByRole('button', { name: 'Submit review' }).click();
}

export async function openCancellationSheet(app: Device): Promise<void> {
  await app.getByRole('button', { name: 'More' }).click();
  await app.getByRole('button', { name: 'Cancel collaboration' }).click();
}
