import type { Block } from './types.ts';

const BIBTEX_START = /^@\s*\w+\s*[{(]/;
/** A word processor can turn the hyphen into a dash. */
export const RIS_TAG = /^([A-Z][A-Z\d]) [-–—](?= |$)/;

/**
 * Splits a file at the lines that start an entry. Parsing blocks one by one confines a syntax error
 * to its entry, and keeps the time linear: the BibTeX parser rescans its input for every error.
 */
export function splitBlocks(text: string): Block[] {
  const blocks: Block[] = [];
  let openBlock: Block | undefined;
  for (const [index, untrimmedLine] of text.split(/\r\n?|\n/).entries()) {
    const line = untrimmedLine.replace(/\s+/g, ' ').trim();
    const risTag = RIS_TAG.exec(line)?.[1];
    const startsRis = risTag === 'TY' || (risTag !== undefined && !openBlock && blocks.length > 0);
    if (startsRis || BIBTEX_START.test(line)) {
      openBlock = { format: startsRis ? 'ris' : 'bibtex', line: index + 1, text: '' };
      blocks.push(openBlock);
    }
    if (openBlock && line !== '') {
      openBlock.text += `${line}\n`;
    }
    if (risTag === 'ER' && openBlock?.format === 'ris') {
      openBlock = undefined;
    }
  }
  return blocks;
}
