import { describe, expect, test } from 'vitest';
import { buildRis, getTitles, parseContent } from '../../../../test/bibliography.ts';

const SCOPUS_BIBTEX = `Scopus
EXPORT DATE: 4 March 2026

@ARTICLE{Van der Müller2021114,
\tauthor = {Van der Müller, K. and Osei, T.},
\ttitle = {Peat loss of 12% and CO<inf>2</inf> flux at p < 0.05},
\tyear = {2021},
\tjournal = {Wetland Letters},
\tdoi = {10.5555/wl.2021.114},
\turl = {https://www.example.org/inward/record.uri?eid=2-s2.0-1&doi=10.5555%2fwl.2021.114},
\tabstract = {Rewetting costs US$ 40 per hectare.},
\tfunding_text\u00a01 = {A grant},
\tnote = {Cited by: 3; All Open Access}
}
`;

const WEB_OF_SCIENCE_BIBTEX = `
@article{ WOS:000700000100004,
Author = {Osei, Tema and Lind, Karl},
Title = {{Salt marsh accretion under
   rising seas}},
Journal = {{COASTAL NOTES \\& REVIEWS}},
Year = {{2019}},
Month = {{MAR 15}},
DOI = {{10.5555/cn\\_2019.7}},
Number-of-Cited-References = {{41}},
Unique-ID = {{WOS:000700000100004}},
}
`;

const WEB_OF_SCIENCE_RIS = `Provider: An index
Content: text/plain; charset="utf-8"

${buildRis('AU  - Osei, T', 'TI  - Salt marsh accretion', 'under rising seas', 'T2  - COASTAL NOTES', 'DA  - MAR 15', 'PY  - 2019', 'DO  - 10.5555/cn.7', 'AN  - WOS:000700000100004')}`;

const SCOPUS_RIS = buildRis(
  'TI  - CO<inf>2</inf> flux in <i>Sphagnum</i> &amp; sedge',
  'PY  - 2021',
  'T2  - Wetland Letters',
  'J2  - Wetl. Lett.',
  'UR  - https://example.org/first',
  'UR  - https://example.org/second',
  'DB  - Scopus',
);

describe('parseBibliography with BibTeX', () => {
  test.each([
    [String.raw`{\"U}ber Stra{\ss}en in {C}\'ordoba`, 'Über Straßen in Córdoba'],
    [String.raw`R\'{\i}o de la {P}lata`, 'Río de la Plata'],
    [String.raw`\emph{In Vivo} CO$_2$ and $\alpha$-Fe`, 'In Vivo CO₂ and α-Fe'],
    ['{<i>E. coli</i> at p<0.05 and n>3}', 'E. coli at p<0.05 and n>3'],
    ['{A 50% cut saves $5 at ~3 K}', 'A 50% cut saves $5 at ∼3 K'],
    ['{深層}学習 и язык', '深層学習 и язык'],
  ])('converts the title %s to plain text', (latex, expectedTitle) => {
    expect(getTitles(parseContent(`@article{a,title={${latex}},year=2020}`))).toEqual([
      expectedTitle,
    ]);
  });

  test('reads the date and journaltitle of biblatex', () => {
    const { items } = parseContent(
      '@article{a,title={Tides},date={2021-03},journaltitle={Ocean Notes}}',
    );

    expect(items).toMatchObject([{ year: 2021, venue: 'Ocean Notes' }]);
  });

  test('reads a Scopus export', () => {
    expect(parseContent(SCOPUS_BIBTEX).items).toMatchObject([
      {
        title: 'Peat loss of 12% and CO₂ flux at p < 0.05',
        venue: 'Wetland Letters',
        year: 2021,
        doi: '10.5555/wl.2021.114',
        url: 'https://www.example.org/inward/record.uri?eid=2-s2.0-1&doi=10.5555%2fwl.2021.114',
      },
    ]);
  });

  test('reads a Web of Science export', () => {
    expect(parseContent(WEB_OF_SCIENCE_BIBTEX).items).toMatchObject([
      {
        title: 'Salt marsh accretion under rising seas',
        venue: 'COASTAL NOTES & REVIEWS',
        year: 2019,
        doi: '10.5555/cn_2019.7',
      },
    ]);
  });

  test('expands the journal macro of an ADS export', () => {
    const { items } = parseContent(
      String.raw`@ARTICLE{2020A&A...1..2X, title = "{Dust}", journal = {\mnras}, year = 2020}`,
    );

    expect(items[0].venue).toBe('Monthly Notices of the Royal Astronomical Society');
  });

  test('resolves @string and ignores @comment', () => {
    const result = parseContent(
      '@string{on = "Ocean Notes"}\n@Comment{x}\n@article{a,title={T},journal=on,year=2020}',
    );

    expect(result).toMatchObject({ items: [{ venue: 'Ocean Notes' }], skipped: [] });
  });

  test('takes the venue and year from a crossref', () => {
    const { items } = parseContent(
      '@inproceedings{a,title={Talk},crossref={Conf}}\n@proceedings{conf,title={Meeting},year=2018}',
    );

    expect(items[0]).toMatchObject({ title: 'Talk', venue: 'Meeting', year: 2018 });
  });

  test('skips a broken entry with its line and keeps the others', () => {
    const result = parseContent(
      '@article{a,title={One},year=2020}\n@article{b,year=2020,title={Two,\n@article{c,title={Three},year=2020}',
    );

    expect(getTitles(result)).toEqual(['One', 'Three']);
    expect(result.skipped).toMatchObject([{ line: 2, reason: expect.stringContaining('brace') }]);
  });

  test.each([
    ['@article{a,year=2020}', 'It has no title.'],
    ['@article{a,title={T},year={in press}}', 'It has no year of publication.'],
    [`@article{a,title={${'x'.repeat(1001)}},year=2020}`, 'Its title is over 1,000 characters.'],
  ])('skips an incomplete entry with its reason (%#)', (text, expectedReason) => {
    expect(parseContent(text)).toMatchObject({ items: [], skipped: [{ reason: expectedReason }] });
  });

  test('discards a URL that is not http(s)', () => {
    expect(
      parseContent('@misc{a,title={T},year=2020,url={javascript:alert(1)}}').items[0].url,
    ).toBeNull();
  });
});

