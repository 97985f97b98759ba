import { readFileSync } from 'node:fs';
import { beforeAll, describe, expect, test } from 'vitest';
import { z } from 'zod';
import { setUpTestServer } from '../../../test/testServer.ts';
import { computeTagKeys } from './tagKeys.ts';

type AliasesByLabel = Record<string, string[]>;

const MAX_TAG_LENGTH = 80;

const server = setUpTestServer();
let keysByName: Map<string, string>;

beforeAll(async () => {
  const names = ['fields.json', 'methods.json', 'instruments.json'].flatMap((fileName) =>
    Object.entries(readVocabularyFile(fileName)).flat(2),
  );
  const keyedNames = await computeTagKeys(server.context, names);
  keysByName = new Map(keyedNames.map(({ label, key }) => [label, key]));
});

function getKey(name: string) {
  return keysByName.get(name);
}

function readVocabularyFile(fileName: string): AliasesByLabel {
  const text = readFileSync(new URL(`../../../data/tags/${fileName}`, import.meta.url), 'utf8');
  return z.record(z.string(), z.array(z.string())).parse(JSON.parse(text));
}

/** Returns the values whose folded key equals that of an earlier value. */
function findFoldedDuplicates(values: string[]): string[] {
  const keys = values.map(getKey);
  return values.filter((value, index) => keys.indexOf(getKey(value)) !== index);
}

function findMethodLabels(alias: string): string[] {
  return Object.entries(readVocabularyFile('methods.json'))
    .filter(([, aliases]) => aliases.map(getKey).includes(getKey(alias)))
    .map(([label]) => label);
}

describe.each([
  {
    fileName: 'fields.json',
    minLabelCount: 200,
    requiredLabels: [
      'Materials chemistry',
      'History',
      'Medieval history',
      'Statistics',
      'Ecology',
      'Neuroscience',
    ],
  },
  {
    fileName: 'methods.json',
    minLabelCount: 650,
    requiredLabels: [
      'X-ray diffraction',
      'Rietveld refinement',
      'Mixed models',
      'Palaeography',
      'Power analysis',
      'Raman spectroscopy',
      'Thin-film deposition',
      'Electron microscopy',
      'C',
      'C++',
      'C#',
    ],
  },
  {
    fileName: 'instruments.json',
    minLabelCount: 260,
    requiredLabels: ['Diffractometer', 'Raman spectrometer'],
  },
])('$fileName', ({ fileName, minLabelCount, requiredLabels }) => {
  const aliasesByLabel = readVocabularyFile(fileName);
  const labels = Object.keys(aliasesByLabel);
  const aliases = Object.values(aliasesByLabel).flat();

  test(`has at least ${minLabelCount} labels`, () => {
    expect(labels.length).toBeGreaterThanOrEqual(minLabelCount);
  });

  test('contains the labels that other tests use', () => {
    expect(labels).toEqual(expect.arrayContaining(requiredLabels));
  });

  test('is sorted by label', () => {
    expect(labels).toEqual([...labels].sort(new Intl.Collator('en').compare));
  });

  test('has no two labels with the same folded key', () => {
    expect(findFoldedDuplicates(labels)).toEqual([]);
  });

  test('has no alias with the folded key of a label', () => {
    const labelKeys = new Set(labels.map(getKey));
    expect(aliases.filter((alias) => labelKeys.has(getKey(alias)))).toEqual([]);
  });

  test('has no two aliases of one tag with the same folded key', () => {
    expect(Object.values(aliasesByLabel).flatMap(findFoldedDuplicates)).toEqual([]);
  });

  test('has no label or alias with an empty folded key', () => {
    expect([...labels, ...aliases].filter((value) => getKey(value) === '')).toEqual([]);
  });

  test(`has no label or alias longer than ${MAX_TAG_LENGTH} characters`, () => {
    expect([...labels, ...aliases].filter((value) => value.length > MAX_TAG_LENGTH)).toEqual([]);
  });
});

describe('methods.json aliases', () => {
  test.each([
    ['XRD', ['X-ray diffraction']],
    ['PXRD', ['X-ray diffraction']],
    ['SEM', ['Scanning electron microscopy', 'Structural equation modelling']],
  ])('map %s to exactly %j', (alias, expectedLabels) => {
    expect(findMethodLabels(alias)).toEqual(expectedLabels);
  });
});
