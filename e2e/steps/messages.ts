import type { Device } from '../support/Device';
import { pickFile, type TestFile } from './files';

export async function sendMessage(app: Device, text: string): Promise<void> {
  await app.getByRole('textbox', { name: 'Message' }).fill(text);
  await app.getByRole('button', { name: 'Send', exact: true }).click();
}

/** Puts a user's first file in the composer, which includes the patient-data notice. */
export async function attachFirstFile(app: Device, file: TestFile): Promise<void> {
  await pickFile(app, file, { isFirst: true });
  await app.getByRole('button', { name: `Remove ${file.name}` }).waitFor();
}
