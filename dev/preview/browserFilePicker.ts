import type { FilePicker, PickedFile } from '@/services';

export const browserFilePicker: FilePicker = {
  pickDocument: (mimeTypes = []) => pickFile(mimeTypes),
  pickImage: () => pickFile(['image/*']),
};

async function pickFile(mimeTypes: string[]): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = mimeTypes.join(',');
  await new Promise((resolve) => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });

  const file = input.files?.[0];
  if (!file) return null;
  return {
    name: file.name,
    mimeType: file.type || 'application/octet-stream',
    size: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}
