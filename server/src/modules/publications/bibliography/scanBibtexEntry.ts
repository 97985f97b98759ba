const ENTRY_OPENING = /[^{(]*([{(])\s*/y;
/** Scopus and ORCID put spaces, commas and symbols in keys. An `@string` has no key. */
const KEY = /([^=\n%]*|[^,=]*),/y;
const PADDING = /(?:\s|%.*)*/y;
const COMMA = /,/y;
/** Web of Science and Scopus put spaces in names. */
const FIELD_NAME = /([^=,{}"\n]+)\s*=/y;
const BARE_VALUE = /[^\s,#{}()"]+/y;
const CONCATENATION = /#/y;
const FIELD_AFTER_END = /,?\s*[\w-]+\s*=\s*[{"]/y;

/** A value is one or more parts joined by "#". A bare part is a number or an `@string`'s name. */
export interface ValuePart {
  text: string;
  isBare: boolean;
}

export interface ScannedEntry {
  key: string;
  fields: { name: string; parts: ValuePart[] }[];
  /** The index after the entry's closing delimiter. */
  endIndex: number;
}

/** Finds an entry's fields by their delimiters alone, in one pass, without reading their LaTeX. */
class EntryScanner {
  private readonly text: string;
  private readonly skipsEscapes: boolean;
  private index = 0;

  constructor(text: string, { skipsEscapes }: { skipsEscapes: boolean }) {
    this.text = text;
    this.skipsEscapes = skipsEscapes;
  }

  scanEntry(): ScannedEntry | null {
    const closingDelimiter = this.consume(ENTRY_OPENING)?.[1] === '(' ? ')' : '}';
    const key = this.consume(KEY)?.[1] ?? '';
    const fields: ScannedEntry['fields'] = [];
    do {
      if (this.peekCharacter() === closingDelimiter) break;
      if (this.peekCharacter() === ',') continue;
      const name = this.consume(FIELD_NAME)?.[1];
      const parts = this.scanValue();
      if (name === undefined || parts === null) return null;
      fields.push({ name, parts });
    } while (this.consume(COMMA));

    if (this.peekCharacter() !== closingDelimiter) return null;
    const endIndex = ++this.index;
    // An extra brace ends an entry early, and its remaining fields would be lost.
    return this.consume(FIELD_AFTER_END) ? null : { key, fields, endIndex };
  }

  private scanValue(): ValuePart[] | null {
    const parts: ValuePart[] = [];
    do {
      const character = this.peekCharacter();
      const isBare = character !== '{' && character !== '"';
      const text = isBare ? this.consume(BARE_VALUE)?.[0] : this.scanDelimitedText();
      if (text === undefined) return null;
      parts.push({ text, isBare });
    } while (this.consume(CONCATENATION));
    return parts;
  }

  private scanDelimitedText(): string | undefined {
    const closingDelimiter = this.text[this.index] === '{' ? '}' : '"';
    const startIndex = this.index + 1;
    let depth = 0;
    for (let index = startIndex; index < this.text.length; index += 1) {
      const character = this.text[index];
      if (character === closingDelimiter && depth <= 0) {
        this.index = index + 1;
        return this.text.slice(startIndex, index);
      }
      if (character === '\\' && this.skipsEscapes) index += 1;
      else if (character === '{') depth += 1;
      else if (character === '}') depth -= 1;
    }
    return undefined;
  }

  /** Moves past whitespace and comments, and returns the character there. */
  private peekCharacter(): string | undefined {
    PADDING.lastIndex = this.index;
    this.index += PADDING.exec(this.text)?.[0].length ?? 0;
    return this.text[this.index];
  }

  /** Moves past the sticky `pattern` if it comes next. */
  private consume(pattern: RegExp): RegExpExecArray | null {
    this.peekCharacter();
    pattern.lastIndex = this.index;
    const match = pattern.exec(this.text);
    this.index += match?.[0].length ?? 0;
    return match;
  }
}

/**
 * Returns null after a syntax error. Exporters disagree on whether a backslash escapes a delimiter:
 * `"M\"uller"` needs it to, and `{C:\papers\}` needs it not to.
 */
export function scanBibtexEntry(text: string): ScannedEntry | null {
  return (
    new EntryScanner(text, { skipsEscapes: true }).scanEntry() ??
    new EntryScanner(text, { skipsEscapes: false }).scanEntry()
  );
}
