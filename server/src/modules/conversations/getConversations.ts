import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { getFirstRow } from '../../db/database.ts';
import { buildPage, decodeTimeCursor, type Page } from '../../db/pagination.ts';
import { conversationMembers } from '../../db/schema/index.ts';
import { createNotFoundError } from '../../errors.ts';
import { buildParticipant } from '../users/userSummary.ts';
import {
  getConversationPageQuery,
  getConversationQuery,
  getConversationSearchQuery,
  type ConversationRow,
} from './conversationQueries.ts';
import { buildMessage } from './getMessages.ts';
import type { Conversation, ConversationQuery } from './schemas.ts';

function buildConversation(
  { member, message, attachment, ...row }: ConversationRow,
  viewerId: string,
): Conversation {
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
}

export async function getConversation(
  context: Context,
  viewerId: string,
  conversationId: string,
): Promise<Conversation> {
  const [row] = await getConversationQuery(context.db).execute({ viewerId, conversationId });
  if (!row) {
    throw createNotFoundError('conversation', conversationId);
  }
  return buildConversation(row, viewerId);
}

export async function getConversationPage(
  context: Context,
  viewerId: string,
  { cursor, limit, kind, q }: ConversationQuery,
): Promise<Page<Conversation>> {
  const getQuery = q ? getConversationSearchQuery : getConversationPageQuery;
  const rows = await getQuery(context.db).execute({
    ...decodeTimeCursor(cursor),
    viewerId,
    kind,
    text: q,
    rowCount: limit + 1,
  });
  return buildPage(
    rows,
    limit,
    ({ member }) => [member.lastMessageAt, member.conversationId],
    (row) => buildConversation(row, viewerId),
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
