import type { Context } from '../../context.ts';
import { findMentions, type Mention, type Passage } from './findMentions.ts';
import type { TagReference } from './schemas.ts';
import type { Term } from './termIndex.ts';

const MAX_SUGGESTION_COUNT = 12;

/** What one mention adds to a tag's score. A method says more about a task than its field does. */
const KIND_WEIGHTS = { method: 4, instrument: 3, field: 2 };
const CUE_FACTOR = 0.6;

function listMeanings(mention: Mention, { tag }: Term): TagReference[] {
  return [...new Set(mention.map((term) => term.tag).filter(({ kind }) => kind === tag.kind))];
}

/** Drops the other meanings of an ambiguous alias if the document also names one of them alone. */
function resolveAmbiguity(mentions: Mention[]): Mention[] {
  const certainTags = new Set(
    mentions.flatMap((mention) =>
      mention.filter((term) => listMeanings(mention, term).length === 1).map((term) => term.tag),
    ),
  );
  return mentions.map((mention) =>
    mention.filter(
      (term) =>
        certainTags.has(term.tag) ||
        !listMeanings(mention, term).some((meaning) => certainTags.has(meaning)),
    ),
  );
}

function rankTags(mentions: Mention[]): TagReference[] {
  const scores = new Map<TagReference, number>();
  for (const mention of mentions) {
    for (const term of mention) {
      const weight = KIND_WEIGHTS[term.tag.kind] * (term.isCue ? CUE_FACTOR : 1);
      const score = weight / listMeanings(mention, term).length;
      scores.set(term.tag, (scores.get(term.tag) ?? 0) + score);
    }
  }
  // The sort is stable, so equal scores stay in reading order.
  return [...scores].sort(([, first], [, second]) => second - first).map(([tag]) => tag);
}

/** Returns the tags of each document, the most telling first. Equal tags are the same object. */
export async function findDocumentTags(
  context: Context,
  documents: Passage[][],
): Promise<TagReference[][]> {
  return (await findMentions(context, documents)).map(resolveAmbiguity).map(rankTags);
}

export async function suggestTags(context: Context, text: string): Promise<TagReference[]> {
  const documentTags = await findDocumentTags(context, [[{ text, isHeading: false }]]);
  return documentTags.flat().slice(0, MAX_SUGGESTION_COUNT);
}
