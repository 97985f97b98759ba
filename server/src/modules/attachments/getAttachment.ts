import { and, eq, exists, or, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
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
} from '../../db/visibility.ts';
import { createNotFoundError } from '../../errors.ts';
import { attachmentColumns, buildAttachment, type Attachment } from './schemas.ts';

function isInVisibleMessage({ db }: Context, viewerId: string): SQL {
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

function isOnVisibleTask({ db }: Context, viewerId: string): SQL {
  return exists(
    db
      .select({ id: tasks.id })
      .from(taskAttachments)
      .innerJoin(tasks, eq(tasks.id, taskAttachments.taskId))
      .where(and(eq(taskAttachments.attachmentId, attachments.id), isTaskFileVisible(viewerId))),
  );
}

function isOnVisibleProposal({ db }: Context, viewerId: string): SQL {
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

/** A file is as visible as what carries it. Until something does, only its uploader can read it. */
export async function getAttachment(
  context: Context,
  viewerId: string,
  attachmentId: string,
): Promise<Attachment> {
  const [row] = await context.db
    .select(attachmentColumns)
    .from(attachments)
    .where(
      and(
        eq(attachments.id, attachmentId),
        or(
          and(eq(attachments.uploaderId, viewerId), eq(attachments.isClaimed, false)),
          isInVisibleMessage(context, viewerId),
          isOnVisibleTask(context, viewerId),
          isOnVisibleProposal(context, viewerId),
        ),
      ),
    );
  if (!row) {
    throw createNotFoundError('file', attachmentId);
  }
  return buildAttachment(row);
}
