import { describe, expect, test } from 'vitest';
import { setUpTestServer } from '../../../test/testServer.ts';
import { computeTagKeys } from './tagKeys.ts';

const server = setUpTestServer();

async function computeKey(label: string) {
  const [{ key }] = await computeTagKeys(server.context, [label]);
  return key;
}

describe('computeTagKeys', () => {
  test.each([
    ['case', 'X-Ray Diffraction', 'xraydiffraction'],
    ['spacing', '  x ray\tdiffraction ', 'xraydiffraction'],
    ['punctuation', 'X–ray (diffraction).', 'xraydiffraction'],
    ['an ampersand', 'Science & society', 'scienceandsociety'],
    ['a precomposed accent', 'M\u00f6ssbauer', 'mossbauer'],
    ['a combining accent', 'Mo\u0308ssbauer', 'mossbauer'],
    ['a letter with a stroke', 'Møller–Plesset', 'mollerplesset'],
    ['a ligature', 'Cæsura', 'caesura'],
    ['a sharp s', 'Gauß', 'gauss'],
    ['a Turkish capital I', 'İSTATİSTİK', 'istatistik'],
    ['a Greek accent and final sigma', 'Λόγος', 'λογοσ'],
    ['full-width letters', 'ＸＲＤ', 'xrd'],
    ['half-width kana', 'ｶﾞﾗｽ', 'ガラス'],
    ['a subscript digit', 'CO₂ capture', 'co2capture'],
    ['an emoji', 'Ecology ☀️', 'ecology'],
    ['a leading hash', '#rlang', 'rlang'],
    ['a musical sharp sign', 'C♯', 'csharp'],
  ])('folds %s: %j becomes %j', async (_description, value, expectedKey) => {
    expect(await computeKey(value)).toBe(expectedKey);
  });

  test.each([
    ['randomised controlled trial', 'Randomised controlled trials'],
    ['Case study', 'Case studies'],
    ['System biology', 'Systems biology'],
    ['Stochastic process', 'Stochastic processes'],
    ['Meta-analyses', 'Metaanalysis'],
    ['Mice models', 'Mouse model'],
    ['Old maps', 'Old map'],
    ['Retroviruses', 'Retrovirus'],
    ['ICP-MS', 'ICPMS'],
    ['Nano SIMS', 'NanoSIMS'],
    ['Tumour modelling', 'Tumor modeling'],
    ['µCT', 'Micro-CT'],
    ['Alzheimer’s disease', 'Alzheimer disease'],
    ['1,5 T magnet', '1.5T magnet'],
    ['أدب', 'ادب'],
  ])('returns one key for %j and %j', async (first, second) => {
    expect(await computeKey(first)).toBe(await computeKey(second));
  });

  test.each([
    ['a decimal point', '1.5 T magnet', '15 T magnet'],
    ['a dash between digits', '1-5 T magnet', '15 T magnet'],
    ['the punctuation between digits', '1-5 T magnet', '1.5 T magnet'],
    ['a slash between digits', '1/2 scale', '12 scale'],
    ['an exponent', '10⁶ fps camera', '106 fps camera'],
    ['the last letter of an acronym', 'SIMS', 'SIM'],
    ['an ending that is not a plural', 'Spectrometer', 'Spectrometry'],
    ['a charge', 'CD4+ T cells', 'CD4- T cells'],
    ['a Thai tone mark', 'ข้าว', 'ขาว'],
    ['plus signs', 'C', 'C++'],
    ['a hash', 'C', 'C#'],
    ['the kind of sign', 'C++', 'C#'],
    ['a digit', '2D imaging', '3D imaging'],
    ['a Devanagari vowel sign', 'कला', 'काल'],
    ['a Japanese dakuten', 'ガラス', 'カラス'],
    ['a Cyrillic breve', 'мой', 'мои'],
    ['a Han character', '化学', '科学'],
  ])('returns different keys when values differ by %s', async (_description, first, second) => {
    expect(await computeKey(first)).not.toBe(await computeKey(second));
  });

  test.each(['', '   ', '-–—', '?!.', '&', '++', '#', '\u3164'])(
    'returns an empty key when the value is %j',
    async (value) => {
      expect(await computeKey(value)).toBe('');
    },
  );
});
