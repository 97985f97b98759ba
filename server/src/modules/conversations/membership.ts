import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { cachePreparedQuery } from '../../db/database.ts';
import { conversationMembers } from '../../db/schema/index.ts';
import type { UserIdExpression } from '../../db/visibility.ts';
import { createNotFoundError } from '../../errors.ts';

/** Selects the row of `conversation_members` for one user and conversation. */
export function isMemberRow(
  userId: UserIdExpression,
  conversationId: string | SQLWrapper,
): SQL | undefined {
  return and(
    eq(conversationMembers.conversationId, conversationId),
    eq(conversationMembers.userId, userId),
  );
}

export function isMember(userId: UserIdExpression, conversationId: SQLWrapper): SQL {
  return sql`exists (select from ${conversationMembers} where ${isMemberRow(userId, conversationId)})`;
}

export async function getMemberIds(context: Context, conversationId: string): Promise<string[]> {
  const rows = await context.db
    .select({ userId: conversationMembers.userId })
    .from(conversationMembers)
    .where(eq(conversationMembers.conversationId, conversationId));
  return rows.map((row) => row.userId);
}

const getOtherMemberQuery = cachePreparedQuery((db) =>
  db
    .select({ otherUserId: conversationMembers.otherUserId })
    .from(conversationMembers)
    .where(isMemberRow(sql.placeholder('viewerId'), sql.placeholder('conversationId')))
    .prepare('get_other_member'),
);

/** Throws a 404 unless the viewer is a member. */
export async function getOtherMemberId(
  context: Context,
  viewerId: string,
  conversationId: string,
): Promise<string> {
  const [member] = await getOtherMemberQuery(context.db).execute({ viewerId, conversationId });
  if (!member) {
    throw createNotFoundError('conversation', conversationId);
  }
  return member.otherUserId;
}

export async function assertMember(
  context: Context,
  viewerId: string,
  conversationId: string,
): Promise<void> {
  await getOtherMemberId(context, viewerId, conversationId);
}
