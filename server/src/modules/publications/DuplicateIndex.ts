import { foldTitle } from './foldTitle.ts';

export interface Work {
  title: string;
  year: number;
  venue?: string;
  doi?: string | null;
  url?: string | null;
}

/** A title key this long identifies a work in any venue. "Editorial" and "Book review" do not. */
const MIN_DISTINCTIVE_TITLE_LENGTH = 40;
/** Bounds the comparisons among works that share a DOI or a title. An exact copy is always found. */
const MAX_CANDIDATE_COUNT = 20;
const SUBTITLE = /(:|[.?] | [-–—] ).*/s;
const WORD = /[\p{L}\p{N}\p{M}]+/gu;
const WORDS_OMITTED_FROM_ABBREVIATIONS = new Set(['the', 'of', 'and', 'in', 'for', 'on']);

interface ComparisonKeys {
  title: string;
  titleWithoutSubtitle: string;
  venueWords: string[];
  /** Equal for exact copies. */
  copy: string;
}

function computeKeys({ title, year, doi, venue = '' }: Work): ComparisonKeys {
  const titleKey = foldTitle(title);
  return {
    title: titleKey,
    titleWithoutSubtitle: SUBTITLE.test(title) ? foldTitle(title.replace(SUBTITLE, '')) : titleKey,
    venueWords: (venue.toLowerCase().match(WORD) ?? []).filter(
      (word) => !WORDS_OMITTED_FROM_ABBREVIATIONS.has(word),
    ),
    copy: `${year} ${titleKey} ${(doi || venue).toLowerCase()}`,
  };
}

function haveSameTitle(first: ComparisonKeys, second: ComparisonKeys): boolean {
  return (
    first.title === second.title ||
    first.title === second.titleWithoutSubtitle ||
    first.titleWithoutSubtitle === second.title
  );
}

/** True if either venue is unknown, or one abbreviates the other word by word. */
function canBeSameVenue(firstWords: string[], secondWords: string[]): boolean {
  if (firstWords.length === 0 || secondWords.length === 0) return true;
  return (
    firstWords.length === secondWords.length &&
    firstWords.every((word, index) => {
      const otherWord = secondWords[index] ?? '';
      return word.startsWith(otherWord) || otherWord.startsWith(word);
    })
  );
}

function appendValue<Key, Value>(map: Map<Key, Value[]>, key: Key, value: Value): void {
  const values = map.get(key) ?? [];
  values.push(value);
  map.set(key, values);
}

/**
 * Finds the work that another one duplicates.
 *
 * - Equal DOIs mean one work, unless one year has two titles: chapters can carry their book's DOI.
 * - Different DOIs mean different works, such as a preprint and its article.
 * - Without both DOIs, the titles and years must be equal, and for a short title the venues too.
 */
export class DuplicateIndex<Item extends Work = Work> {
  private readonly itemsByDoi = new Map<string, Item[]>();
  private readonly itemsByYearAndTitle = new Map<string, Item[]>();
  private readonly itemsByCopyKey = new Map<string, Item>();
  /** Folding a title is slow, so a year's titles are indexed when that year is first looked up. */
  private readonly unindexedItemsByYear = new Map<number, Item[]>();
  private readonly keysByWork = new Map<Work, ComparisonKeys>();

  constructor(items: Item[] = []) {
    items.forEach((item) => this.add(item));
  }

  add(item: Item): void {
    this.indexDoi(item);
    appendValue(this.unindexedItemsByYear, item.year, item);
  }

  find(work: Work): Item | undefined {
    this.indexTitles(work.year);
    const copy = this.itemsByCopyKey.get(this.getKeys(work).copy);
    return copy ?? this.findByDoi(work) ?? this.findByTitle(work);
  }

  /** Copies to the indexed `item` what only `duplicate` has. Returns whether `item` changed. */
  fillMissingFields(item: Item, duplicate: Work): boolean {
    const names = (['venue', 'doi', 'url'] as const).filter(
      (name) => !item[name] && duplicate[name],
    );
    for (const name of names) {
      Object.assign(item, { [name]: duplicate[name] });
    }
    if (names.includes('doi')) this.indexDoi(item);
    if (names.includes('venue')) this.keysByWork.delete(item);
    return names.length > 0;
  }

  /** Folds the titles of `year` now, which `find` would otherwise do all at once. */
  indexTitles(year: number): void {
    for (const item of this.unindexedItemsByYear.get(year) ?? []) {
      const { title, copy } = this.getKeys(item);
      appendValue(this.itemsByYearAndTitle, `${year} ${title}`, item);
      this.itemsByCopyKey.set(copy, item);
    }
    this.unindexedItemsByYear.delete(year);
  }

  private findByDoi(work: Work): Item | undefined {
    return this.itemsByDoi
      .get(work.doi?.toLowerCase() ?? '')
      ?.slice(0, MAX_CANDIDATE_COUNT)
      .find(
        (item) => item.year !== work.year || haveSameTitle(this.getKeys(item), this.getKeys(work)),
      );
  }

  private findByTitle(work: Work): Item | undefined {
    const { title, venueWords } = this.getKeys(work);
    const isDistinctive = title.length >= MIN_DISTINCTIVE_TITLE_LENGTH;
    return this.itemsByYearAndTitle
      .get(`${work.year} ${title}`)
      ?.slice(0, MAX_CANDIDATE_COUNT)
      .find(
        (item) =>
          !(item.doi && work.doi) &&
          (isDistinctive || canBeSameVenue(this.getKeys(item).venueWords, venueWords)),
      );
  }

  private getKeys(work: Work): ComparisonKeys {
    const keys = this.keysByWork.get(work) ?? computeKeys(work);
    this.keysByWork.set(work, keys);
    return keys;
  }

  private indexDoi(item: Item): void {
    if (item.doi) appendValue(this.itemsByDoi, item.doi.toLowerCase(), item);
  }
}
