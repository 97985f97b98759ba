import { isDeepStrictEqual } from 'node:util';
import { z } from '@hono/zod-openapi';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { proposalAttachments } from '../../db/schema/index.ts';
import { idSchema } from '../../http/schemas.ts';
import {
  claimSharedAttachments,
  deleteUnlinkedAttachments,
} from '../attachments/sharedAttachments.ts';

const MAX_FILE_COUNT = 3;

export const proposalFileIdsSchema = z
  .array(idSchema)
  .max(MAX_FILE_COUNT, `A proposal can have up to ${MAX_FILE_COUNT} files`)
  .refine((ids) => new Set(ids).size === ids.length, 'A file can be attached only once')
  .describe('Uploads of PUT /attachments/{id}, or files of the viewer’s other proposals');

/**
 * Returns whether the proposal's files changed. They stay as they are if `fileIds` is undefined.
 * The caller holds the viewer's lock.
 */
export async function setProposalFiles(
  context: Context,
  viewerId: string,
  proposalId: string,
  fileIds: string[] | undefined,
): Promise<boolean> {
  if (!fileIds) {
    return false;
  }
  const { db } = context;
  const isLink = eq(proposalAttachments.proposalId, proposalId);
  const links = await db
    .select()
    .from(proposalAttachments)
    .where(isLink)
    .orderBy(proposalAttachments.position);
  const previousIds = links.map((link) => link.attachmentId);
  if (isDeepStrictEqual(fileIds, previousIds)) {
    return false;
  }
  await claimSharedAttachments(context, viewerId, fileIds, 'fileIds');
  await db.delete(proposalAttachments).where(isLink);
  if (fileIds.length > 0) {
    await db
      .insert(proposalAttachments)
      .values(fileIds.map((attachmentId, position) => ({ proposalId, attachmentId, position })));
  }
  await deleteUnlinkedAttachments(context, previousIds);
  return true;
}
