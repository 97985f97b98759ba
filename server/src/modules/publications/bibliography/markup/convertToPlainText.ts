import { decodeHTMLStrict } from 'entities';
import { convertMathml } from './convertMathml.ts';
import { formatSubscript, formatSuperscript } from './formatScripts.ts';

const MATHML = /<((?:mml:)?math)\b.*?<\/\1>/g;
/** Only the tags that publishers put in titles, so that "x<y and z>w" stays as it is. */
const TAG_NAMES =
  'a|b|i|u|em|strong|italic|bold|underline|sub|sup|inf|sc|scp|small|tt|code|span|font|p|br|div|h\\d|title|inline-formula|tex-math|named-content';
const TAG = new RegExp(
  String.raw`<(/?)(?:(?:jats|html|mml|ce):([\w-]+)|(${TAG_NAMES}))(?:\s+[\w:-]+=(?:"[^"<>]*"|'[^'<>]*'))*\s*/?>`,
  'gi',
);
const SEPARATING_TAG_NAME = /^(p|br|break|div|h\d|title)$/;
/** An element without another script inside. */
const SCRIPT = /(\s*)<(sub|sup)>((?:(?!<\/?su[bp]>).)*)<\/\2>/g;

/** Removes formatting tags, and reduces those of scripts to a plain `<sub>` or `<sup>`. */
function removeFormatting(markup: string): string {
  const lowerCaseMarkup = markup.toLowerCase();
  return markup.replace(TAG, (tag, slash: string, prefixedName?: string, plainName?: string) => {
    const name = (prefixedName ?? plainName ?? '').toLowerCase();
    // Without a closing tag, <B> and <p> are a physicist's averages.
    if (plainName && name !== 'br' && !lowerCaseMarkup.includes(`</${name}`)) return tag;
    if (name === 'sub' || name === 'inf') return `<${slash}sub>`;
    if (name === 'sup') return `<${slash}sup>`;
    return SEPARATING_TAG_NAME.test(name) ? ' ' : '';
  });
}

/** Crossref pads elements with spaces, but the space before an isotope's "¹³C" is real. */
function belongsToPrecedingText(superscript: string, before: string, after: string): boolean {
  return !/^\p{L}/u.test(after) && (/\d$/.test(before) || /[-+−–]/.test(superscript));
}

function convertScripts(markup: string): string {
  const converted = markup.replace(
    SCRIPT,
    (element, space: string, name: string, content: string, index: number) => {
      const text = content.trim();
      const trailingSpace = content.endsWith(' ') ? ' ' : '';
      if (text === '') return space + trailingSpace;
      if (name === 'sub') return formatSubscript(text) + trailingSpace;
      const [before, after] = [markup.slice(0, index), markup.slice(index + element.length)];
      const leadingSpace = belongsToPrecedingText(text, before, after) ? '' : space;
      return leadingSpace + formatSuperscript(text) + trailingSpace;
    },
  );
  return converted === markup ? markup : convertScripts(converted);
}

function collapseWhitespace(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

/** Converts HTML, JATS and MathML to one line of text, in which scripts keep their meaning. */
export function convertToPlainText(markup: string): string {
  const decoded = collapseWhitespace(decodeHTMLStrict(markup)).replace(MATHML, convertMathml);
  return collapseWhitespace(convertScripts(removeFormatting(decoded)))
    .toWellFormed()
    .normalize('NFC');
}
