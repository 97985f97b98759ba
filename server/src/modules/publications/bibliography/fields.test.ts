import { expect, test } from 'vitest';
import { buildRis, parseContent } from '../../../../test/bibliography.ts';

const buildDatedBibtex = (fields) => `@article{a,title={T},year=2020,${fields}}`;
const buildDatedRis = (...lines) => buildRis('TI  - T', 'PY  - 2020', ...lines);
const parseItem = (text) => parseContent(text).items[0];

test.each([
  '@article{a,title={T},\nEarly Access Date = {{NOV 2021}},\n}',
  '@article{a,title={T},EarlyAccessDate={NOV 2021}}',
  '@article{a,title={T},EarlyAccessDate={NOV 2020},year={2021}}',
  '@article{a,title={T},date={March 3},year={2021}}',
  buildRis('TI  - T', 'PY  - in press', 'DA  - 2021/01/01'),
  buildRis('TI  - T', 'PY  - 0000', 'Y1  - 2021///'),
])('parseBibliography finds the year 2021 in %j', (text) => {
  expect(parseItem(text).year).toBe(2021);
});

test.each([
  [buildDatedRis('L3  - 10.5555/abc'), '10.5555/abc'],
  [buildDatedRis('M3  - Article', 'M3  - doi:10.5555/abc'), '10.5555/abc'],
  [
    buildDatedRis('UR  - https://example.org/a', 'UR  - https://doi.org/10.5555/abc'),
    '10.5555/abc',
  ],
  [buildDatedRis('UR  - https://example.org/a', 'https://doi.org/10.5555/abc'), '10.5555/abc'],
  [buildDatedRis('DO  - 10.5555/a&lt;1&gt;b'), '10.5555/a<1>b'],
  [buildDatedBibtex('doi={https://dl.example.org/doi/10.5555/abc}'), '10.5555/abc'],
  [buildDatedBibtex(String.raw`doi={10.5555/978-3{\textunderscore}15}`), '10.5555/978-3_15'],
  [buildDatedBibtex(String.raw`doi={10.5555/978-3$\backslash$_15}`), '10.5555/978-3_15'],
  [buildDatedBibtex('doi={10.5555/abc.}'), '10.5555/abc'],
  [buildDatedBibtex(String.raw`doi={10.5555/a$<$1\&gt;b}`), '10.5555/a<1>b'],
  [buildDatedBibtex(String.raw`note={\url{https://doi.org/10.5555/abc}}`), '10.5555/abc'],
  [buildDatedBibtex('url={https://example.org/doi/10.5555/abc/figures}'), null],
])('parseBibliography reads the DOI of %j as %s', (text, expectedDoi) => {
  expect(parseItem(text).doi).toBe(expectedDoi);
});

test.each([
  ['eprint={2001.01234},archivePrefix={arXiv}', 'https://arxiv.org/abs/2001.01234'],
  ['eprint={hep-th/9901001},eprinttype={arxiv}', 'https://arxiv.org/abs/hep-th/9901001'],
  ['journal={arXiv preprint arXiv:2001.01234}', 'https://arxiv.org/abs/2001.01234'],
  [String.raw`howpublished={\url{https://example.org/a}}`, 'https://example.org/a'],
  ['howpublished={Online at https://example.org/a.}', 'https://example.org/a'],
  [String.raw`url={https://example.org/{\textasciitilde}ada/a\_b}`, 'https://example.org/~ada/a_b'],
  ['howpublished={Tech.Rep.}', null],
  ['eprint={2001.01234},eprinttype={other}', null],
])('parseBibliography reads the link of %s as %s', (fields, expectedUrl) => {
  expect(parseItem(buildDatedBibtex(fields)).url).toBe(expectedUrl);
});

test.each([
  [buildDatedBibtex('keywords={peat, CO$_2$ flux, peat}'), ['peat', 'CO₂ flux']],
  [
    buildDatedBibtex('author_keywords={Peat; Soils, organic},keywords={Bog}'),
    ['Peat', 'Soils, organic', 'Bog'],
  ],
  [buildDatedRis('KW  - Peat', 'KW  - Soils, organic'), ['Peat', 'Soils, organic']],
  [buildDatedRis('KW  - Peat', 'Raman spectroscopy'), ['Peat', 'Raman spectroscopy']],
])('parseBibliography reads the keywords of %j', (text, expectedKeywords) => {
  expect(parseItem(text).keywords).toEqual(expectedKeywords);
});

const PUBMED_RECORDS = `PMID- 1
OWN - NLM
DP  - 2020 Mar
TI  - One study of
      HIV - a review
LID - S0000(20)1 [pii]
AB  - An abstract.
TA  - Ocean Not
JT  - Ocean Notes
MH  - *Seawater/chemistry
OT  - tides
AID - S0000(20)1 [pii]
AID - 10.5555/abc [doi]

PMID- 2
DP  - 2019
PB  - Harbour Press
BTI - A book
`;

test.each(['\n', '\r\n'])(
  'parseBibliography reads a PubMed export with the line end %j',
  (lineEnd) => {
    expect(parseContent(PUBMED_RECORDS.replaceAll('\n', lineEnd))).toMatchObject({
      items: [
        {
          title: 'One study of HIV - a review',
          venue: 'Ocean Notes',
          year: 2020,
          doi: '10.5555/abc',
          url: 'https://pubmed.ncbi.nlm.nih.gov/1/',
          keywords: ['tides', 'Seawater'],
        },
        { title: 'A book', venue: 'Harbour Press', year: 2019, doi: null },
      ],
      skipped: [],
    });
  },
);
