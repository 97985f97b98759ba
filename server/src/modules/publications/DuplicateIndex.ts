import { foldTagKey } from '../tags/foldTagKey.ts';

export interface Work {
  title: string;
  year: number;
  doi?: string | null;
}

function computeTitleKey({ title, year }: Work): string {
  return `${year} ${foldTagKey(title) || title}`;
}

/**
 * Two works are the same if their DOIs are equal or, when either has no DOI, if their titles and
 * years are. Different DOIs are different works, such as a preprint and its article.
 */
export class DuplicateIndex {
  private readonly dois = new Set<string>();
  private readonly titleKeys = new Set<string>();
  private readonly titleKeysWithoutDoi = new Set<string>();
  /** Folding a title is slow, so a year's titles are indexed when that year is first looked up. */
  private readonly unindexedWorksByYear = new Map<number, Work[]>();

  constructor(works: Work[] = []) {
    works.forEach((work) => this.add(work));
  }

  add(work: Work): void {
    if (work.doi) {
      this.dois.add(work.doi.toLowerCase());
    }
    const unindexedWorks = this.unindexedWorksByYear.get(work.year) ?? [];
    unindexedWorks.push(work);
    this.unindexedWorksByYear.set(work.year, unindexedWorks);
  }

  has(work: Work): boolean {
    this.indexTitles(work.year);
    if (!work.doi) {
      return this.titleKeys.has(computeTitleKey(work));
    }
    return (
      this.dois.has(work.doi.toLowerCase()) || this.titleKeysWithoutDoi.has(computeTitleKey(work))
    );
  }

  private indexTitles(year: number): void {
    for (const work of this.unindexedWorksByYear.get(year) ?? []) {
      const titleKey = computeTitleKey(work);
      this.titleKeys.add(titleKey);
      if (!work.doi) {
        this.titleKeysWithoutDoi.add(titleKey);
      }
    }
    this.unindexedWorksByYear.delete(year);
  }
}
