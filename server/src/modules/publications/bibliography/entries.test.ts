import { expect, test } from 'vitest';
import { buildRis, getTitles, parseContent } from '../../../../test/bibliography.ts';

const ONE = '@article{a,title={One},year=2020}';
const TWO = '@article{b,title={Two},year=2020}';
const RIS_ONE = buildRis('TI  - One', 'PY  - 2020');
const RIS_TWO = buildRis('TI  - Two', 'PY  - 2020');

test.each([
  ['a type with a space', `${ONE}\n@Journal Article{b,title={Two},year=2020}`],
  ['a first type with a hyphen', `@journal-article{a,title={One},year=2020}\n${TWO}`],
  ['entries on one line', `${ONE}, ${TWO}`],
  ['numbered entries', `1. ${ONE}\n2. ${TWO}`],
  ['a brace on the next line', `${ONE}\n@article\n{b,\ntitle={Two},year=2020}`],
  ['parentheses', `${ONE}\n@article(b, title = "Two", year = 2020)`],
  ['no key', `${ONE}\n@article{title={Two},year=2020}`],
  ['a key with a comma', `${ONE}\n@article{Roe, Jr.2020,\ntitle={Two},year=2020}`],
  ['a comment between fields', `${ONE}\n@article{b,\n% note = {x\ntitle={Two},year=2020,}`],
  ['a commented-out entry', `${ONE}\n% @article{c,title={Old},year=2020}\n${TWO}`],
  [
    'a path that ends in a backslash',
    `${ONE}\n@article{b,file={C:\\papers\\},title={Two},year=2020}`,
  ],
  ['an escaped quote', `${ONE}\n@article{b,author="M\\"uller",title="Two",year=2020}`],
  [
    'a field inside an abstract',
    `${ONE}\n@article{b,abstract={A\ntitle = {No},\n},title={Two},year=2020}`,
  ],
  [
    'an @ inside an abstract',
    `${ONE}\n@article{b,abstract={Au@Pd{X},\n@home (y)},title={Two},year=2020}`,
  ],
  [
    'a concatenated unused field',
    `@string{roe="Rick Roe"}\n${ONE}\n@article{b,\nauthor = {Jane Doe and } # roe,\ntitle={Two},year=2020}`,
  ],
  ['a concatenated title', `@string{w_1="w"} ${ONE}\n@article{b,title="T" # W_1 # {o},year=2020}`],
  ['no line end after ER', `${RIS_ONE.trimEnd()}${RIS_TWO}`],
  ['a byte order mark between files', `${RIS_ONE}\uFEFF${RIS_TWO}`],
  ['RIS before BibTeX', `${RIS_ONE}${TWO}`],
])('parseBibliography imports every entry of a file with %s', (_name, text) => {
  const result = parseContent(text);

  expect([getTitles(result), result.skipped]).toEqual([['One', 'Two'], []]);
});

test.each([
  ['no @', `${ONE}\narticle{b,title={Two},year=2020}`, 2],
  ['no opening brace', `@article b,\ntitle={Two},year=2020}\n${ONE}`, 2],
  ['an extra closing brace', `${ONE}\n@article{b,title={Two},year={2020}},doi={10.5555/x}}`, 2],
  ['no comma', `${ONE}\n\n@article{b,title={Two} year=2020}`, 3],
  ['a broken entry on the same line', `@article{b,title={Two,year=2020} ${ONE}`, 1],
  ['no TY line, first in the file', `AU  - Roe\nTI  - Two\nER  - \n${RIS_ONE}`, 2],
  ['no ER line', `TY  - JOUR\nTI  - Two\n${RIS_ONE}`, 1],
  ['no PMID line', 'PMID- 1\nDP  - 2020\nTI  - One\n\nTI  - Two\nDP  - 2020', 5],
])('parseBibliography lists an entry with %s', (_name, text, line) => {
  const result = parseContent(text);

  expect([getTitles(result), result.skipped]).toMatchObject([['One'], [{ line }]]);
});

test('parseBibliography accounts for every entry when one character is deleted', () => {
  const text = `${ONE}\n${TWO}\n@book{c,\n  title = "Three",\n  year = {2021}\n}\n${buildRis('TI  - Four', 'PY  - 2020')}`;

  const indexesThatLoseAnEntry = [...text]
    .map((_character, index) => index)
    .filter((index) => {
      const { items, skipped } = parseContent(text.slice(0, index) + text.slice(index + 1));
      return items.length + skipped.length < 4;
    });

  expect(indexesThatLoseAnEntry).toEqual([]);
});

test('parseBibliography lists a title that @string definitions expand exponentially', () => {
  const definitions = Array.from({ length: 60 }, () => '@string{s = s # s}\n').join('');

  const { skipped } = parseContent(`@string{s="x"}\n${definitions}@misc{a,title=s,year=2020}`);

  expect(skipped).toMatchObject([{ reason: expect.stringContaining('over 1,000') }]);
});

test('parseBibliography resolves a journal name that BibTeX predefines', () => {
  const { items } = parseContent('@article{a,title={T},year=2020,journal=cacm}');

  expect(items[0].venue).toBe('Communications of the ACM');
});
