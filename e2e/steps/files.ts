import type { Device } from '../support/Device';

export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** A user's first file is preceded by the patient-data notice. */
export async function pickFile(
  app: Device,
  file: TestFile,
  { isFirst = false } = {},
): Promise<void> {
  await app.getByRole('button', { name: 'Attach a file' }).click();
  if (isFirst) await app.getByRole('button', { name: 'Yes, choose a file' }).click();
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.getByRole('button', { name: /^Document/ }).click();
  await (await fileChooser).setFiles(file);
}
