import { countLineEnds, RIS_SEPARATOR } from './splitBlocks.ts';
import type { Block, Entry } from './types.ts';

const BIBTEX_TITLE = /^(?! *%).*\btitle *= *[{"]/i;
const TAGGED_TITLE = new RegExp(`^ *(TI|T1)${RIS_SEPARATOR}`);

function describeMissingStart(lineText: string): string | null {
  if (TAGGED_TITLE.test(lineText)) return 'It does not start with a TY or PMID line.';
  if (BIBTEX_TITLE.test(lineText)) return 'It does not start like “@article{key,”.';
  return null;
}

/**
 * Returns an error for each title in `block` from `startIndex` on, the text that no entry covers.
 * An entry whose first line is damaged is therefore listed, while headers and comments are not.
 */
export function findStrayEntries(block: Block, startIndex: number): Entry[] {
  const firstLine = block.line + countLineEnds(block.text.slice(0, startIndex));
  return block.text
    .slice(startIndex)
    .split('\n')
    .flatMap((text, index) => {
      const syntaxError = describeMissingStart(text);
      return syntaxError
        ? [{ block: { ...block, line: firstLine + index, text }, syntaxError }]
        : [];
    });
}
