import { decodeHTMLStrict } from 'entities';
import {
  MAX_DOI_LENGTH,
  MAX_TITLE_LENGTH,
  MAX_URL_LENGTH,
  MAX_VENUE_LENGTH,
  MAX_YEAR,
  MIN_YEAR,
} from '../limits.ts';
import { parseDoi, parseWebUrl } from '../links.ts';
import type { Citation, SkippedEntry } from '../schemas.ts';
import type { Entry } from './types.ts';

const MAX_LABEL_LENGTH = 80;
/** Only the tags that publishers put in titles, so that "x<y and z>w" stays as it is. */
const FORMATTING_TAG =
  /<\/?(a|b|i|u|em|strong|italic|bold|sub|sup|inf|sc|scp|tt|code|span|mml:\w+)(\s+[\w:]+="[^"<>]*")*\s*\/?>/gi;

function convertToPlainText(markup: string): string {
  return decodeHTMLStrict(markup)
    .replace(FORMATTING_TAG, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .toWellFormed()
    .normalize('NFC');
}

function truncateText(text: string, maxLength: number): string {
  const characters = [...text];
  return characters.length > maxLength ? `${characters.slice(0, maxLength - 1).join('')}…` : text;
}

function discardIfLonger(text: string | null, maxLength: number): string | null {
  return text !== null && text.length <= maxLength ? text : null;
}

/** An exporter can put several links in one value. */
function getFirstWord(text: string): string {
  return text.trim().split(/;?\s/, 1)[0] ?? '';
}

function skipEntry(entry: Entry, reason: string, title = ''): SkippedEntry {
  const label = title || convertToPlainText(entry.block.text.slice(0, 2 * MAX_LABEL_LENGTH));
  return { line: entry.block.line, label: truncateText(label, MAX_LABEL_LENGTH), reason };
}

/** Returns a citation that can be saved as it is, or the reason why the entry gives none. */
export function buildCitation(entry: Entry): Citation | SkippedEntry {
  if ('syntaxError' in entry) {
    return skipEntry(entry, entry.syntaxError);
  }
  const { fields } = entry;
  const title = convertToPlainText(fields.title);
  const year = Number(/\d{4}/.exec(fields.date)?.[0]);
  if (title === '') {
    return skipEntry(entry, 'It has no title.');
  }
  if ([...title].length > MAX_TITLE_LENGTH) {
    return skipEntry(
      entry,
      `Its title is over ${MAX_TITLE_LENGTH.toLocaleString('en')} characters.`,
      title,
    );
  }
  if (!(year >= MIN_YEAR && year <= MAX_YEAR)) {
    return skipEntry(entry, 'It has no year of publication.', title);
  }
  const url = getFirstWord(fields.url);
  const doi = parseDoi(fields.doi) ?? parseDoi(getFirstWord(fields.doi)) ?? parseDoi(url);
  return {
    title,
    venue: truncateText(convertToPlainText(fields.venue), MAX_VENUE_LENGTH),
    year,
    doi: discardIfLonger(doi, MAX_DOI_LENGTH),
    url: discardIfLonger(parseWebUrl(url), MAX_URL_LENGTH),
  };
}
