import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../../context.ts';

// Text is normalised in SQL, because the triggers of the search index need the same rules.

type TextExpression = string | SQLWrapper;

export type KeyedLabel = { label: string; key: string };

/**
 * The key under which labels and aliases are compared: `label` without case, accents, punctuation,
 * spacing, plurals or British spellings. It is '' when `label` has no letter or digit.
 */
export function selectTagKey(label: TextExpression): SQL<string> {
  return sql<string>`tag_key(${label})`;
}

/** The columns of a tag that follow from its label and from `aliases`, a text array. */
export function selectTagKeyColumns(
  label: TextExpression,
  aliases: SQLWrapper = sql`'{}'`,
): { key: SQL<string>; aliasKeys: SQL<string[]>; foldedNames: SQL<string[]> } {
  return {
    key: selectTagKey(label),
    aliasKeys: sql`array(select tag_key(alias) from unnest(${aliases}::text[]) alias)`,
    foldedNames: sql`array(select fold_text(name) from unnest(${label}::text || ${aliases}::text[]) name)`,
  };
}

/** Returns each of `labels` with its key, in order. */
export async function computeTagKeys(context: Context, labels: string[]): Promise<KeyedLabel[]> {
  if (labels.length === 0) {
    return [];
  }
  const { rows } = await context.db.execute<KeyedLabel>(
    sql`select label, tag_key(label) as key from unnest(${sql.param(labels)}::text[]) label`,
  );
  return rows;
}
