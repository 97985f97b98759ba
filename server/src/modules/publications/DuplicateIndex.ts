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

  constructor(works: Work[] = []) {
    works.forEach((work) => this.add(work));
  }

  add(work: Work): void {
    const titleKey = computeTitleKey(work);
    this.titleKeys.add(titleKey);
    if (work.doi) {
      this.dois.add(work.doi.toLowerCase());
    } else {
      this.titleKeysWithoutDoi.add(titleKey);
    }
  }

  has(work: Work): boolean {
    if (!work.doi) {
      return this.titleKeys.has(computeTitleKey(work));
    }
    return (
      this.dois.has(work.doi.toLowerCase()) || this.titleKeysWithoutDoi.has(computeTitleKey(work))
    );
  }
}
