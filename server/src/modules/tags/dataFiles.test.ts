import { expect, test } from 'vitest';
import { readCues, readDisciplines, readVocabulary } from './dataFiles.ts';

async function findUnknownLabels(kind, labels: string[]) {
  const vocabulary = await readVocabulary(kind);
  return labels.filter((label) => !(label in vocabulary));
}

test.each(['field', 'method', 'instrument'] as const)(
  'the cues of each %s belong to a label',
  async (kind) => {
    expect(await findUnknownLabels(kind, Object.keys(await readCues(kind)))).toEqual([]);
  },
);

test.each([
  ['field', (discipline) => [discipline.label, ...discipline.subfields]],
  ['method', (discipline) => discipline.methods],
  ['instrument', (discipline) => discipline.instruments],
])('each %s of disciplines.json is a label', async (kind, getLabels) => {
  expect(await findUnknownLabels(kind, (await readDisciplines()).flatMap(getLabels))).toEqual([]);
});
