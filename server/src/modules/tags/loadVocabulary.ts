import { and, eq, not, notInArray, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { tagKind, tags } from '../../db/schema/index.ts';
import { readVocabulary } from './dataFiles.ts';
import { applyStaffAliases } from './applyStaffAliases.ts';
import { mergeAliasedTags } from './mergeAliasedTags.ts';
import { refreshTagKeys } from './refreshTagKeys.ts';
import { selectTagKeyColumns } from './tagKeys.ts';

/**
 * Inserts or updates the tags of the data files. A tag keeps its id, so reloading is idempotent.
 * A tag that the files no longer list becomes a custom tag.
 */
export async function loadVocabulary(db: Database): Promise<void> {
  await refreshTagKeys(db);
  for (const kind of tagKind.enumValues) {
    const rows = Object.entries(await readVocabulary(kind)).map(([label, aliases]) => ({
      kind,
      label,
      aliases,
      ...selectTagKeyColumns(label, sql.param(aliases)),
      isCustom: false,
    }));
    const loadedTags = await db
      .insert(tags)
      .values(rows)
      .onConflictDoUpdate({
        target: [tags.kind, tags.key],
        set: {
          label: sql`excluded.label`,
          aliases: sql`excluded.aliases`,
          aliasKeys: sql`excluded.alias_keys`,
          foldedNames: sql`excluded.folded_names`,
          isCustom: false,
        },
      })
      .returning({ id: tags.id });
    const loadedIds = loadedTags.map((tag) => tag.id);
    await db
      .update(tags)
      .set({ isCustom: true, aliases: [], ...selectTagKeyColumns(tags.label) })
      .where(and(eq(tags.kind, kind), not(tags.isCustom), notInArray(tags.id, loadedIds)));
  }
  await applyStaffAliases(db);
  await mergeAliasedTags(db);
}
