import { not } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { tagKind, tags } from '../../db/schema/index.ts';
import { readCues, readEverydayWords } from './dataFiles.ts';
import type { TagReference } from './schemas.ts';
import { computeTagKeys } from './tagKeys.ts';

/** A label, an alias or a cue of a tag. */
export interface Term {
  tag: TagReference;
  isCue: boolean;
  /** What a text must match for the term to count, if equal keys are not enough. */
  spelling: RegExp | undefined;
}

export interface TermIndex {
  /** An everyday phrase has an entry even without terms, so that it hides the terms inside it. */
  termsByKey: Map<string, Term[]>;
  everydayKeys: Set<string>;
}

const MAX_ACRONYM_LENGTH = 5;

function isAcronym(name: string): boolean {
  return name.replace(/[^\p{L}\p{N}]/gu, '').length <= MAX_ACRONYM_LENGTH && /.\p{Lu}/u.test(name);
}

/**
 * Keys ignore case and spaces, so "did" has the key of DiD and "a DNA" that of aDNA. An acronym
 * without a vowel is no word, and counts in lowercase too.
 */
function buildSpellingPattern(name: string): RegExp {
  const parts = name.split(/[^\p{L}\p{N}]+/u).join('[^\\p{L}\\p{N}]?');
  const flags = /^[^aeiouy]{3,}$/i.test(name) ? 'iu' : 'u';
  return new RegExp(`(?<![\\p{L}\\p{N}])${parts}s?(?![\\p{L}\\p{N}&])`, flags);
}

async function buildTermIndex(context: Context): Promise<TermIndex> {
  const { phrases, properNames } = await readEverydayWords();
  const everydayKeys = new Set((await computeTagKeys(context, phrases)).map(({ key }) => key));
  const termsByKey = new Map<string, Term[]>([...everydayKeys].map((key) => [key, []]));

  function addTerm(key: string, name: string, tag: TagReference, isCue: boolean): void {
    const needsSpelling = isAcronym(name) || properNames.includes(name);
    const term = { tag, isCue, spelling: needsSpelling ? buildSpellingPattern(name) : undefined };
    termsByKey.set(key, [...(termsByKey.get(key) ?? []), term]);
  }

  const vocabulary = await context.db.select().from(tags).where(not(tags.isCustom));
  for (const kind of tagKind.enumValues) {
    const cuesByLabel = await readCues(kind);
    const keyedCues = await computeTagKeys(context, Object.values(cuesByLabel).flat());
    const keysByCue = new Map(keyedCues.map(({ label, key }) => [label, key]));
    for (const { label, key, aliases, aliasKeys } of vocabulary.filter(
      (row) => row.kind === kind,
    )) {
      const tag = { kind, label };
      addTerm(key, label, tag, false);
      aliases.forEach((alias, index) => addTerm(aliasKeys[index] ?? '', alias, tag, false));
      cuesByLabel[label]?.forEach((cue) => addTerm(keysByCue.get(cue) ?? '', cue, tag, true));
    }
  }
  return { termsByKey, everydayKeys };
}

let termIndex: TermIndex | undefined;

/** Built once a process, because the vocabulary changes only with a release. */
export async function getTermIndex(context: Context): Promise<TermIndex> {
  termIndex ??= await buildTermIndex(context);
  return termIndex;
}
