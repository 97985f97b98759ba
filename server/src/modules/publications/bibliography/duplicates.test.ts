import { expect, test } from 'vitest';
import { buildRis, parseContent } from '../../../../test/bibliography.ts';

const LONG_TITLE = 'Vertical mixing by internal tides over a mid-ocean ridge';

function buildFile(...works) {
  return works
    .map(({ title = 'Tides', year = 2020, venue = '', doi = '' }) =>
      buildRis(`TI  - ${title}`, `PY  - ${year}`, `T2  - ${venue}`, `DO  - ${doi}`),
    )
    .join('');
}

const getDuplicateMarks = (result) => result.items.map((item) => item.duplicateIn);

test.each([
  ['a title in another case', {}, { title: 'TIDES.' }],
  ['one DOI in another case', { doi: '10.5555/ABC' }, { doi: '10.5555/abc' }],
  ['one DOI and a subtitle', { doi: '10.5555/a' }, { title: 'Tides: a review', doi: '10.5555/a' }],
  [
    'one DOI in two years',
    { doi: '10.5555/a' },
    { title: 'Renamed', year: 2021, doi: '10.5555/a' },
  ],
  ['an abbreviated venue', { venue: 'Journal of Wetlands' }, { venue: 'J. Wetl.' }],
  [
    'a long title in two venues',
    { title: LONG_TITLE, venue: 'arXiv' },
    { title: LONG_TITLE, venue: 'Nature' },
  ],
])('parseBibliography finds one work in entries with %s', (_name, first, second) => {
  expect(getDuplicateMarks(parseContent(buildFile(first, second)))).toEqual([null, 'file']);
});

test.each([
  [
    'a short title in two journals',
    { title: 'Editorial', venue: 'Geology' },
    { title: 'Editorial', venue: 'Geophysics' },
  ],
  ['a journal and its sibling', { venue: 'Nature' }, { venue: 'Nature Physics' }],
  [
    'two chapters and their book’s DOI',
    { doi: '10.5555/book' },
    { title: 'Waves', doi: '10.5555/book' },
  ],
  [
    'two subtitles and one DOI',
    { title: 'Tides: I', doi: '10.5555/b' },
    { title: 'Tides: II', doi: '10.5555/b' },
  ],
  ['two DOIs', { doi: '10.5555/preprint' }, { doi: '10.5555/article' }],
  ['two years', {}, { year: 2021 }],
])('parseBibliography finds two works in entries with %s', (_name, first, second) => {
  expect(getDuplicateMarks(parseContent(buildFile(first, second)))).toEqual([null, null]);
});

test('parseBibliography finds the copy of each of 50 chapters with their book’s DOI', () => {
  const chapters = Array.from({ length: 50 }, (_, index) => ({
    title: `Part ${index}`,
    doi: '10.5555/book',
  }));

  const marks = getDuplicateMarks(parseContent(buildFile(...chapters, ...chapters)));

  expect(marks).toEqual([...Array(50).fill(null), ...Array(50).fill('file')]);
});

test('parseBibliography fills in an entry’s missing fields from its duplicate', () => {
  const { items } = parseContent(buildFile({}, { venue: 'Ocean Notes', doi: '10.5555/a' }));

  expect(items[0]).toMatchObject({ venue: 'Ocean Notes', doi: '10.5555/a', duplicateIn: null });
});

test('parseBibliography compares later entries with a filled-in DOI', () => {
  const result = parseContent(
    buildFile({}, { doi: '10.5555/preprint' }, { doi: '10.5555/article' }),
  );

  expect(getDuplicateMarks(result)).toEqual([null, 'file', null]);
});

test('parseBibliography marks the duplicate that adds details to a stored work', () => {
  const { items } = parseContent(buildFile({}, { doi: '10.5555/a' }), [
    { title: 'Tides', year: 2020 },
  ]);

  expect(items).toMatchObject([
    { duplicateIn: 'profile', addsDetails: false },
    { duplicateIn: 'profile', addsDetails: true },
  ]);
});
