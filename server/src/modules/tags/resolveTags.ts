import { and, arrayOverlaps, eq, inArray, or } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { tags, type TagKind } from '../../db/schema/index.ts';
import { createFieldError } from '../../errors.ts';
import { computeTagKeys, selectTagKeyColumns, type KeyedLabel } from './tagKeys.ts';

type TagRow = typeof tags.$inferSelect;

export function cleanLabel(label: string): string {
  return label.replace(/\s+/g, ' ');
}

async function findTagsByKey(context: Context, kind: TagKind, keys: string[]): Promise<TagRow[]> {
  if (keys.length === 0) {
    return [];
  }
  return context.db
    .select()
    .from(tags)
    .where(
      and(eq(tags.kind, kind), or(inArray(tags.key, keys), arrayOverlaps(tags.aliasKeys, keys))),
    );
}

async function findTagIdsByKey(
  context: Context,
  kind: TagKind,
  keyedLabels: KeyedLabel[],
  fieldName: string,
): Promise<(number | undefined)[]> {
  const keys = keyedLabels.map(({ key }) => key);
  const candidates = await findTagsByKey(context, kind, keys);
  return keyedLabels.map(({ label, key }) => {
    if (key === '') {
      throw createFieldError(fieldName, `“${label}” needs a letter or a digit`);
    }
    const matches = candidates.filter((tag) => tag.key === key || tag.aliasKeys.includes(key));
    if (matches.length > 1) {
      const candidateLabels = matches
        .filter((tag) => !tag.isCustom)
        .map((tag) => tag.label)
        .sort()
        .join(' or ');
      throw createFieldError(fieldName, `“${label}” can mean ${candidateLabels}. Choose one.`);
    }
    return matches[0]?.id;
  });
}

/**
 * Returns, for each label, the id of the tag that has it as its label or alias, or undefined if
 * there is none. Throws a 422 for `fieldName` if a label is an alias of several tags.
 */
export async function findTagIds(
  context: Context,
  kind: TagKind,
  labels: string[],
  fieldName: string,
): Promise<(number | undefined)[]> {
  return findTagIdsByKey(context, kind, await computeTagKeys(context, labels), fieldName);
}

/** Keeps `deleteUnusedCustomTags` from deleting a tag before the caller has stored its id. */
async function lockCustomTags(context: Context, kind: TagKind, keys: string[]): Promise<void> {
  if (keys.length === 0) {
    return;
  }
  await context.db
    .select({ id: tags.id })
    .from(tags)
    .where(and(eq(tags.kind, kind), inArray(tags.key, keys), tags.isCustom))
    .for('key share');
}

/** Returns the distinct tag ids of `labels`, in order. An unknown label becomes a custom tag. */
export async function resolveTags(
  context: Context,
  kind: TagKind,
  labels: string[],
  fieldName: string,
): Promise<number[]> {
  const keyedLabels = await computeTagKeys(context, labels);
  await lockCustomTags(
    context,
    kind,
    keyedLabels.map(({ key }) => key),
  );
  let tagIds = await findTagIdsByKey(context, kind, keyedLabels, fieldName);
  const customTags = keyedLabels
    .filter((_, index) => tagIds[index] === undefined)
    // Concurrent transactions insert in the same order, so that they cannot deadlock.
    .sort((first, second) => Buffer.compare(Buffer.from(first.key), Buffer.from(second.key)))
    .map(({ label }) => cleanLabel(label))
    .map((label) => ({ kind, label, ...selectTagKeyColumns(label), isCustom: true }));
  if (customTags.length > 0) {
    await context.db.insert(tags).values(customTags).onConflictDoNothing();
    tagIds = await findTagIdsByKey(context, kind, keyedLabels, fieldName);
  }
  return [...new Set(tagIds.filter((tagId) => tagId !== undefined))];
}
