import '@/locales/i18n';

import { validateEmail, validateText } from './validation';

test('validateText treats invisible characters alone as an empty field', () => {
  expect(validateText('\u200B'.repeat(60), { minLength: 1 })).toBe('Fill this in to continue');
});

test('validateText does not count invisible characters towards minLength', () => {
  expect(validateText(`a${'\u200B'.repeat(59)}`, { minLength: 50 })).toContain('50');
});

test.each([
  'ada@bücher.example',
  'sean.o’neil@example.org',
  '\u200Bada@example.org \u200B',
  '\u202A ada@example.org\u202C',
  'ａｄａ＠example.org',
])('validateEmail leaves the pasted address %j to the server', (email) => {
  expect(validateEmail(email)).toBeUndefined();
});
