export type Format = 'bibtex' | 'ris' | 'pubmed';

/** The text from the start of one entry to the start of the next. Its only line end is "\n". */
export interface Block {
  /** Null for the text before a file's first entry. */
  format: Format | null;
  /** The number of its first line, from 1. */
  line: number;
  text: string;
}

/** An entry's values, which can contain HTML. The lists are in order of preference. */
export interface EntryFields {
  title: string;
  venue: string;
  dates: string[];
  /** Values that the format declares to be a DOI. */
  dois: string[];
  /** Values that can hold links or a DOI. */
  links: string[];
  keywords: string[];
}

/** `syntaxError` is shown to the user. */
export type Entry = { block: Block } & ({ fields: EntryFields } | { syntaxError: string });
