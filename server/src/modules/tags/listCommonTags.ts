import { and, count, desc, eq, ne, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { isTagPublic, tags, users } from '../../db/schema/index.ts';
import { findTagIds } from './resolveTags.ts';
import type { TagReference } from './schemas.ts';
import { getStarterLabels } from './starterTags.ts';
import { hasAnyTag } from './tagOverlap.ts';

const SAMPLE_USER_COUNT = 500;
const MAX_COUNTS = { method: 8, instrument: 4 };

/** What one person uses says little about a field. */
const MIN_USER_COUNT = 2;

/** The methods and instruments of a sample of the listed users with any of `fieldIds`. */
function listUsedTags(context: Context, fieldIds: number[]): Promise<TagReference[]> {
  const sample = context.db
    .select({ tagIds: users.tagIds })
    .from(users)
    .where(and(sql`${users.isListed}`, hasAnyTag(users.tagIds, fieldIds)))
    .limit(SAMPLE_USER_COUNT)
    .as('sample');
  return context.db
    .select({ kind: tags.kind, label: tags.label })
    .from(sample)
    .crossJoinLateral(sql`unnest(${sample.tagIds}) tag_id`)
    .innerJoin(tags, eq(tags.id, sql`tag_id`))
    .where(and(ne(tags.kind, 'field'), isTagPublic))
    .groupBy(tags.id)
    .having(sql`count(*) >= ${MIN_USER_COUNT}`)
    .orderBy(desc(count()), tags.key);
}

/**
 * Without `fields`, returns the broad disciplines. With them, returns the methods and instruments
 * that people in those fields use most, followed by the typical ones of their disciplines.
 */
export async function listCommonTags(context: Context, fields: string[]): Promise<TagReference[]> {
  if (fields.length === 0) {
    return getStarterLabels('field').map((label) => ({ kind: 'field', label }));
  }
  const fieldIds = await findTagIds(context, 'field', fields, 'fields');
  const usedTags = await listUsedTags(
    context,
    fieldIds.filter((fieldId) => fieldId !== undefined),
  );
  return (['method', 'instrument'] as const).flatMap((kind) => {
    const usedLabels = usedTags.filter((tag) => tag.kind === kind).map((tag) => tag.label);
    const labels = new Set([...usedLabels, ...getStarterLabels(kind, fields)]);
    return [...labels].slice(0, MAX_COUNTS[kind]).map((label) => ({ kind, label }));
  });
}
