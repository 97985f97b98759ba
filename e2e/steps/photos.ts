import type { Device } from '../support/Device';

export async function choosePhoto(app: Device, buffer: Buffer): Promise<void> {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.getByRole('button', { name: /^(Add|Change) photo$/ }).click();
  await (await fileChooser).setFiles({ name: 'me.png', mimeType: 'image/png', buffer });
}
