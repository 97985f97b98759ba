import { parse } from '@retorquere/bibtex-parser';
import { JOURNALS_BY_MACRO } from './journalMacros.ts';
import { expandEnsureMath, rewriteMacros } from './rewriteMacros.ts';
import { splitMath } from './splitMath.ts';

const LATEX_SYNTAX = /[\\{}$~`]|--|''/;
/** LaTeX spells í as an accent on a dotless i, which Unicode does not compose. */
const ACCENTED_DOTLESS_I = /ı(?=\p{M})/gu;
/** The converter gives 𝜇 for μ, which few fonts have and no search finds. */
const MATH_ALPHABET_LETTER = /[\u{1D400}-\u{1D7FF}]/gu;
const FORMATTING_MACRO =
  /^(math|bold|mk|bf$|sf$|bm$|cal$|protect$|xspace$|(no|allow|line)break$|newline$|[bB]igg?[lr]?$|small$|large$|Large$)|(shape|series|family|style|size|font)$/;
const OPERATOR_MACRO = /^(log|ln|exp|(arc)?(sin|cos|tan)h?|max|min|lim|det|dim|mod)$/;
/** \upbeta, \Updelta and \textbeta are upright forms of \beta and \Delta. */
const UPRIGHT_SYMBOL_MACRO = /^(up|Up|text)([a-zA-Z])([a-z]+)$/;
const SYMBOLS_BY_MACRO = new Map(
  Object.entries({ ' ': ' ', degree: '°', celsius: '°C', micro: 'µ', arcsec: '″', arcmin: '′' }),
);

/** `before` and `after` are the LaTeX on either side of the macro. */
function renderUnknownMacro(name: string, before: string, after: string): string {
  const symbol = JOURNALS_BY_MACRO.get(name) ?? SYMBOLS_BY_MACRO.get(name);
  if (symbol !== undefined) return symbol;
  if (OPERATOR_MACRO.test(name)) {
    return `${/[a-z\d]\s*$/i.test(before) ? ' ' : ''}${name}${/^\s*[a-z\d{\\]/i.test(after) ? ' ' : ''}`;
  }
  const hasArgument = /^\{(?!\})/.test(after);
  if (hasArgument || FORMATTING_MACRO.test(name)) return '';

  const [, prefix, initial = '', rest = ''] = UPRIGHT_SYMBOL_MACRO.exec(name) ?? [];
  if (prefix) {
    return convertLatex(`$\\${prefix === 'Up' ? initial.toUpperCase() : initial}${rest}$`) ?? name;
  }
  // Such a macro usually stands for its own name, as \Kepler does. LaTeX drops the space after it.
  return /^\s/.test(after) ? `${name} ` : name;
}

/** Exporters often leave these unescaped, and LaTeX would read % as a comment and < as ¡. */
function escapeLiteralCharacters(latex: string): string {
  return latex
    .replace(/(?<!\\)%/g, '\\%')
    .replace(/(?<!\S)~(?=\d)/g, '∼')
    .replaceAll('<', '{\\textless}')
    .replaceAll('>', '{\\textgreater}');
}

function delimitMath(latex: string): string {
  return splitMath(latex)
    .map(({ text, isMath }) =>
      // The empty group keeps adjacent formulas from forming "$$".
      isMath ? `$${text}\${}` : expandEnsureMath(text.replace(/(?<!\\)\$/g, '\\$')),
    )
    .join('');
}

/** Converts a field's LaTeX to Unicode with HTML formatting tags. Returns null if it is malformed. */
export function convertLatex(value: string): string | null {
  if (!LATEX_SYNTAX.test(value)) {
    return value;
  }
  const latex = escapeLiteralCharacters(rewriteMacros(delimitMath(value.replace(/\s+/g, ' '))));
  const [entry] = parse(`@misc{key, title = {${latex}}}`, {
    sentenceCase: false,
    unsupported: (node, source) =>
      node.type === 'macro' && node.position
        ? renderUnknownMacro(
            node.content,
            latex.slice(0, node.position.start.offset),
            latex.slice(node.position.end.offset),
          )
        : source,
  }).entries;
  if (!entry?.input) {
    return null;
  }
  return (entry.fields.title ?? '')
    .replace(ACCENTED_DOTLESS_I, 'i')
    .replace(MATH_ALPHABET_LETTER, (letter) => letter.normalize('NFKC'));
}

/** An escaped symbol, or a group such as {\"u}. */
const LATEX_FRAGMENT = /\\[&%$#_]|\{\\(?:[^{}]|\{[^{}]*\})*\}/g;

/** Converts the LaTeX that exporters leave in a format that is otherwise plain text. */
export function convertEmbeddedLatex(value: string): string {
  const convertFragment = (latex: string): string => convertLatex(latex) ?? latex;
  return splitMath(value)
    .map(({ text, isMath }) =>
      isMath ? convertFragment(`$${text}$`) : text.replace(LATEX_FRAGMENT, convertFragment),
    )
    .join('');
}

const LINK_CHARACTERS_BY_MACRO = new Map(
  Object.entries({
    backslash: '',
    textasciitilde: '~',
    textbackslash: '',
    textendash: '-',
    textgreater: '>',
    textless: '<',
    textunderscore: '_',
    sim: '~',
    url: '',
  }),
);
const LINK_MACRO = new RegExp(
  String.raw`\\(${[...LINK_CHARACTERS_BY_MACRO.keys()].join('|')}) ?`,
  'g',
);

/** Removes the escapes from a DOI or URL, in which "--" and "~" are not typography. */
export function unescapeLink(latex: string): string {
  return latex
    .replace(/\$([<>]|\\[a-z_]+)\$/g, '$1')
    .replace(LINK_MACRO, (_source, name: string) => LINK_CHARACTERS_BY_MACRO.get(name) ?? '')
    .replace(/[\\{}]/g, '');
}
