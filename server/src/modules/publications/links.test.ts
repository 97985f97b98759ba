import { expect, test } from 'vitest';
import { parseDoi } from './links.ts';

test.each([
  'https://doi.org/10.5555/abc?utm_source=x#sec1',
  'https://doi.org/10.5555/abc/',
  'https://doi.org/https://doi.org/10.5555/abc',
  'DOI: 10.5555/abc.',
  '\u202A10.5555/\u200Babc',
  '(doi:10.5555/abc).',
  '<https://doi.org/10.5555/abc>',
  'https://doi.org/10.5555/abc)',
  '“10.5555/abc”',
  'https://example.org/10.5555/abc.full.pdf',
  '10.5555%2Fabc',
  'https://dl.example.org/doi/10.5555/abc',
  'journals.example.org/doi/full/10.5555/abc?af=R',
  'https://example.org/articles/10.5555/abc/full#B1',
  'https://example.org/content/pdf/10.5555%2Fabc.pdf',
  'https://example.org/article?id=10.5555/abc',
  'https://doi-org.proxy.example.edu/10.5555/abc',
  'https://proxy.example.edu/login?url=https://doi.org/10.5555/abc',
  'https://proxy.example.edu/login?qurl=https%3A%2F%2Fexample.org%2Fdoi%2F10.5555%2Fabc',
])('parseDoi finds 10.5555/abc in %j', (text) => {
  expect(parseDoi(text)).toBe('10.5555/abc');
});

test.each([
  ['10.5555/abc(20)', '10.5555/abc(20)'],
  ['(10.5555/abc(20))', '10.5555/abc(20)'],
  ['https://example.org/content/10.1101/2020.01.02.123456v2.full', '10.1101/2020.01.02.123456'],
  ['https://example.org/article/doi/10.1093/nar/gkx100/4567', '10.1093/nar/gkx100'],
  ['https://example.org/article/10.5555/1234-5678/9/10/meta', '10.5555/1234-5678/9/10'],
  ['https://doi.org/10.5555/(SICI)1<2::AID>3.0.CO;2-#', '10.5555/(SICI)1<2::AID>3.0.CO;2-#'],
])('parseDoi reads %s as %s', (text, expectedDoi) => {
  expect(parseDoi(text)).toBe(expectedDoi);
});

test.each(['https://example.org/article/123', '10.5555/', `10.5555/${'x'.repeat(300)}`])(
  'parseDoi returns null for %s',
  (text) => {
    expect(parseDoi(text)).toBeNull();
  },
);
