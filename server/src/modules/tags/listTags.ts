import { and, desc, eq, gte, not, or, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context.ts';
import { getFirstRow } from '../../db/database.ts';
import { buildPage, decodeCursor, type Page } from '../../db/pagination.ts';
import { tags } from '../../db/schema/index.ts';
import type { Tag, TagQuery } from './schemas.ts';
import { selectTagKey } from './tagKeys.ts';

const MIN_CUSTOM_TAG_USER_COUNT = 3;

/** A shorter key occurs inside too many unrelated words. */
const MIN_SUBSTRING_LENGTH = 3;

/** Longer than any label. */
const MAX_TEXT_LENGTH = 100;

/** `letters` serves an unfinished word ("behaviou"), whose key does not start the finished one. */
type TypedText = { key: string; letters: string };

async function foldTypedText(context: Context, typedText: string): Promise<TypedText> {
  const text = typedText.replaceAll('\0', ' ').slice(0, MAX_TEXT_LENGTH);
  const { rows } = await context.db.execute<TypedText>(
    sql`select ${selectTagKey(text)} as key, translate(fold_text(${text}), ' -', '') as letters`,
  );
  return getFirstRow(rows);
}

/** Moves the aliases that contain `key` to the front, so that a client can show why a tag matched. */
function sortAliases(tag: { aliases: string[]; aliasKeys: string[] }, key: string): string[] {
  const containsKey = (_: string, index: number): boolean =>
    Boolean(tag.aliasKeys[index]?.includes(key));
  return [...new Set([...tag.aliases.filter(containsKey), ...tag.aliases])];
}

/** Lists exact matches, then prefix matches, then substring matches; the most used first in each. */
export async function listTags(context: Context, query: TagQuery): Promise<Page<Tag>> {
  const { key, letters } = await foldTypedText(context, query.q);
  if (key === '' && query.q.trim() !== '') {
    return { items: [], nextCursor: null };
  }
  const offset = query.cursor === undefined ? 0 : decodeCursor(query.cursor, z.int32().min(0));

  // Neither a key nor a folded name holds a comma, so commas can delimit those of a tag.
  const keys = sql`(',' || array_to_string(${tags.key} || ${tags.aliasKeys}, ','))`;
  const names = sql`translate(',' || array_to_string(${tags.foldedNames}, ','), ' -', '')`;
  const isExactMatch = sql<boolean>`${key} = any(${tags.aliasKeys} || ${tags.key})`;
  const isPrefixMatch = sql`(strpos(${keys}, ${`,${key}`}) > 0 or strpos(${names}, ${`,${letters}`}) > 0)`;
  const isSubstringMatch = sql`(strpos(${keys}, ${key}) > 0 or strpos(${names}, ${letters}) > 0)`;

  const rows = await context.db
    .select({
      label: tags.label,
      aliases: tags.aliases,
      aliasKeys: tags.aliasKeys,
      userCount: tags.userCount,
      isExactMatch,
    })
    .from(tags)
    .where(
      and(
        eq(tags.kind, query.kind),
        or(not(tags.isCustom), gte(tags.userCount, MIN_CUSTOM_TAG_USER_COUNT)),
        letters.length < MIN_SUBSTRING_LENGTH ? isPrefixMatch : isSubstringMatch,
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
      aliases: sortAliases(row, key),
      userCount: row.userCount,
      isExactMatch: row.isExactMatch,
    }),
  );
}
