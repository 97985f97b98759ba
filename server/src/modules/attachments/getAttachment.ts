import { and, eq, exists, or, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { cachePreparedQuery, type Database } from '../../db/database.ts';
import {
  attachments,
  conversationAttachments,
  conversationMembers,
  messages,
  proposalAttachments,
  proposals,
  taskAttachments,
  tasks,
} from '../../db/schema/index.ts';
import {
  isMessageContentVisible,
  isProposalVisible,
  isTaskFileVisible,
  type UserIdExpression,
} from '../../db/visibility.ts';
import { createNotFoundError } from '../../errors.ts';
import { attachmentColumns, buildAttachment, type Attachment } from './schemas.ts';

function isInVisibleMessage(db: Database, viewerId: UserIdExpression): SQL {
  return exists(
    db
      .select({ id: messages.id })
      .from(conversationAttachments)
      .innerJoin(messages, eq(messages.id, conversationAttachments.messageId))
      .innerJoin(
        conversationMembers,
        eq(conversationMembers.conversationId, messages.conversationId),
      )
      .where(
        and(
          eq(conversationAttachments.attachmentId, attachments.id),
          eq(conversationMembers.userId, viewerId),
          isMessageContentVisible(),
        ),
      ),
  );
}

function isOnVisibleTask(db: Database, viewerId: UserIdExpression): SQL {
  return exists(
    db
      .select({ id: tasks.id })
      .from(taskAttachments)
      .innerJoin(tasks, eq(tasks.id, taskAttachments.taskId))
      .where(and(eq(taskAttachments.attachmentId, attachments.id), isTaskFileVisible(viewerId))),
  );
}

function isOnVisibleProposal(db: Database, viewerId: UserIdExpression): SQL {
  return exists(
    db
      .select({ id: proposals.id })
      .from(proposalAttachments)
      .innerJoin(proposals, eq(proposals.id, proposalAttachments.proposalId))
      .innerJoin(tasks, eq(tasks.id, proposals.taskId))
      .where(
        and(eq(proposalAttachments.attachmentId, attachments.id), isProposalVisible(viewerId)),
      ),
  );
}

const getAttachmentQuery = cachePreparedQuery((db) => {
  const viewerId = sql.placeholder('viewerId');
  return db
    .select(attachmentColumns)
    .from(attachments)
    .where(
      and(
        eq(attachments.id, sql.placeholder('attachmentId')),
        or(
          and(eq(attachments.uploaderId, viewerId), eq(attachments.isClaimed, false)),
          isInVisibleMessage(db, viewerId),
          isOnVisibleTask(db, viewerId),
          isOnVisibleProposal(db, viewerId),
        ),
      ),
    )
    .prepare('get_attachment');
});

/** A file is as visible as what carries it. Until something does, only its uploader can read it. */
export async function getAttachment(
  context: Context,
  viewerId: string,
  attachmentId: string,
): Promise<Attachment> {
  const [row] = await getAttachmentQuery(context.db).execute({ viewerId, attachmentId });
  if (!row) {
    throw createNotFoundError('file', attachmentId);
  }
  return buildAttachment(row);
}
