import { findStrayEntries } from './findStrayEntries.ts';
import { convertEmbeddedLatex, unescapeLink } from './latex/convertLatex.ts';
import { readTaggedFields } from './readTaggedFields.ts';
import { RIS_SEPARATOR } from './splitBlocks.ts';
import type { Block, Entry } from './types.ts';

const TAG = new RegExp(String.raw`^ *([A-Z][A-Z\d])${RIS_SEPARATOR}`, 'm');
const END_TAG = /^ *ER *[-–—](?= |$)/m;

const TITLE_TAGS = ['TI', 'T1', 'CT'];
const VENUE_TAGS = ['JF', 'T2', 'JO', 'BT', 'JA', 'J2'];
/** These types have no container, so their publisher is the venue and T2 names a series. */
const STANDALONE_TYPES = ['BOOK', 'EBOOK', 'EDBOOK', 'THES', 'RPRT'];

export function readRis(block: Block): Entry[] {
  const endIndex = block.text.search(END_TAG);
  if (endIndex === -1) {
    return [{ block, syntaxError: 'It does not end with an ER line, so it may be cut off.' }];
  }
  const fields = readTaggedFields(block.text.slice(0, endIndex), TAG);
  const isStandalone = STANDALONE_TYPES.includes(fields.getFirst('TY').toUpperCase());
  const title = fields.getFirst(...(isStandalone ? [...TITLE_TAGS, 'BT'] : TITLE_TAGS));
  const venue = fields.getFirst(...(isStandalone ? ['PB'] : VENUE_TAGS));
  const entry: Entry = {
    block,
    fields: {
      title: convertEmbeddedLatex(title),
      venue: convertEmbeddedLatex(venue),
      dates: fields.getAll('PY', 'Y1', 'DA'),
      // EBSCO puts the DOI in L3, and older exporters in M3.
      dois: fields.getAll('DO', 'L3', 'M3').map(unescapeLink),
      links: fields.getAll('UR'),
      // EndNote gives one KW tag, and a keyword on each of its lines.
      keywords: fields.getAll('KW').flatMap((list) => convertEmbeddedLatex(list).split('\n')),
    },
  };
  return [entry, ...findStrayEntries(block, endIndex)];
}
