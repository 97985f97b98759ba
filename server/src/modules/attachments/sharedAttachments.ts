import { and, eq, inArray, notExists, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import {
  attachments,
  conversationAttachments,
  proposalAttachments,
  proposals,
  taskAttachments,
} from '../../db/schema/index.ts';
import { createFieldError } from '../../errors.ts';
import {
  attachmentColumns,
  buildAttachment,
  type Attachment,
  type AttachmentRow,
} from './schemas.ts';

// Any number of a user's tasks and proposals can refer to one stored file. Callers hold that
// user's lock.

type LinkTable =
  typeof conversationAttachments | typeof proposalAttachments | typeof taskAttachments;

function hasNoLink({ db }: Context, table: LinkTable): SQL {
  return notExists(db.select().from(table).where(eq(table.attachmentId, attachments.id)));
}

/**
 * Keeps the files until `deleteUnlinkedAttachments`. Throws an error on `fieldName` unless the
 * viewer uploaded each of them, and not to a conversation.
 */
export async function claimSharedAttachments(
  context: Context,
  viewerId: string,
  attachmentIds: string[],
  fieldName: string,
): Promise<void> {
  const { rowCount } = await context.db
    .update(attachments)
    .set({ isClaimed: true })
    .where(
      and(
        inArray(attachments.id, attachmentIds),
        eq(attachments.uploaderId, viewerId),
        hasNoLink(context, conversationAttachments),
      ),
    );
  if (rowCount !== attachmentIds.length) {
    throw createFieldError(fieldName, 'One of these files is no longer available');
  }
}

/** Deletes those of the files that no task or proposal refers to, which frees their quota. */
export async function deleteUnlinkedAttachments(
  context: Context,
  attachmentIds: string[],
): Promise<void> {
  await context.db
    .delete(attachments)
    .where(
      and(
        inArray(attachments.id, attachmentIds),
        hasNoLink(context, taskAttachments),
        hasNoLink(context, proposalAttachments),
      ),
    );
}

export type AttachmentJson = Omit<AttachmentRow, 'createdAt'> & { createdAt: string };

/** A row of `attachments` as a JSON object, for a subquery to aggregate. */
export function selectAttachmentJson(): SQL {
  const properties = Object.entries(attachmentColumns).map(
    ([name, column]) => sql`${sql.raw(`'${name}'`)}, ${column}`,
  );
  return sql`jsonb_build_object(${sql.join(properties, sql`, `)})`;
}

export function parseAttachmentJson(json: AttachmentJson): Attachment {
  return buildAttachment({ ...json, createdAt: new Date(json.createdAt) });
}

/** The files of `proposals`, in the proposer's order. */
export function selectProposalFiles(): SQL<Attachment[]> {
  const subquery = sql`
    select jsonb_agg(${selectAttachmentJson()} order by ${proposalAttachments.position})
    from ${proposalAttachments} join ${attachments} on ${attachments.id} = ${proposalAttachments.attachmentId}
    where ${proposalAttachments.proposalId} = ${proposals.id}`;
  return sql`coalesce((${subquery}), '[]')`.mapWith((files: AttachmentJson[]) =>
    files.map(parseAttachmentJson),
  );
}
