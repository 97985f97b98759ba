import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgEnum, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { createCounterColumn, createTextListColumn } from './columns.ts';

export const tagKind = pgEnum('tag_kind', ['field', 'method', 'instrument']);

/** Whether a row of `tags` is suggested to everyone, which a custom tag is from its third user on. */
export const isTagPublic = sql`(not is_custom or user_count >= 3)`;

export const tags = pgTable(
  'tags',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    kind: tagKind().notNull(),
    label: text().notNull(),
    aliases: createTextListColumn(),
    /** The labels that staff merged into the tag. `applyStaffAliases` copies them to `aliases`. */
    staffAliases: createTextListColumn(),
    /** `key` and `aliasKeys` are `label` and `aliases` after the SQL function `tag_key`. */
    key: text().notNull(),
    aliasKeys: createTextListColumn(),
    /** `label`, then `aliases`, after `fold_text`. Empty while `key` has to be computed again. */
    foldedNames: createTextListColumn(),
    isCustom: boolean().notNull(),
    /** The number of listed users who have the tag. */
    userCount: createCounterColumn(),
  },
  (table) => [
    unique('tags_kind_key_key').on(table.kind, table.key),
    index('tags_public_index').on(table.kind).where(isTagPublic),
    index('tags_alias_keys_index').using('gin', table.aliasKeys),
    index('tags_vocabulary_keys_index')
      .using('gin', sql`(alias_keys || key)`)
      .where(sql`not is_custom`),
  ],
);

export type TagKind = (typeof tagKind.enumValues)[number];
