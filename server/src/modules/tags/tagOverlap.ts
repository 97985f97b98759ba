import { desc, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { tags, type TagKind } from '../../db/schema/index.ts';

/** What a shared tag adds to the score of a task and a user. */
export const TAG_WEIGHTS: Record<TagKind, number> = { field: 3, method: 2, instrument: 2 };

export type TagFrequency = Pick<typeof tags.$inferSelect, 'id' | 'kind' | 'userCount'>;

export function hasAnyTag(tagIdsColumn: SQLWrapper, tagIds: number[]): SQL {
  return sql`${tagIdsColumn} && ${sql.param(tagIds)}::int[]`;
}

export function selectOverlapScore(
  columns: Record<TagKind, SQLWrapper>,
  tagIds: number[] | SQL,
): SQL<number> {
  const otherTagIds = Array.isArray(tagIds) ? sql`${sql.param(tagIds)}::int[]` : tagIds;
  return sql<number>`(${TAG_WEIGHTS.field} * icount(${columns.field} & ${otherTagIds})
    + ${TAG_WEIGHTS.method} * icount(${columns.method} & ${otherTagIds})
    + ${TAG_WEIGHTS.instrument} * icount(${columns.instrument} & ${otherTagIds}))`;
}

/** Returns the tags with `tagIds`, the most common first. */
export function listTagFrequencies(context: Context, tagIds: number[]): Promise<TagFrequency[]> {
  return context.db
    .select({ id: tags.id, kind: tags.kind, userCount: tags.userCount })
    .from(tags)
    .where(sql`${tags.id} = any(${sql.param(tagIds)})`)
    .orderBy(desc(tags.userCount), tags.id);
}

/**
 * Leaves out the most common tags whose weights sum to at most `threshold`. An overlap that scores
 * more than `threshold` must include one of the remaining tags, whose ids are returned.
 */
export function getRequiredTagIds(mostCommonFirst: TagFrequency[], threshold: number): number[] {
  const requiredTagIds: number[] = [];
  let skippedWeight = 0;
  for (const { id, kind } of mostCommonFirst) {
    if (skippedWeight + TAG_WEIGHTS[kind] <= threshold) {
      skippedWeight += TAG_WEIGHTS[kind];
    } else {
      requiredTagIds.push(id);
    }
  }
  return requiredTagIds;
}
