import { and, desc, eq, gte, not, or, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context.ts';
import { buildPage, decodeCursor, type Page } from '../../db/pagination.ts';
import { tags } from '../../db/schema/index.ts';
import { foldTagKey } from './foldTagKey.ts';
import type { Tag, TagQuery } from './schemas.ts';

const MIN_CUSTOM_TAG_USER_COUNT = 3;

/** A shorter key occurs inside too many unrelated words. */
const MIN_SUBSTRING_LENGTH = 3;

/** Moves the aliases that contain `key` to the front, so that a client can show why a tag matched. */
function sortAliases(aliases: string[], key: string): string[] {
  const containsKey = (alias: string): number => Number(foldTagKey(alias).includes(key));
  return aliases.toSorted((first, second) => containsKey(second) - containsKey(first));
}

/** Lists exact matches, then prefix matches, then substring matches; the most used first in each. */
export async function listTags(context: Context, query: TagQuery): Promise<Page<Tag>> {
  const key = foldTagKey(query.q);
  if (key === '' && query.q.trim() !== '') {
    return { items: [], nextCursor: null };
  }
  const offset = query.cursor === undefined ? 0 : decodeCursor(query.cursor, z.int32().min(0));

  // A key holds no spaces, so spaces can delimit the keys of a tag.
  const delimitedKeys = sql`(' ' || ${tags.key} || ' ' || array_to_string(${tags.aliasKeys}, ' ') || ' ')`;
  const isExactMatch = sql<boolean>`${key} = any(${tags.aliasKeys} || ${tags.key})`;
  const isPrefixMatch = sql`strpos(${delimitedKeys}, ${` ${key}`}) > 0`;
  const isSubstringMatch = sql`strpos(${delimitedKeys}, ${key}) > 0`;

  const rows = await context.db
    .select({ label: tags.label, aliases: tags.aliases, userCount: tags.userCount, isExactMatch })
    .from(tags)
    .where(
      and(
        eq(tags.kind, query.kind),
        or(not(tags.isCustom), gte(tags.userCount, MIN_CUSTOM_TAG_USER_COUNT)),
        key.length < MIN_SUBSTRING_LENGTH ? isPrefixMatch : isSubstringMatch,
      ),
    )
    .orderBy(
      desc(isExactMatch),
      desc(isPrefixMatch),
      desc(tags.userCount),
      desc(sql`starts_with(${tags.key}, ${key})`),
      tags.key,
    )
    .offset(offset)
    .limit(query.limit + 1);

  return buildPage(
    rows,
    query.limit,
    () => offset + query.limit,
    (row) => ({
      label: row.label,
      aliases: sortAliases(row.aliases, key),
      userCount: row.userCount,
      isExactMatch: row.isExactMatch,
    }),
  );
}
