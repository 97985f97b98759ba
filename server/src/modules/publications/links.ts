import { decodeHTMLStrict } from 'entities';
import { removeInvisibleCharacters } from '../../utils/text.ts';
import { MAX_DOI_LENGTH } from './limits.ts';

const DOI_PATTERN = /^10\.\d{4,9}(\.\d+)*\/[^\s\p{C}]+$/u;
const DOI_LABEL = /^(info:doi\/|doi[:\s]+)/i;
const DOI_RESOLVER = /^((https?:\/\/)?((dx|www)\.)?doi\.org\/)+/i;
/** A final "#" is the check character of an old Wiley DOI. */
const QUERY_AND_FRAGMENT = /\/?([?#].+)?$/;
const LEADING_PUNCTUATION = /^[(<["“]{1,3}/;
const TRAILING_PUNCTUATION = /[.,;"”]{1,3}$/;
const BRACKET_PAIRS = ['()', '<>', '[]'];
const DOI_IN_PATH = /(?<=\/)10\.\d{4,9}\/.+/;
/** A parameter holds the DOI itself, or the address that a proxy's sign-in page leads to. */
const DOI_IN_QUERY = /(?<=[=/:])10\.\d{4,9}\/[^&?#]+/;
/** What publishers append to a DOI in the address of its page. */
const PAGE_SUFFIXES = [
  /;jsessionid=.*/i,
  /(\/(full|fulltext|abstract|summary|meta|html|e?pdf|references)|\.full(\.pdf)?|\.pdf|\.html)?\/?$/,
  // bioRxiv's version and view, and Oxford Academic's article number.
  /(?<=^10\.1101\/[\d.]+)v\d+.*/,
  /(?<=^10\.1093\/[a-z]+\/[a-z]+\d+)\/\d+.*/,
];
const URL_SCHEME = /^[a-z][a-z\d+-]*:/i;

function decodePercentEscapes(text: string): string | null {
  try {
    return decodeURIComponent(text);
  } catch {
    return null;
  }
}

/** A DOI can end with a bracket that it opens itself. Any other belongs to the text around it. */
function trimTrailingPunctuation(text: string): string {
  const doi = text.replace(TRAILING_PUNCTUATION, '');
  const hasUnmatchedBracket = BRACKET_PAIRS.some(
    ([opening = '', closing = '']) =>
      doi.endsWith(closing) && doi.split(closing).length > doi.split(opening).length,
  );
  return hasUnmatchedBracket ? doi.slice(0, -1).replace(TRAILING_PUNCTUATION, '') : doi;
}

function validateDoi(text: string | null): string | null {
  const doi = trimTrailingPunctuation(text ?? '');
  return doi.length <= MAX_DOI_LENGTH && DOI_PATTERN.test(doi) ? doi : null;
}

function cleanPastedText(text: string): string {
  return decodeHTMLStrict(removeInvisibleCharacters(text))
    .trim()
    .replace(LEADING_PUNCTUATION, '')
    .replace(DOI_LABEL, '');
}

/** Returns the bare DOI in `text`, which may have a "doi:" label or be a doi.org URL. */
export function parseExplicitDoi(text: string): string | null {
  const cleanText = cleanPastedText(text);
  const isEncoded = DOI_RESOLVER.test(cleanText) || !cleanText.includes('/');
  return validateDoi(
    isEncoded
      ? decodePercentEscapes(cleanText.replace(DOI_RESOLVER, '').replace(QUERY_AND_FRAGMENT, ''))
      : cleanText,
  );
}

function findDoiInUrl(text: string): string | null {
  const url = URL.parse(parseWebUrl(cleanPastedText(text)) ?? '');
  const [path, query] = [url?.pathname, url?.search].map((part) =>
    decodePercentEscapes(part ?? ''),
  );
  const [tail = ''] = DOI_IN_PATH.exec(path ?? '') ?? DOI_IN_QUERY.exec(query ?? '') ?? [];
  return validateDoi(PAGE_SUFFIXES.reduce((doi, suffix) => doi.replace(suffix, ''), tail));
}

/** Like `parseExplicitDoi`, but also finds the DOI in a publisher's or a library proxy's URL. */
export function parseDoi(text: string): string | null {
  return parseExplicitDoi(text) ?? findDoiInUrl(text);
}

export function buildDoiUrl(doi: string): string {
  return `https://doi.org/${doi.split('/').map(encodeURIComponent).join('/')}`;
}

/** Returns `text` as an http(s) URL, or null. A missing scheme means https. */
export function parseWebUrl(text: string): string | null {
  const url = URL.parse(URL_SCHEME.test(text) ? text : `https://${text}`);
  const isWebUrl =
    url !== null &&
    ['http:', 'https:'].includes(url.protocol) &&
    url.hostname.includes('.') &&
    url.username === '' &&
    url.password === '';
  return isWebUrl ? url.href : null;
}
