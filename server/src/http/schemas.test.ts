import { expect, test } from 'vitest';
import { createTextSchema } from './schemas.ts';

test.each(['\u200B'.repeat(60), '\u3164 \u2800'.repeat(20), `a${'\u200B'.repeat(59)}`])(
  'createTextSchema does not count invisible characters towards minLength (%#)',
  (text) => {
    expect(createTextSchema(50, 100).safeParse(text).success).toBe(false);
  },
);

test('createTextSchema yields an empty string for optional text that is invisible', () => {
  expect(createTextSchema(0, 100).parse('\u200B \u202A')).toBe('');
});

test('createTextSchema keeps the joiners inside visible text', () => {
  const text = 'می\u200Cخواهم 👩\u200D🔬';

  expect(createTextSchema(1, 100).parse(text)).toBe(text);
});
