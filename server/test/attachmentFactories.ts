import { randomUUID } from 'node:crypto';
import type { Context } from '../src/context.ts';
import { putAttachment } from '../src/modules/attachments/putAttachment.ts';

/** Stores a file that nothing carries yet. Returns its id. */
export async function createUpload(
  context: Context,
  uploader: { id: string },
  fileName = 'samples.csv',
  text = `Content of ${fileName}`,
): Promise<string> {
  const file = { id: randomUUID(), fileName, mediaType: 'text/csv', content: Buffer.from(text) };
  return (await putAttachment(context, uploader.id, file)).id;
}
