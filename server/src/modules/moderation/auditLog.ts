import { and, desc, eq, lt, not, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { Context } from '../../context.ts';
import { buildPage, decodeCursor, type Page, type PageRequest } from '../../db/pagination.ts';
import { moderationActions, users } from '../../db/schema/index.ts';
import { userSummaryColumns } from '../users/userSummary.ts';
import { isOwnCase } from './caseConditions.ts';
import { buildCaseParticipant } from './caseParticipant.ts';
import type { AuditEntry } from './schemas.ts';

const authors = alias(users, 'authors');

/** Lists the logged actions that satisfy `condition`, newest first. */
export async function getAuditPage(
  context: Context,
  condition: SQL,
  { cursor, limit }: PageRequest,
): Promise<Page<AuditEntry>> {
  const rows = await context.db
    .select({ entry: moderationActions, moderator: userSummaryColumns, author: authors })
    .from(moderationActions)
    .innerJoin(users, eq(users.id, moderationActions.moderatorId))
    .leftJoin(authors, eq(authors.id, moderationActions.targetUserId))
    .where(
      and(
        condition,
        cursor === undefined
          ? undefined
          : lt(moderationActions.sequence, decodeCursor(cursor, z.int32())),
      ),
    )
    .orderBy(desc(moderationActions.sequence))
    .limit(limit + 1);
  return buildPage(
    rows,
    limit,
    ({ entry }) => entry.sequence,
    ({ entry, moderator, author }) => ({
      id: entry.id,
      targetType: entry.targetType,
      targetId: entry.targetId,
      tagLabel: entry.tagLabel,
      newTagLabel: entry.newTagLabel,
      action: entry.action,
      reason: entry.reason,
      moderator: buildCaseParticipant(context, moderator),
      author: buildCaseParticipant(context, author),
      createdAt: entry.createdAt.toISOString(),
    }),
  );
}

export function listAuditLog(
  context: Context,
  viewerId: string,
  request: PageRequest,
): Promise<Page<AuditEntry>> {
  return getAuditPage(context, not(isOwnCase(viewerId, moderationActions)), request);
}
