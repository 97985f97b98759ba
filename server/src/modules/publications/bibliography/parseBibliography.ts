import { getBOMEncoding } from '@exodus/bytes/encoding-lite.js';
import { DuplicateIndex, type Work } from '../DuplicateIndex.ts';
import { MAX_FILE_ENTRY_COUNT } from '../limits.ts';
import type { ImportPreview, ParsedCitation, ParsedPublication } from '../schemas.ts';
import { buildCitation } from './buildCitation.ts';
import { findStrayEntries } from './findStrayEntries.ts';
import { readBibtex } from './readBibtex.ts';
import { readPubmed } from './readPubmed.ts';
import { readRis } from './readRis.ts';
import { splitBlocks } from './splitBlocks.ts';
import type { Block, Entry } from './types.ts';

const ENCODING_REFUSAL =
  'This file is not UTF-8 text. Export it again as BibTeX (.bib) or RIS (.ris), with UTF-8 as the encoding.';
const EMPTY_REFUSAL = 'This file is empty. Select your publications and export them again.';
const FORMAT_REFUSAL =
  'This is not BibTeX, RIS or PubMed format. Export your publications as a .bib, .ris or .nbib file and try again.';
const SIZE_REFUSAL = `This file has over ${MAX_FILE_ENTRY_COUNT.toLocaleString('en')} entries. Export only your own publications.`;

export interface ParseRequest {
  bytes: Uint8Array;
  existingWorks: Work[];
}

/** A refusal is a value, because an error loses its class in a message between processes. */
export type ParseResult = ImportPreview | { refusal: string };

function decodeText(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

/** Returns the entries in the file's order. */
function readEntries(blocks: Block[]): Entry[] {
  const selectBlocks = (format: Block['format']): Block[] =>
    blocks.filter((block) => block.format === format);
  return [
    ...selectBlocks(null).flatMap((block) => findStrayEntries(block, 0)),
    ...readBibtex(selectBlocks('bibtex')),
    ...selectBlocks('ris').flatMap(readRis),
    ...selectBlocks('pubmed').flatMap(readPubmed),
  ].sort((first, second) => first.block.line - second.block.line);
}

/** A work's first entry also gets the fields that only its later entries have. */
function markDuplicates(citations: ParsedCitation[], existingWorks: Work[]): ParsedPublication[] {
  const profileIndex = new DuplicateIndex(existingWorks);
  const fileIndex = new DuplicateIndex<ParsedPublication>();
  return citations.map((citation) => {
    const storedWork = profileIndex.find(citation);
    if (storedWork) {
      const addsDetails = profileIndex.fillMissingFields(storedWork, citation);
      return { ...citation, duplicateIn: 'profile', addsDetails };
    }
    const earlierItem = fileIndex.find(citation);
    if (earlierItem) {
      fileIndex.fillMissingFields(earlierItem, citation);
      if (earlierItem.keywords.length === 0) earlierItem.keywords = citation.keywords;
      return { ...citation, duplicateIn: 'file', addsDetails: false };
    }
    const item = { ...citation, duplicateIn: null, addsDetails: false };
    fileIndex.add(item);
    return item;
  });
}

/** Blocks the event loop for milliseconds per entry, so the server calls it through `ParserPool`. */
export function parseBibliography({ bytes, existingWorks }: ParseRequest): ParseResult {
  const text = decodeText(bytes);
  // UTF-16 without a byte order mark can be valid UTF-8, with a NUL beside each letter.
  if (text === null || text.includes('\0')) {
    return { refusal: ENCODING_REFUSAL };
  }
  if (text.trim() === '') {
    return { refusal: EMPTY_REFUSAL };
  }
  const blocks = [...splitBlocks(text)];
  const entryBlockCount = blocks.filter((block) => block.format !== null).length;
  if (entryBlockCount === 0) {
    return { refusal: FORMAT_REFUSAL };
  }
  const entries = entryBlockCount > MAX_FILE_ENTRY_COUNT ? null : readEntries(blocks);
  if (entries === null || entries.length > MAX_FILE_ENTRY_COUNT) {
    return { refusal: SIZE_REFUSAL };
  }
  const results = entries.map(buildCitation);
  return {
    items: markDuplicates(
      results.filter((result) => 'title' in result),
      existingWorks,
    ),
    skipped: results.filter((result) => 'reason' in result),
  };
}
