import { plugins } from '@citation-js/core';
import '@citation-js/plugin-ris';
import { RIS_TAG } from './splitBlocks.ts';
import type { Block, Entry } from './types.ts';

const TITLE_TAGS = ['TI', 'T1', 'CT'];
const VENUE_TAGS = ['JF', 'T2', 'JO', 'BT', 'JA', 'J2'];
const DATE_TAGS = ['PY', 'Y1', 'DA'];
/** These types have no container, so their publisher is the venue and T2 names a series. */
const STANDALONE_TYPES = ['BOOK', 'EBOOK', 'EDBOOK', 'THES', 'RPRT'];

export function readRis(block: Block): Entry {
  // The parser needs exactly two spaces and a hyphen after a tag.
  const text = block.text.replace(new RegExp(RIS_TAG, 'gm'), '$1  -');
  if (!/^TY {2}- \S/.test(text)) {
    return { block, syntaxError: 'It does not start with a TY line that gives its type.' };
  }
  if (!/^ER {2}-/m.test(text)) {
    return { block, syntaxError: 'It does not end with an ER line, so it may be cut off.' };
  }
  const [record = {}] = plugins.input.data(text, '@ris/file');
  const getValue = (tags: string[]): string => tags.flatMap((tag) => record[tag] ?? [])[0] ?? '';
  const isStandalone = STANDALONE_TYPES.includes(getValue(['TY']));
  return {
    block,
    fields: {
      title: getValue(isStandalone ? [...TITLE_TAGS, 'BT'] : TITLE_TAGS),
      venue: getValue(isStandalone ? ['PB'] : VENUE_TAGS),
      date: getValue(DATE_TAGS),
      doi: getValue(['DO']),
      url: getValue(['UR']),
    },
  };
}