describe('parseBibliography with RIS', () => {
  test('reads a file with a byte order mark and CRLF', () => {
    const result = parseContent('\uFEFFTY  - JOUR\r\nTI  - One\r\nPY  - 2020\r\nER  - \r\n');

    expect(result.items).toEqual([
      {
        title: 'One',
        venue: '',
        year: 2020,
        doi: null,
        url: null,
        keywords: [],
        duplicateIn: null,
        addsDetails: false,
      },
    ]);
  });

  test('reads a Scopus export', () => {
    expect(parseContent(SCOPUS_RIS).items).toMatchObject([
      {
        title: 'CO₂ flux in Sphagnum & sedge',
        venue: 'Wetland Letters',
        url: 'https://example.org/first',
      },
    ]);
  });

  test('reads a Web of Science export', () => {
    expect(parseContent(WEB_OF_SCIENCE_RIS).items).toMatchObject([
      { title: 'Salt marsh accretion under rising seas', venue: 'COASTAL NOTES', year: 2019 },
    ]);
  });

  test('reads the older tags T1, JO and Y1', () => {
    const { items } = parseContent(
      buildRis('T1  - Tides', 'JO  - Ocean Notes', 'T2  - ', 'Y1  - 2001/05//'),
    );

    expect(items).toMatchObject([{ title: 'Tides', venue: 'Ocean Notes', year: 2001 }]);
  });

  test('keeps a title that contains two spaces and a hyphen', () => {
    expect(getTitles(parseContent(buildRis('TI  - Tides  - a review', 'PY  - 2020')))).toEqual([
      'Tides - a review',
    ]);
  });

  test('reads tags that a word processor gave a dash or a no-break space', () => {
    expect(getTitles(parseContent(buildRis('TI  – Tides', 'PY\u00a0 - 2020')))).toEqual(['Tides']);
  });

  test('takes the DOI from a doi.org URL', () => {
    const { items } = parseContent(
      buildRis('TI  - T', 'PY  - 2020', 'UR  - http://dx.doi.org/10.5555%2FX'),
    );

    expect(items[0].doi).toBe('10.5555/X');
  });

  test.each([
    ['TY', 'TI  - Two\nPY  - 2020\nER  - \n'],
    ['ER', 'TY  - JOUR\nPY  - 2020\nTI  - Tw'],
  ])('skips a record without its %s line', (tag, record) => {
    const result = parseContent(buildRis('TI  - One', 'PY  - 2020') + record);

    expect(getTitles(result)).toEqual(['One']);
    expect(result.skipped).toMatchObject([{ line: 5, reason: expect.stringContaining(tag) }]);
  });
});

describe('parseBibliography', () => {
  test.each(['\r\n', '\r', '\n\n', '\r\r\n'])(
    'gives the same items with the line end %j',
    (lineEnd) => {
      const text = SCOPUS_BIBTEX + WEB_OF_SCIENCE_BIBTEX + SCOPUS_RIS;

      expect(parseContent(text.replaceAll('\n', lineEnd)).items).toEqual(parseContent(text).items);
    },
  );

  test.each(['latin1', 'utf16le'] as const)('refuses a file encoded as %s', (encoding) => {
    const result = parseContent(Buffer.from('@article{a,title={Über},year=2020}', encoding));

    expect(result.refusal).toContain('not UTF-8');
  });

  test.each(['title,year\nTides,2020\n', '[{"title":"Tides"}]'])(
    'refuses the other format %j',
    (text) => {
      expect(parseContent(text).refusal).toContain('not BibTeX, RIS or PubMed');
    },
  );

  test.each(['', ' \r\n', '\uFEFF'])('says that the file %j is empty', (text) => {
    expect(parseContent(text).refusal).toContain('empty');
  });

  test.each([
    ['little', (bytes) => bytes],
    ['big', (bytes) => bytes.swap16()],
  ])('reads %s-endian UTF-16 with a byte order mark', (_order, orderBytes) => {
    const bytes = orderBytes(Buffer.from('\uFEFF@article{a,title={Über 海},year=2020}', 'utf16le'));

    expect(getTitles(parseContent(bytes))).toEqual(['Über 海']);
  });

  test('reads UTF-8 whose abstract has a replacement character', () => {
    expect(getTitles(parseContent('@misc{a,title={T},year=2020,abstract={\uFFFD}}'))).toEqual([
      'T',
    ]);
  });

  test('refuses more than 5,000 entries', () => {
    expect(parseContent(buildRis('TI  - T').repeat(5001)).refusal).toContain('5,000');
  });
});
