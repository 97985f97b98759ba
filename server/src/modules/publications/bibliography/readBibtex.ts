import { parse } from '@retorquere/bibtex-parser';
import { convertLatex } from './convertLatex.ts';
import type { Block, Entry } from './types.ts';

const DIRECTIVE = /^@\s*(comment|preamble|string)\b/i;
const ENTRY_KEY = /^(@\s*\w+\s*[{(])([^,=\n]*),/;
/** Stands for "$" while fields are split: the parser drops an entry whose abstract has just one. */
const DOLLAR_PLACEHOLDER = '\uE000';

const VENUE_FIELDS = ['journal', 'journaltitle', 'booktitle', 'school', 'institution', 'publisher'];
const USED_FIELDS = new Set([
  ...VENUE_FIELDS,
  'title',
  'subtitle',
  'date',
  'year',
  'doi',
  'url',
  'adsurl',
  'crossref',
]);
/** A field at the start of a line whose value has at most one level of inner braces. */
const BRACED_FIELD = /^(\w[^\n={},]{0,40})= *\{[^{}]*(?:\{[^{}]*\}[^{}]*)*\} *,?/gm;

const SYNTAX_ERROR = 'It has a missing or extra brace, quote or comma.';
const LATEX_ERROR = 'Its title has LaTeX that could not be read.';

/** An entry whose values are still LaTeX. `values` is null after a syntax error. */
interface RawEntry {
  block: Block;
  key: string;
  values: Record<string, unknown> | null;
}

function normalizeKey(key: string): string {
  return key
    .trim()
    .toLowerCase()
    .replace(/[^\p{L}\d]/gu, '_');
}

/**
 * Removes unused fields, since abstracts and author lists take most of the parser's time, and
 * normalises the key, since the parser refuses the spaces and symbols that Scopus and ORCID export.
 */
function simplifyEntry(text: string): string {
  return text
    .replace(ENTRY_KEY, (_match, start: string, key: string) => `${start}${normalizeKey(key)},`)
    .replace(BRACED_FIELD, (field, name: string) =>
      USED_FIELDS.has(name.trim().toLowerCase()) ? field : '',
    )
    .replaceAll('$', DOLLAR_PLACEHOLDER);
}

function splitFields(blocks: Block[]): RawEntry[] {
  const strings: Record<string, string> = {};
  return blocks.flatMap((block): RawEntry[] => {
    const isDirective = DIRECTIVE.test(block.text);
    const library = parse(isDirective ? block.text : simplifyEntry(block.text), {
      raw: true,
      sentenceCase: false,
      applyCrossRef: false,
      verbatimFields: [/./],
      strings,
    });
    Object.assign(strings, library.strings);
    if (library.entries.length === 0 && !isDirective) {
      return [{ block, key: '', values: null }];
    }
    // The parser returns a partial entry, with an empty `input`, after a syntax error.
    return library.entries.map((entry) => ({
      block,
      key: normalizeKey(entry.key),
      values: entry.input ? entry.fields : null,
    }));
  });
}

/** Returns the first of the fields `names` that has a value. */
function getValue(entry: RawEntry | undefined, names: string[]): string {
  const value = names
    .map((name) => entry?.values?.[name])
    .find((value) => typeof value === 'string');
  return value?.replaceAll(DOLLAR_PLACEHOLDER, '$') ?? '';
}

function unescapeLink(latex: string): string {
  return latex
    .replace(/\\textless\b ?/g, '<')
    .replace(/\\textgreater\b ?/g, '>')
    .replace(/\\url\b|[\\{}]/g, '');
}

/** `parent` is the proceedings or book that the entry's `crossref` names. */
function convertEntry(entry: RawEntry, parent: RawEntry | undefined): Entry {
  const { block } = entry;
  if (entry.values === null) {
    return { block, syntaxError: SYNTAX_ERROR };
  }
  const titleParts = [getValue(entry, ['title']), getValue(entry, ['subtitle'])];
  const title = convertLatex(titleParts.filter((part) => part !== '').join(': '));
  if (title === null) {
    return { block, syntaxError: LATEX_ERROR };
  }
  const venue = getValue(entry, VENUE_FIELDS) || getValue(parent, ['booktitle', 'title']);
  return {
    block,
    fields: {
      title,
      venue: convertLatex(venue) ?? '',
      date: getValue(entry, ['date', 'year']) || getValue(parent, ['date', 'year']),
      doi: unescapeLink(getValue(entry, ['doi'])),
      url: unescapeLink(getValue(entry, ['url', 'adsurl'])),
    },
  };
}

/** Takes all of a file's blocks, since `@string` and `crossref` refer from one to another. */
export function readBibtex(blocks: Block[]): Entry[] {
  const entries = splitFields(blocks);
  const entriesByKey = new Map(entries.map((entry) => [entry.key, entry]));
  return entries.map((entry) => {
    const parentKey = normalizeKey(getValue(entry, ['crossref']));
    return convertEntry(entry, parentKey === '' ? undefined : entriesByKey.get(parentKey));
  });
}
