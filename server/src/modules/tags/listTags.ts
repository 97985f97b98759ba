import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context.ts';
import { getFirstRow } from '../../db/database.ts';
import { buildPage, decodeCursor, type Page } from '../../db/pagination.ts';
import { isTagPublic, tags } from '../../db/schema/index.ts';
import type { Tag, TagQuery } from './schemas.ts';
import { getStarterLabels } from './starterTags.ts';
import { selectTagKey } from './tagKeys.ts';
import { isTagUsedByOthers } from './tagUsage.ts';

/** Longer than any label. */
const MAX_TEXT_LENGTH = 100;

/** A shorter key has no other spelling, and occurs inside too many keys to check each. */
const MIN_RESPELLED_LENGTH = 4;

/** `letters` serves an unfinished word ("behaviou"), whose key does not start the finished one. */
type TypedText = { key: string; letters: string };

async function foldTypedText(context: Context, typedText: string): Promise<TypedText> {
  const text = typedText.replaceAll('\0', ' ').slice(0, MAX_TEXT_LENGTH);
  const { rows } = await context.db.execute<TypedText>(
    sql`select ${selectTagKey(text)} as key, translate(fold_text(${text}), ' -', '') as letters`,
  );
  return getFirstRow(rows);
}

/** Matches `letters` from the start of a word of a folded name, across its spaces and hyphens. */
function buildWordStartPattern(letters: string): string {
  // Folding leaves no special character but the decimal point.
  return `(^|[ -])${[...letters].join('[ -]?').replaceAll('.', '\\.')}`;
}

/** The index, from 0, of the name that matches: the label, else an alias. Null if none does. */
function selectMatchIndex({ key, letters }: TypedText): SQL<number | null> {
  const hasOtherSpelling = sql`case when strpos(name_key, ${key}) > 0
    then fold_plurals(apply_word_forms(name)) ~ ${buildWordStartPattern(key)} end`;
  return sql`(
    select name_number::integer - 1
    from unnest(${tags.foldedNames}, ${tags.key} || ${tags.aliasKeys})
      with ordinality as names (name, name_key, name_number)
    where starts_with(name_key, ${key}) or name ~ ${buildWordStartPattern(letters)}
      or ${key.length < MIN_RESPELLED_LENGTH ? false : hasOtherSpelling}
    order by name_key = ${key} desc, name_number
    limit 1)`;
}

/**
 * Lists exact matches, then the tags whose label has a word that starts with the text, then those
 * with such an alias; the most used first in each. An alias that matched comes first in `aliases`.
 */
export async function listTags(
  context: Context,
  viewerId: string,
  query: TagQuery,
): Promise<Page<Tag>> {
  const typedText = await foldTypedText(context, query.q);
  const { key, letters } = typedText;
  if (key === '' && query.q.trim() !== '') {
    return { items: [], nextCursor: null };
  }
  const offset = query.cursor === undefined ? 0 : decodeCursor(query.cursor, z.int32().min(0));

  const matchIndex = key === '' ? sql<number>`0::integer` : selectMatchIndex(typedText);
  const isExactMatch = sql<boolean>`${key} = any(${tags.aliasKeys} || ${tags.key})`;
  // A cheap test that most tags fail, before the one for each name.
  const hasText = sql`(strpos(array_to_string(${tags.key} || ${tags.aliasKeys}, ','), ${key}) > 0
    or strpos(translate(array_to_string(${tags.foldedNames}, ','), ' -', ''), ${letters}) > 0)`;
  // Saving the text would store this tag's label, so the picker has to show it.
  const isSharedSpelling = sql`${tags.key} = ${key} and ${isTagUsedByOthers(viewerId)}`;
  const starterLabels = key === '' ? getStarterLabels(query.kind) : [];

  const rows = await context.db
    .select({
      label: tags.label,
      aliases: tags.aliases,
      userCount: tags.userCount,
      isExactMatch,
      matchIndex,
    })
    .from(tags)
    .where(
      and(
        eq(tags.kind, query.kind),
        sql`(${isTagPublic} or ${isSharedSpelling})`,
        hasText,
        sql`${matchIndex} is not null`,
      ),
    )
    .orderBy(
      desc(isExactMatch),
      desc(sql`${matchIndex} = 0`),
      desc(sql`starts_with(${tags.key}, ${key})`),
      desc(tags.userCount),
      sql`array_position(${sql.param(starterLabels)}::text[], ${tags.label})`,
      tags.key,
    )
    .offset(offset)
    .limit(query.limit + 1);

  return buildPage(
    rows,
    query.limit,
    () => offset + query.limit,
    ({ matchIndex, aliases, ...tag }) => {
      const matchedAliases = aliases.filter((_, index) => index + 1 === matchIndex);
      return { ...tag, aliases: [...new Set([...matchedAliases, ...aliases])] };
    },
  );
}
