import { parse } from '@retorquere/bibtex-parser';
import { JOURNALS_BY_MACRO } from './journalMacros.ts';

const LATEX_SYNTAX = /[\\{}$~`]|--|''/;
const UNESCAPED_DOLLAR = /(?<!\\)\$/g;
/** LaTeX spells í as an accent on a dotless i, which Unicode does not compose. */
const ACCENTED_DOTLESS_I = /ı(?=\p{M})/gu;
const FORMATTING_MACRO = /^(text|math|bold|bf|it|sf|sc|mk|bm$|protect|operatorname|raisebox)/;

/** An unknown macro that is not formatting usually stands for a name, so its own name is kept. */
function renderUnknownMacro(source: string): string {
  const name = source.replace(/^\\/, '');
  return JOURNALS_BY_MACRO.get(name) ?? (FORMATTING_MACRO.test(name) ? '' : name);
}

/** Exporters often leave these unescaped, and LaTeX would read % as a comment and < as ¡. */
function escapeLiteralCharacters(latex: string): string {
  const dollarCount = latex.match(UNESCAPED_DOLLAR)?.length ?? 0;
  const escapedLatex = latex
    .replace(/(?<!\\)%/g, '\\%')
    .replace(/(?<!\S)~(?=\d)/g, '∼')
    .replaceAll('<', '{\\textless}')
    .replaceAll('>', '{\\textgreater}');
  return dollarCount % 2 === 0 ? escapedLatex : escapedLatex.replace(UNESCAPED_DOLLAR, '\\$');
}

/** Converts a field's LaTeX to Unicode with HTML formatting tags. Returns null if it is malformed. */
export function convertLatex(latex: string): string | null {
  if (!LATEX_SYNTAX.test(latex)) {
    return latex;
  }
  const { entries } = parse(`@misc{key, title = {${escapeLiteralCharacters(latex)}}}`, {
    sentenceCase: false,
    unsupported: (_node, source) => renderUnknownMacro(source),
  });
  const [entry] = entries;
  return entry?.input ? (entry.fields.title ?? '').replace(ACCENTED_DOTLESS_I, 'i') : null;
}
