import { and, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { tags } from '../../db/schema/index.ts';
import { selectTagKeyColumns } from './tagKeys.ts';

/** What a database and a transaction have in common. */
export type Queries = Omit<Database, '$client'>;

/**
 * Adds the staff aliases of the tags that satisfy `condition` to their aliases. One that has become a
 * name in the vocabulary is left out, because it would make that name ambiguous.
 */
export async function applyStaffAliases(db: Queries, condition?: SQL): Promise<void> {
  const aliases = sql`(case when ${tags.isCustom} then '{}' else ${tags.aliases} end || array(
    select distinct staff_alias from unnest(${tags.staffAliases}) staff_alias
    where tag_key(staff_alias) <> ${tags.key} and not exists (
      select from ${tags} listed
      where not listed.is_custom and listed.kind = ${tags.kind}
        and listed.alias_keys || listed.key @> array[tag_key(staff_alias)])))`;
  await db
    .update(tags)
    .set({ aliases, ...selectTagKeyColumns(tags.label, aliases) })
    .where(and(sql`${tags.staffAliases} <> '{}'`, condition));
}
