import { splitLinks } from './splitLinks';

test.each([
  ['See https://example.org/a?b=1.', ['https://example.org/a?b=1']],
  ['(www.example.org)', ['https://www.example.org']],
  ['Write to ada@example.org', ['mailto:ada@example.org']],
  [
    'doi:10.5555/abc, and (10.5555/x(1)y).',
    ['https://doi.org/10.5555/abc', 'https://doi.org/10.5555/x(1)y'],
  ],
  [
    '10.5555/(SICI)12<91::AB>3.0.CO;2-#',
    ['https://doi.org/10.5555/(SICI)12%3C91%3A%3AAB%3E3.0.CO%3B2-%23'],
  ],
  ['https://doi.org/10.5555/abc', ['https://doi.org/10.5555/abc']],
  ['Run fit.py,\nthen read notes.md', []],
  ['javascript:alert(1) etal://settings', []],
])('splitLinks finds the links of %j and keeps its text', (text, expectedUrls) => {
  const segments = splitLinks(text);

  expect(segments.flatMap(({ url }) => url ?? [])).toEqual(expectedUrls);
  expect(segments.map((segment) => segment.text).join('')).toBe(text);
});
