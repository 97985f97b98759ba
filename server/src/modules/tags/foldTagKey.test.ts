import { describe, expect, it } from 'vitest';
import { foldTagKey } from './foldTagKey.ts';

describe('foldTagKey', () => {
  it.each([
    ['case', 'X-Ray Diffraction', 'xraydiffraction'],
    ['spacing', '  x ray\tdiffraction ', 'xraydiffraction'],
    ['punctuation', 'X–ray (diffraction).', 'xraydiffraction'],
    ['an ampersand', 'Science & society', 'scienceandsociety'],
    ['a precomposed accent', 'M\u00f6ssbauer', 'mossbauer'],
    ['a combining accent', 'Mo\u0308ssbauer', 'mossbauer'],
    ['a letter with a stroke', 'Møller–Plesset', 'mollerplesset'],
    ['a ligature', 'Palæography', 'palaeography'],
    ['a sharp s', 'Gauß', 'gauss'],
    ['a Turkish capital I', 'İSTATİSTİK', 'istatistik'],
    ['a Greek accent and final sigma', 'Λόγος', 'λογοσ'],
    ['full-width letters', 'ＸＲＤ', 'xrd'],
    ['half-width kana', 'ｶﾞﾗｽ', 'ガラス'],
    ['a subscript digit', 'CO₂ capture', 'co2capture'],
    ['an emoji', 'Ecology ☀️', 'ecology'],
    ['a leading hash', '#rstats', 'rstats'],
    ['a musical sharp sign', 'C♯', 'c#'],
  ])('folds %s: %j becomes %j', (_description, value, expectedKey) => {
    expect(foldTagKey(value)).toBe(expectedKey);
  });

  it.each([
    ['plus signs', 'C', 'C++'],
    ['a hash', 'C', 'C#'],
    ['the kind of sign', 'C++', 'C#'],
    ['a digit', '2D imaging', '3D imaging'],
    ['a Devanagari vowel sign', 'कला', 'काल'],
    ['a Japanese dakuten', 'ガラス', 'カラス'],
    ['a Cyrillic breve', 'мой', 'мои'],
    ['a Han character', '化学', '科学'],
  ])('returns different keys when values differ by %s', (_description, first, second) => {
    expect(foldTagKey(first)).not.toBe(foldTagKey(second));
  });

  it.each(['', '   ', '-–—', '?!.', '&', '++', '#', '\u3164'])(
    'returns an empty key when the value is %j',
    (value) => {
      expect(foldTagKey(value)).toBe('');
    },
  );
});
