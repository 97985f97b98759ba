import type { Block, Format } from './types.ts';

/** Follows the two characters of a RIS tag. A word processor can turn the hyphen into a dash. */
export const RIS_SEPARATOR = String.raw`(?: {2,}[-–—]| [-–—](?= |$))`;

const BIBTEX_TYPE = String.raw`@[\p{L}\d _-]{1,40}`;
const BIBTEX_FIRST_FIELD = String.raw`(?:[^{}=,\n]{0,200},)?\s*[\w-]{1,40}\s*=`;
const ENTRY_START = new RegExp(
  [
    // Within a line a field must follow, because titles contain "@" too: Au@Pd{Core}.
    String.raw`(?<bibtex>^ *${BIBTEX_TYPE}\s*\{|${BIBTEX_TYPE}\s*[{(]${BIBTEX_FIRST_FIELD})`,
    // Files that were concatenated can lack a line end after the last ER.
    String.raw`(?<ris>TY(?<=^ *(?:ER +[-–—] *)?TY)${RIS_SEPARATOR})`,
    String.raw`(?<pubmed>^ *PMID *[-–—] *\d)`,
  ].join('|'),
  'gmu',
);
const COMMENTED_OUT_START = /^ *%[% ]*@.*/gm;

function normalizeWhitespace(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(/[^\S\n ]/g, ' ');
}

function getFormat({ groups }: RegExpExecArray): Format {
  if (groups?.bibtex) return 'bibtex';
  return groups?.ris ? 'ris' : 'pubmed';
}

export function countLineEnds(text: string): number {
  return text.split('\n').length - 1;
}

/**
 * Splits a file wherever an entry starts, which confines a syntax error to its entry. The blocks
 * cover the whole file, and the first has the text before any entry.
 */
export function* splitBlocks(fileText: string): Generator<Block> {
  const text = normalizeWhitespace(fileText).replace(COMMENTED_OUT_START, '');
  let format: Format | null = null;
  let line = 1;
  let startIndex = 0;
  for (const match of text.matchAll(ENTRY_START)) {
    const blockText = text.slice(startIndex, match.index);
    yield { format, line, text: blockText };
    format = getFormat(match);
    line += countLineEnds(blockText);
    startIndex = match.index;
  }
  yield { format, line, text: text.slice(startIndex) };
}
