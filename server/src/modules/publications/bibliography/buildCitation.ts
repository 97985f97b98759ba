import {
  MAX_KEYWORD_COUNT,
  MAX_KEYWORD_LENGTH,
  MAX_TITLE_LENGTH,
  MAX_URL_LENGTH,
  MAX_VENUE_LENGTH,
  MAX_YEAR,
  MIN_YEAR,
} from '../limits.ts';
import { parseDoi, parseExplicitDoi, parseWebUrl } from '../links.ts';
import type { ParsedCitation, SkippedEntry } from '../schemas.ts';
import { convertToPlainText } from './markup/convertToPlainText.ts';
import type { Entry, EntryFields } from './types.ts';

const MAX_LABEL_LENGTH = 80;

function truncateText(text: string, maxLength: number): string {
  const characters = [...text];
  return characters.length > maxLength ? `${characters.slice(0, maxLength - 1).join('')}…` : text;
}

/** An exporter can put several links in one value. */
function splitWords(values: string[]): string[] {
  return values.flatMap((value) => value.split(/;?\s+|;(?=https?:)/));
}

function findYear(dates: string[]): number | undefined {
  return dates
    .map((date) => Number(/\d{4}/.exec(date)?.[0]))
    .find((year) => year >= MIN_YEAR && year <= MAX_YEAR);
}

/** A publisher's link stays a link, since its path can continue after the DOI. */
function findDoi({ dois, links }: EntryFields): string | null {
  const candidates = [
    ...splitWords(dois).map(parseDoi),
    ...splitWords(links).map(parseExplicitDoi),
  ];
  return candidates.find((doi) => doi !== null) ?? null;
}

function findUrl(links: string[]): string | null {
  // Only the first word of a value can be an address without a scheme.
  const words = links.flatMap((link) =>
    splitWords([link]).filter((word, index) => index === 0 || word.startsWith('http')),
  );
  const urls = words.filter((word) => !/^10\.\d+\//.test(word)).map(parseWebUrl);
  return urls.find((url) => url !== null && url.length <= MAX_URL_LENGTH) ?? null;
}

/** Commas separate keywords only in a single list without semicolons: "Microscopy, Electron" is one. */
function splitKeywords(lists: string[]): string[] {
  const texts = lists.map(convertToPlainText);
  const separator = texts.length === 1 && !texts[0]?.includes(';') ? /,(?!\d)/ : ';';
  const keywords = texts
    .flatMap((text) => text.split(separator))
    .map((keyword) => keyword.trim())
    .filter((keyword) => keyword !== '' && keyword.length <= MAX_KEYWORD_LENGTH);
  return [...new Set(keywords)].slice(0, MAX_KEYWORD_COUNT);
}

function skipEntry(entry: Entry, reason: string, title = ''): SkippedEntry {
  const label = title || convertToPlainText(entry.block.text.slice(0, 2 * MAX_LABEL_LENGTH));
  return { line: entry.block.line, label: truncateText(label, MAX_LABEL_LENGTH), reason };
}

/** Returns a citation that can be saved as it is, or the reason why the entry gives none. */
export function buildCitation(entry: Entry): ParsedCitation | SkippedEntry {
  if ('syntaxError' in entry) {
    return skipEntry(entry, entry.syntaxError);
  }
  const { fields } = entry;
  const title = convertToPlainText(fields.title);
  const year = findYear(fields.dates);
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
  if (year === undefined) {
    return skipEntry(entry, 'It has no year of publication.', title);
  }
  return {
    title,
    venue: truncateText(convertToPlainText(fields.venue), MAX_VENUE_LENGTH),
    year,
    doi: findDoi(fields),
    url: findUrl(fields.links),
    keywords: splitKeywords(fields.keywords),
  };
}
