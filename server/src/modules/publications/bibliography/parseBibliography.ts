import { DuplicateIndex, type Work } from '../DuplicateIndex.ts';
import { MAX_FILE_ENTRY_COUNT } from '../limits.ts';
import type { Citation, ImportPreview, ParsedPublication } from '../schemas.ts';
import { buildCitation } from './buildCitation.ts';
import { readBibtex } from './readBibtex.ts';
import { readRis } from './readRis.ts';
import { splitBlocks } from './splitBlocks.ts';

const ENCODING_REFUSAL =
  'This file is not UTF-8 text. Export it again as BibTeX (.bib) or RIS (.ris), with UTF-8 as the encoding.';
const FORMAT_REFUSAL =
  'This is not BibTeX or RIS. Export your publications as a .bib or .ris file and try again.';
const SIZE_REFUSAL = `This file has over ${MAX_FILE_ENTRY_COUNT.toLocaleString('en')} entries. Export only your own publications.`;

export interface ParseRequest {
  bytes: Uint8Array;
  existingWorks: Work[];
}

/** A refusal is a value, because an error loses its class in a message between processes. */
export type ParseResult = ImportPreview | { refusal: string };

function decodeUtf8(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

function markDuplicates(citations: Citation[], existingWorks: Work[]): ParsedPublication[] {
  const profileIndex = new DuplicateIndex(existingWorks);
  const fileIndex = new DuplicateIndex();
  return citations.map((citation) => {
    if (profileIndex.has(citation)) {
      return { ...citation, duplicateIn: 'profile' };
    }
    if (fileIndex.has(citation)) {
      return { ...citation, duplicateIn: 'file' };
    }
    fileIndex.add(citation);
    return { ...citation, duplicateIn: null };
  });
}

/** Blocks the event loop for milliseconds per entry, so the server calls it through `ParserPool`. */
export function parseBibliography({ bytes, existingWorks }: ParseRequest): ParseResult {
  const text = decodeUtf8(bytes);
  // UTF-16 without a byte order mark can be valid UTF-8, with a NUL beside each letter.
  if (text === null || text.includes('\0')) {
    return { refusal: ENCODING_REFUSAL };
  }
  const blocks = splitBlocks(text);
  if (blocks.length === 0) {
    return { refusal: FORMAT_REFUSAL };
  }
  if (blocks.length > MAX_FILE_ENTRY_COUNT) {
    return { refusal: SIZE_REFUSAL };
  }
  const results = [
    ...readBibtex(blocks.filter((block) => block.format === 'bibtex')),
    ...blocks.filter((block) => block.format === 'ris').map(readRis),
  ].map(buildCitation);
  return {
    items: markDuplicates(
      results.filter((result) => 'title' in result),
      existingWorks,
    ),
    skipped: results.filter((result) => 'reason' in result),
  };
}
