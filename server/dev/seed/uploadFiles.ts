import { randomUUID } from 'node:crypto';
import type { Context } from '../../src/context.ts';
import { putAttachment } from '../../src/modules/attachments/putAttachment.ts';
import type { SeedAttachment } from './data/types.ts';

/** Returns the files as a task's request lists them. */
export async function uploadFiles(
  context: Context,
  uploaderId: string,
  files: SeedAttachment[] = [],
): Promise<{ id: string; isPrivate: boolean }[]> {
  const links = [];
  for (const { isPrivate = false, ...file } of files) {
    const { id } = await putAttachment(context, uploaderId, { ...file, id: randomUUID() });
    links.push({ id, isPrivate });
  }
  return links;
}
