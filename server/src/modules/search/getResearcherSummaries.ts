import { inArray, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { users } from '../../db/schema/index.ts';
import { selectTagLabels } from '../tags/tagLabels.ts';
import { buildUserSummary, userSummaryColumns } from '../users/userSummary.ts';
import { selectUserTagIds } from '../users/userTagIds.ts';
import type { ResearcherSummary } from './schemas.ts';

/** Keeps the order of `userIds`. The caller has checked that the viewer may see the users. */
export async function getResearcherSummaries(
  context: Context,
  viewerId: string,
  userIds: string[],
): Promise<ResearcherSummary[]> {
  const rows = await context.db
    .select({
      ...userSummaryColumns,
      country: users.country,
      fields: selectTagLabels(users.fieldIds),
      methods: selectTagLabels(users.methodIds),
      instruments: selectTagLabels(users.instrumentIds),
      sharedTags: selectTagLabels(sql`${users.tagIds} & ${selectUserTagIds(viewerId)}`),
    })
    .from(users)
    .where(inArray(users.id, userIds))
    .orderBy(sql`array_position(${sql.param(userIds)}::uuid[], ${users.id})`);
  return rows.map((row) => ({
    ...buildUserSummary(row),
    country: row.country,
    fields: row.fields,
    methods: row.methods,
    instruments: row.instruments,
    sharedTags: row.id === viewerId ? [] : row.sharedTags,
  }));
}
