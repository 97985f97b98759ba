/** One entry of a file, without blank lines and with each run of whitespace as one space. */
export interface Block {
  format: 'bibtex' | 'ris';
  /** The number of its first line, from 1. */
  line: number;
  text: string;
}

/** An entry's values as its format gives them. A missing value is an empty string. */
export interface EntryFields {
  title: string;
  venue: string;
  date: string;
  doi: string;
  url: string;
}

/** `syntaxError` is shown to the user. */
export type Entry = { block: Block } & ({ fields: EntryFields } | { syntaxError: string });
