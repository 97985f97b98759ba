import type { Device } from '../support/Device';

export async function sendMessage(app: Device, text: string): Promise<void> {
  await app.getByRole('textbox', { name: 'Message' }).fill(text);
  await app.getByRole('button', { name: 'Send', exact: true }).click();
}

/** Puts a user's first file in the composer, which includes the patient-data notice. */
export async function attachFirstFile(
  app: Device,
  file: { name: string; mimeType: string; buffer: Buffer },
): Promise<void> {
  await app.getByRole('button', { name: 'Attach a file' }).click();
  await app.getByRole('button', { name: 'Yes, choose a file' }).click();
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.getByRole('button', { name: /^Document/ }).click();
  await (await fileChooser).setFiles(file);
  await app.getByRole('button', { name: `Remove ${file.name}` }).waitFor();
}
