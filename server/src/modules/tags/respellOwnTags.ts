import { and, eq, not, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { offerings, tagKind, tags, tasks, type TagKind } from '../../db/schema/index.ts';
import { publishChanges } from '../../realtime/events.ts';
import { cleanLabel } from './resolveTags.ts';
import { selectTagKey } from './tagKeys.ts';
import { hasAnyTag } from './tagOverlap.ts';
import { isTagUsedByOthers } from './tagUsage.ts';

type LabelsByKind = Record<TagKind, string[] | undefined>;

/** Locks and returns the custom tags that `labelsByKind` spells differently, unless staff edited them. */
async function lockRespelledTags(
  context: Context,
  labelsByKind: LabelsByKind,
): Promise<{ id: number; label: string }[]> {
  const inputs = tagKind.enumValues.flatMap((kind) =>
    (labelsByKind[kind] ?? []).map((label) => ({ kind, label: cleanLabel(label) })),
  );
  // A locked tag is one that someone else is adding, so it is not the viewer's alone.
  const { rows } = await context.db.execute<{ id: number; label: string }>(sql`
    select ${tags.id}, input.label
    from json_to_recordset(${JSON.stringify(inputs)}) as input (kind tag_kind, label text)
    join ${tags} on ${tags.kind} = input.kind and ${tags.key} = ${selectTagKey(sql`input.label`)}
    where ${tags.isCustom} and ${tags.staffAliases} = '{}' and ${tags.label} <> input.label
    for update of ${tags} skip locked`);
  return rows;
}

/**
 * Gives each custom tag that nobody else uses the spelling that the viewer has just saved. Call it
 * after the transaction has locked its users and its other tags.
 */
export async function respellOwnTags(
  context: Context,
  viewerId: string,
  labelsByKind: LabelsByKind,
): Promise<void> {
  const spellings = await lockRespelledTags(context, labelsByKind);
  if (spellings.length === 0) {
    return;
  }
  // A separate statement, so that it sees every use that committed before the locks were taken.
  const respelledTags = await context.db
    .update(tags)
    .set({ label: sql`input.label`, foldedNames: sql`array[fold_text(input.label)]` })
    .from(sql`json_to_recordset(${JSON.stringify(spellings)}) as input (id integer, label text)`)
    .where(and(eq(tags.id, sql`input.id`), not(isTagUsedByOthers(viewerId))))
    .returning({ id: tags.id });
  const tagIds = respelledTags.map((tag) => tag.id);
  if (tagIds.length === 0) {
    return;
  }
  await context.db.execute(sql`
    select search_refresh_documents(array(
      select ${viewerId}::uuid
      union all
      select ${offerings.id} from ${offerings} where ${offerings.ownerId} = ${viewerId}
      union all
      select ${tasks.id} from ${tasks}
      where ${tasks.ownerId} = ${viewerId} and ${hasAnyTag(tasks.tagIds, tagIds)}))`);
  await publishChanges(context, [{ resource: 'user', id: viewerId, userIds: [viewerId] }]);
}
