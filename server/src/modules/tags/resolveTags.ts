import { and, arrayOverlaps, eq, inArray, or } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { tags, type TagKind } from '../../db/schema/index.ts';
import { createFieldError } from '../../errors.ts';
import { foldTagKey } from './foldTagKey.ts';

type TagRow = typeof tags.$inferSelect;

async function selectTagsByKey(context: Context, kind: TagKind, keys: string[]): Promise<TagRow[]> {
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
  const candidates = await selectTagsByKey(context, kind, labels.map(foldTagKey));
  return labels.map((label) => {
    const key = foldTagKey(label);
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

/** Keeps `deleteUnusedCustomTags` from deleting a tag before the caller has stored its id. */
async function lockCustomTags(context: Context, kind: TagKind, labels: string[]): Promise<void> {
  if (labels.length === 0) {
    return;
  }
  await context.db
    .select({ id: tags.id })
    .from(tags)
    .where(and(eq(tags.kind, kind), inArray(tags.key, labels.map(foldTagKey)), tags.isCustom))
    .for('key share');
}

/** Returns the distinct tag ids of `labels`, in order. An unknown label becomes a custom tag. */
export async function resolveTags(
  context: Context,
  kind: TagKind,
  labels: string[],
  fieldName: string,
): Promise<number[]> {
  await lockCustomTags(context, kind, labels);
  let tagIds = await findTagIds(context, kind, labels, fieldName);
  const customTags = labels
    .filter((_, index) => tagIds[index] === undefined)
    .map((label) => ({
      kind,
      label: label.replace(/\s+/g, ' '),
      key: foldTagKey(label),
      isCustom: true,
    }))
    // Concurrent transactions insert in the same order, so that they cannot deadlock.
    .sort((first, second) => Buffer.compare(Buffer.from(first.key), Buffer.from(second.key)));
  if (customTags.length > 0) {
    await context.db.insert(tags).values(customTags).onConflictDoNothing();
    tagIds = await findTagIds(context, kind, labels, fieldName);
  }
  return [...new Set(tagIds.filter((tagId) => tagId !== undefined))];
}
