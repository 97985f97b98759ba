import { and, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { blocks, users } from '../../db/schema/index.ts';
import { findTagIds } from '../tags/resolveTags.ts';
import { hasAnyTag, listTagFrequencies } from '../tags/tagOverlap.ts';
import type { AudienceQuery } from './schemas.ts';

/** Counts the listed users who have any of the tags, except the viewer and those blocked with them. */
export async function countAudience(
  context: Context,
  viewerId: string,
  { fields = [], techniques = [], instruments = [] }: AudienceQuery,
): Promise<number> {
  const tagIds = [
    ...(await findTagIds(context, 'field', fields, 'fields')),
    ...(await findTagIds(context, 'method', techniques, 'techniques')),
    ...(await findTagIds(context, 'instrument', instruments, 'instruments')),
  ].filter((tagId) => tagId !== undefined);
  const [mostCommonTag, ...otherTags] = await listTagFrequencies(context, tagIds);
  if (!mostCommonTag) {
    return 0;
  }

  // The users of the most common tag are already counted, so only the others' rows are read.
  const otherTagIds = otherTags.map((tag) => tag.id);
  const hasOnlyOtherTags =
    otherTagIds.length === 0
      ? sql`false`
      : sql`${users.tagIds} @@ ${`(${otherTagIds.join('|')}) & !${mostCommonTag.id}`}::query_int`;
  const isExcluded = sql`${users.id} = any(array(
    select ${blocks.blockedId} from ${blocks} where ${blocks.blockerId} = ${viewerId}
    union all select ${blocks.blockerId} from ${blocks} where ${blocks.blockedId} = ${viewerId}
    union all select ${viewerId}::uuid))`;
  const addedCount = await context.db.$count(users, and(users.isListed, hasOnlyOtherTags));
  const excludedCount = await context.db.$count(
    users,
    and(users.isListed, isExcluded, hasAnyTag(users.tagIds, tagIds)),
  );
  return mostCommonTag.userCount + addedCount - excludedCount;
}
