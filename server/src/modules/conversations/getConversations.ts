import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { getFirstRow } from '../../db/database.ts';
import { buildPage, isAfterTimeCursor, type Page } from '../../db/pagination.ts';
import {
  attachments,
  collaborations,
  conversationAttachments,
  conversationMembers,
  conversations,
  messages,
  proposals,
  tasks,
  users,
} from '../../db/schema/index.ts';
import { agreementTextColumns, isProposalVisible, isTaskVisible } from '../../db/visibility.ts';
import { createNotFoundError } from '../../errors.ts';
import { attachmentColumns } from '../attachments/schemas.ts';
import {
  buildParticipant,
  selectParticipantColumns,
  selectParticipantName,
} from '../users/userSummary.ts';
import { buildMessage } from './getMessages.ts';
import { readOnlyReason } from './readOnlyReason.ts';
import type { Conversation, ConversationQuery } from './schemas.ts';

// As a join, this makes the planner expect one row, and sort all conversations to find a page.
const otherLastReadSequence = sql<number>`(
  select other_member.last_read_sequence from ${conversationMembers} other_member
  where other_member.conversation_id = ${conversations.id} and other_member.user_id = ${users.id})`;

/** The latest proposal between the members, for a direct conversation about a task. */
function selectProposalId(viewerId: string): SQL<string | null> {
  return sql<
    string | null
  >`case when ${conversations.kind} = 'direct' and ${conversations.taskId} is not null then (
    select ${proposals.id} from ${proposals} join ${tasks} on ${tasks.id} = ${proposals.taskId}
    where ${proposals.taskId} = ${conversations.taskId}
      and ${proposals.proposerId} in (${conversationMembers.userId}, ${conversationMembers.otherUserId})
      and ${isProposalVisible(viewerId)}
    order by ${proposals.createdAt} desc limit 1) end`;
}

const taskTitle = sql<string | null>`case when ${collaborations.id} is null
  then ${tasks.title} else ${agreementTextColumns.title} end`;

/** Matches the name and title as the viewer reads them, so that a search discloses no hidden text. */
function matchesText(viewerId: string, text: string): SQL {
  const content = sql`concat_ws(' ', ${selectParticipantName(viewerId)}, ${taskTitle})`;
  return sql`fold_text(${text}) <> '' and fold_text(${content}) like all (array(
    select '%' || word || '%' from regexp_split_to_table(fold_text(${text}), '[ -]') word))`;
}

/** Returns the viewer's conversations that satisfy `condition`, most recently active first. */
async function listConversations(
  context: Context,
  viewerId: string,
  condition: SQL | undefined,
  limit: number,
): Promise<Conversation[]> {
  const rows = await context.db
    .select({
      member: conversationMembers,
      kind: conversations.kind,
      otherUser: selectParticipantColumns(viewerId),
      otherLastReadSequence,
      taskId: tasks.id,
      taskTitle,
      collaboration: {
        id: collaborations.id,
        status: collaborations.status,
        deliveredAt: collaborations.deliveredAt,
      },
      proposalId: selectProposalId(viewerId),
      message: messages,
      attachment: attachmentColumns,
      readOnlyReason,
    })
    .from(conversationMembers)
    .innerJoin(conversations, eq(conversations.id, conversationMembers.conversationId))
    .innerJoin(users, eq(users.id, conversationMembers.otherUserId))
    .leftJoin(tasks, and(eq(tasks.id, conversations.taskId), isTaskVisible(viewerId)))
    .leftJoin(collaborations, eq(collaborations.conversationId, conversations.id))
    .leftJoin(
      messages,
      and(
        eq(messages.conversationId, conversations.id),
        eq(messages.sequence, conversations.lastSequence),
      ),
    )
    .leftJoin(conversationAttachments, eq(conversationAttachments.messageId, messages.id))
    .leftJoin(attachments, eq(attachments.id, conversationAttachments.attachmentId))
    .where(and(eq(conversationMembers.userId, viewerId), condition))
    .orderBy(desc(conversationMembers.lastMessageAt), desc(conversationMembers.conversationId))
    .limit(limit);

  return rows.map(({ member, message, attachment, ...row }) => {
    const otherMember = buildParticipant(row.otherUser);
    return {
      id: member.conversationId,
      kind: row.kind,
      memberIds: otherMember.id === null ? [viewerId] : [viewerId, otherMember.id],
      otherMember,
      taskId: row.taskId,
      taskTitle: row.taskTitle,
      collaborationId: row.collaboration?.id ?? null,
      collaborationStatus: row.collaboration?.status ?? null,
      isDelivered: Boolean(row.collaboration?.deliveredAt),
      proposalId: row.proposalId,
      lastMessage: message && buildMessage({ message, attachment }, viewerId),
      lastMessageAt: member.lastMessageAt.toISOString(),
      unreadCount: member.unreadCount,
      lastReadSequence: member.lastReadSequence,
      otherLastReadSequence: row.otherLastReadSequence,
      readOnlyReason: row.readOnlyReason,
    };
  });
}

export async function getConversation(
  context: Context,
  viewerId: string,
  conversationId: string,
): Promise<Conversation> {
  const isRequested = eq(conversationMembers.conversationId, conversationId);
  const [conversation] = await listConversations(context, viewerId, isRequested, 1);
  if (!conversation) {
    throw createNotFoundError('conversation', conversationId);
  }
  return conversation;
}

export async function getConversationPage(
  context: Context,
  viewerId: string,
  { cursor, limit, kind, q }: ConversationQuery,
): Promise<Page<Conversation>> {
  const condition = and(
    kind && eq(conversations.kind, kind),
    q ? matchesText(viewerId, q) : undefined,
    isAfterTimeCursor(
      cursor,
      conversationMembers.lastMessageAt,
      conversationMembers.conversationId,
    ),
  );
  return buildPage(
    await listConversations(context, viewerId, condition, limit + 1),
    limit,
    (conversation) => [conversation.lastMessageAt, conversation.id],
    (conversation) => conversation,
  );
}

export async function countUnreadMessages(context: Context, viewerId: string): Promise<number> {
  const rows = await context.db
    .select({ total: sql`coalesce(sum(${conversationMembers.unreadCount}), 0)`.mapWith(Number) })
    .from(conversationMembers)
    .where(
      and(eq(conversationMembers.userId, viewerId), sql`${conversationMembers.unreadCount} > 0`),
    );
  return getFirstRow(rows).total;
}
