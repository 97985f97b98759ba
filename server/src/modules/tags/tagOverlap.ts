import { desc, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { cachePreparedQuery } from '../../db/database.ts';
import { tags, type TagKind } from '../../db/schema/index.ts';

/** What a shared tag adds to the score of a task and a user. */
export const TAG_WEIGHTS: Record<TagKind, number> = { field: 3, method: 2, instrument: 2 };

export type TagFrequency = Pick<typeof tags.$inferSelect, 'id' | 'kind' | 'userCount'>;

/** intarray sorts both operands for each row, which is fastest if they are sorted already. */
export function selectTagArray(tagIds: number[]): SQL {
  return sql`${sql.param(tagIds.toSorted((first, second) => first - second))}::int[]`;
}

export function hasAnyTag(tagIdsColumn: SQLWrapper, tagIds: number[]): SQL {
  return sql`${tagIdsColumn} && ${selectTagArray(tagIds)}`;
}

/** The sum of the weights of all tags in `columns`, which no overlap with them can exceed. */
export function selectTotalWeight(columns: Record<TagKind, SQLWrapper>): SQL<number> {
  return sql<number>`(${TAG_WEIGHTS.field} * icount(${columns.field})
    + ${TAG_WEIGHTS.method} * icount(${columns.method})
    + ${TAG_WEIGHTS.instrument} * icount(${columns.instrument}))`;
}

export function selectOverlapScore(
  columns: Record<TagKind, SQLWrapper>,
  tagIds: number[] | SQL,
): SQL<number> {
  const otherTagIds = Array.isArray(tagIds) ? selectTagArray(tagIds) : tagIds;
  return selectTotalWeight({
    field: sql`${columns.field} & ${otherTagIds}`,
    method: sql`${columns.method} & ${otherTagIds}`,
    instrument: sql`${columns.instrument} & ${otherTagIds}`,
  });
}

const getTagFrequenciesQuery = cachePreparedQuery((db) =>
  db
    .select({ id: tags.id, kind: tags.kind, userCount: tags.userCount })
    .from(tags)
    .where(sql`${tags.id} = any(${sql.placeholder('tagIds')})`)
    .orderBy(desc(tags.userCount), tags.id)
    .prepare('list_tag_frequencies'),
);

/** Returns the tags with `tagIds`, the most common first. */
export function listTagFrequencies(context: Context, tagIds: number[]): Promise<TagFrequency[]> {
  return getTagFrequenciesQuery(context.db).execute({ tagIds });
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
