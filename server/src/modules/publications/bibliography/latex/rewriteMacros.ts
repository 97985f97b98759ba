import { formatFraction, parenthesizeTerms } from '../markup/formatScripts.ts';
import { convertUnits } from './units.ts';

/** Captures the content of a braced argument, with up to two levels of inner braces. */
const ARGUMENT = String.raw`\s*\{((?:[^{}]|\{(?:[^{}]|\{[^{}]*\})*\})*)\}`;
const OPTIONS = String.raw`(?:\[[^\]]*\])?`;

const MARKS_BY_ACCENT = {
  acute: '\u0301',
  bar: '\u0304',
  breve: '\u0306',
  check: '\u030C',
  ddot: '\u0308',
  dot: '\u0307',
  grave: '\u0300',
  hat: '\u0302',
  not: '\u0338',
  overline: '\u0304',
  tilde: '\u0303',
  vec: '\u20D7',
  widehat: '\u0302',
  widetilde: '\u0303',
};

interface Rule {
  pattern: RegExp;
  rewrite(...macroArguments: string[]): string;
}

function defineRule(names: string, argumentCount: number, rewrite: Rule['rewrite']): Rule {
  const source = String.raw`\\(?:${names})${OPTIONS}${ARGUMENT.repeat(argumentCount)}`;
  return { pattern: new RegExp(source, 'g'), rewrite };
}

/** Math mode drops ordinary spaces. */
function protectSpaces(text: string): string {
  return text.replace(/(?<!\\)\s+/g, '\\ ');
}

function formatQuantity(value: string, units: string): string {
  const symbols = convertUnits(units);
  return protectSpaces(symbols === '°' ? `${value}°` : `${value} ${symbols}`);
}

const UNBRACED_ACCENT_ARGUMENT = new RegExp(
  String.raw`(\\(?:${Object.keys(MARKS_BY_ACCENT).join('|')}))(?![a-zA-Z])\s*(\\[a-zA-Z]+|[\w=<>])`,
  'g',
);

const RULES: Rule[] = [
  defineRule('SIrange|qtyrange', 3, (from, to, units) => formatQuantity(`${from}–${to}`, units)),
  defineRule('SI|qty', 2, formatQuantity),
  defineRule('si|unit', 1, (units) => protectSpaces(convertUnits(units))),
  defineRule('LaTeX(?![a-zA-Z])', 0, () => 'LaTeX'),
  defineRule('ang', 1, (value) => `${value}°`),
  defineRule('textcolor|color|raisebox|label|phantom', 1, () => ''),
  defineRule('text|textrm|textit|textnormal|mbox|hbox', 1, protectSpaces),
  defineRule('[dt]?frac|nicefrac|sfrac', 2, formatFraction),
  defineRule('sqrt(?!\\[)', 1, (radicand) => `√${parenthesizeTerms(radicand)}`),
  ...Object.entries(MARKS_BY_ACCENT).map(([name, mark]) =>
    defineRule(name, 1, (base) => `{${base}}${mark}`),
  ),
];

/** Rewrites the macros that the LaTeX converter does not know, or whose meaning it changes. */
export function rewriteMacros(latex: string): string {
  return RULES.reduce(
    // The braces keep the result apart from a preceding macro's name, and whole as an argument.
    (text, { pattern, rewrite }) =>
      text.replace(pattern, (_source, ...groups: string[]) => `{${rewrite(...groups)}}`),
    latex.replace(UNBRACED_ACCENT_ARGUMENT, '$1{$2}'),
  );
}

const ENSURE_MATH = new RegExp(String.raw`\\ensuremath${ARGUMENT}`, 'g');

/** `latex` must be in text mode. */
export function expandEnsureMath(latex: string): string {
  return latex.replace(ENSURE_MATH, (_source, content: string) => `$${content}$`);
}
