import { parse } from '@retorquere/bibtex-parser';
import { FieldMap, MAX_VALUE_LENGTH } from './FieldMap.ts';
import { findStrayEntries } from './findStrayEntries.ts';
import { convertLatex, unescapeLink } from './latex/convertLatex.ts';
import { scanBibtexEntry, type ValuePart } from './scanBibtexEntry.ts';
import type { Block, Entry } from './types.ts';

const IGNORED_DIRECTIVE = /^ *@ *(comment|preamble)\s*[{(]/i;
const STRING_DIRECTIVE = /^ *@ *string\s*[{(]/i;

// Field names are compared in lower case, without spaces or punctuation.
const VENUE_FIELDS = ['journal', 'journaltitle', 'booktitle', 'school', 'institution', 'publisher'];
const DATE_FIELDS = ['date', 'year', 'earlyaccessdate'];
const KEYWORD_FIELDS = ['authorkeywords', 'keywords', 'keyword', 'keywordsplus'];
/** Free text, in which only an explicit address is a link. */
const NOTE_FIELDS = ['howpublished', 'eprint', 'note'];
const LINK_IN_NOTE = /(?<=\\url\{)[^{}]+|https?:\/\/[^\s{}]*[^\s{}.,;]/;
const ARXIV_ID = /\barXiv: ?(\d{4}\.\d{4,5}(v\d+)?|[a-z.-]+\/\d{7})/i;

const SYNTAX_ERROR = 'It has a missing or extra brace, quote or comma.';
const LATEX_ERROR = 'Its title has LaTeX that could not be read.';

/** An entry whose values are still LaTeX. */
interface RawEntry {
  block: Block;
  key: string;
  fields: FieldMap;
}

/** The values of `@string` definitions, by lower-case name. */
type Strings = Map<string, string>;

function normalizeKey(key: string): string {
  return key.trim().toLowerCase();
}

/** BibTeX's styles predefine some names, such as `cacm`. Any other name stands for itself. */
function resolveString(name: string, strings: Strings): string {
  const key = normalizeKey(name);
  if (!strings.has(key) && /^[a-z]+$/.test(key)) {
    const [entry] = parse(`@misc{key, note = ${name}}`, { raw: true }).entries;
    strings.set(key, entry?.fields.note ?? name);
  }
  return strings.get(key) ?? name;
}

function joinParts(parts: ValuePart[], strings: Strings): string {
  return parts
    .map(({ text, isBare }) => (isBare ? resolveString(text, strings) : text))
    .reduce((value, text) => (value + text).slice(0, MAX_VALUE_LENGTH), '');
}

function findArxivLinks(fields: FieldMap): string[] {
  const eprint = `${fields.getFirst('archiveprefix', 'eprinttype')}:${fields.getFirst('eprint')}`;
  // Google Scholar gives "arXiv preprint arXiv:2001.01234" as the journal.
  return [eprint, fields.getFirst('journal')].flatMap((text) => {
    const id = ARXIV_ID.exec(unescapeLink(text))?.[1];
    return id ? [`https://arxiv.org/abs/${id}`] : [];
  });
}

function findLinks(fields: FieldMap): string[] {
  const noteLinks = fields.getAll(...NOTE_FIELDS).flatMap((note) => LINK_IN_NOTE.exec(note) ?? []);
  return [...fields.getAll('url', 'adsurl'), ...findArxivLinks(fields), ...noteLinks];
}

/** `parentFields` belong to the proceedings or book that the entry's `crossref` names. */
function convertEntry({ block, fields }: RawEntry, parentFields = new FieldMap()): Entry {
  const titleParts = [fields.getFirst('title'), fields.getFirst('subtitle')];
  const title = convertLatex(titleParts.filter((part) => part !== '').join(': '));
  if (title === null) {
    return { block, syntaxError: LATEX_ERROR };
  }
  const venue = fields.getFirst(...VENUE_FIELDS) || parentFields.getFirst('booktitle', 'title');
  return {
    block,
    fields: {
      title,
      venue: convertLatex(venue) ?? venue,
      dates: [...fields.getAll(...DATE_FIELDS), ...parentFields.getAll(...DATE_FIELDS)],
      dois: fields.getAll('doi').map(unescapeLink),
      links: findLinks(fields).map(unescapeLink),
      keywords: fields.getAll(...KEYWORD_FIELDS).flatMap((list) => convertLatex(list) ?? []),
    },
  };
}

/** Takes all of a file's blocks, since `@string` and `crossref` refer from one to another. */
export function readBibtex(blocks: Block[]): Entry[] {
  const strings: Strings = new Map();
  const rawEntries: RawEntry[] = [];
  const errors: Entry[][] = [];
  for (const block of blocks) {
    if (IGNORED_DIRECTIVE.test(block.text)) {
      errors.push(findStrayEntries(block, 0));
      continue;
    }
    const scanned = scanBibtexEntry(block.text);
    if (scanned === null) {
      errors.push([{ block, syntaxError: SYNTAX_ERROR }]);
      continue;
    }
    errors.push(findStrayEntries(block, scanned.endIndex));
    if (STRING_DIRECTIVE.test(block.text)) {
      for (const { name, parts } of scanned.fields) {
        strings.set(normalizeKey(name), joinParts(parts, strings));
      }
      continue;
    }
    const fields = new FieldMap();
    for (const { name, parts } of scanned.fields) {
      fields.add(name.toLowerCase().replace(/[\s_-]/g, ''), joinParts(parts, strings));
    }
    rawEntries.push({ block, key: normalizeKey(scanned.key), fields });
  }

  const fieldsByKey = new Map(rawEntries.map(({ key, fields }) => [key, fields]));
  const entries = rawEntries.map((entry) => {
    const parentKey = normalizeKey(entry.fields.getFirst('crossref'));
    return convertEntry(entry, parentKey === '' ? undefined : fieldsByKey.get(parentKey));
  });
  return [...entries, ...errors.flat()];
}
