import { expect, test } from 'vitest';
import { createUser } from '../../../test/factories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { readVocabulary } from './dataFiles.ts';
import { suggestTags } from './suggestTags.ts';

const server = setUpTestServer();

async function suggestLabels(text: string) {
  return (await suggestTags(server.context, text)).map((tag) => tag.label);
}

test('POST /tags/suggestions returns the kind and label of each tag, to an incomplete profile too', async () => {
  const user = await createUser(server.context, { profileCompletedAt: null });

  const { body } = await server
    .as(user)
    .post('/tags/suggestions', { text: 'Glaciology: Rietveld refinement from a diffractometer' });

  expect(body.items).toEqual([
    { kind: 'method', label: 'Rietveld refinement' },
    { kind: 'instrument', label: 'Diffractometer' },
    { kind: 'field', label: 'Glaciology' },
  ]);
});

test('POST /tags/suggestions returns 422 for a text of over 10,000 characters', async () => {
  const client = server.as(await createUser(server.context));

  expect((await client.post('/tags/suggestions', { text: 'a'.repeat(10_001) })).status).toBe(422);
});

test.each([
  ['a singular', 'We need a mixed model', 'Mixed models'],
  ['an American spelling', 'Help with paleography', 'Palaeography'],
  ['joined words', 'Bulk RNAseq of 12 samples', 'RNA sequencing'],
  ['the plural of an acronym', 'We pooled two RCTs', 'Randomised controlled trials'],
  ['a lowercase acronym without a vowel', 'need xrd on bones', 'X-ray diffraction'],
  ['an acronym that is also a word', 'FISH on 20 embryos', 'In situ hybridisation'],
  ['a name with symbols', 'Port it to C++.', 'C++'],
  ['a name of one letter', 'The scripts are in R.', 'R'],
  ['a term between Han characters', '需要XRD分析', 'X-ray diffraction'],
  ['a term after 400 words without punctuation', `${'so '.repeat(400)}XRD`, 'X-ray diffraction'],
  ['a cue', 'Twelve peat soils', 'Soil science'],
  ['each name around a slash', 'SEM/EDX maps', 'Energy-dispersive X-ray spectroscopy'],
])('suggestTags finds %s', async (_, text, expectedLabel) => {
  expect(await suggestLabels(text)).toContain(expectedLabel);
});

test.each([
  'We did it, and its fish had tea with a pet',
  'The design follows the literature on the history of its management',
  'Send your CV by the end of October',
  'Keep it at 4 °C with vitamin C, away from rust',
  'Our R&D budget',
  'A transcription factor',
  'It lacks power. Analysis can wait',
  'Send me a DNA sample',
  '',
  '???',
])('suggestTags finds nothing in %j', async (text) => {
  expect(await suggestLabels(text)).toEqual([]);
});

test('suggestTags returns each meaning of an ambiguous alias', async () => {
  expect(await suggestLabels('We need SEM')).toEqual(
    expect.arrayContaining(['Scanning electron microscopy', 'Structural equation modelling']),
  );
});

test('suggestTags drops the other meanings of an alias that the text spells out', async () => {
  expect(await suggestLabels('Structural equation modelling (SEM)')).not.toContain(
    'Scanning electron microscopy',
  );
});

test('suggestTags drops a term inside a longer one', async () => {
  expect(await suggestLabels('Transmission electron microscopy')).not.toContain(
    'Electron microscopy',
  );
});

test('suggestTags ranks a repeated term first', async () => {
  expect(await suggestLabels('Papyrology, epigraphy and more epigraphy')).toEqual([
    'Epigraphy',
    'Papyrology',
  ]);
});

test('suggestTags returns at most 12 tags', async () => {
  const labels = Object.keys(await readVocabulary('method')).slice(0, 30);

  expect(await suggestLabels(labels.join(', '))).toHaveLength(12);
});

test('suggestTags does not return a custom tag', async () => {
  await createUser(server.context, { methods: ['Zorbing'] });

  expect(await suggestLabels('Zorbing')).toEqual([]);
});
