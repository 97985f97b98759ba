import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { foldTagKey } from './foldTagKey.ts';

type AliasesByLabel = Record<string, string[]>;

const MAX_TAG_LENGTH = 80;

function readVocabularyFile(fileName: string): AliasesByLabel {
  const text = readFileSync(new URL(`../../../data/tags/${fileName}`, import.meta.url), 'utf8');
  return z.record(z.string(), z.array(z.string())).parse(JSON.parse(text));
}

/** Returns the values whose folded key equals that of an earlier value. */
function findFoldedDuplicates(values: string[]): string[] {
  const keys = values.map(foldTagKey);
  return values.filter((value, index) => keys.indexOf(foldTagKey(value)) !== index);
}

function findMethodLabels(alias: string): string[] {
  return Object.entries(readVocabularyFile('methods.json'))
    .filter(([, aliases]) => aliases.map(foldTagKey).includes(foldTagKey(alias)))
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

  it(`has at least ${minLabelCount} labels`, () => {
    expect(labels.length).toBeGreaterThanOrEqual(minLabelCount);
  });

  it('contains the labels that other tests use', () => {
    expect(labels).toEqual(expect.arrayContaining(requiredLabels));
  });

  it('is sorted by label', () => {
    expect(labels).toEqual([...labels].sort(new Intl.Collator('en').compare));
  });

  it('has no two labels with the same folded key', () => {
    expect(findFoldedDuplicates(labels)).toEqual([]);
  });

  it('has no alias with the folded key of a label', () => {
    const labelKeys = new Set(labels.map(foldTagKey));
    expect(aliases.filter((alias) => labelKeys.has(foldTagKey(alias)))).toEqual([]);
  });

  it('has no two aliases of one tag with the same folded key', () => {
    expect(Object.values(aliasesByLabel).flatMap(findFoldedDuplicates)).toEqual([]);
  });

  it('has no label or alias with an empty folded key', () => {
    expect([...labels, ...aliases].filter((value) => foldTagKey(value) === '')).toEqual([]);
  });

  it(`has no label or alias longer than ${MAX_TAG_LENGTH} characters`, () => {
    expect([...labels, ...aliases].filter((value) => value.length > MAX_TAG_LENGTH)).toEqual([]);
  });
});

describe('methods.json aliases', () => {
  it.each([
    ['XRD', ['X-ray diffraction']],
    ['PXRD', ['X-ray diffraction']],
    ['Paleography', ['Palaeography']],
    ['SEM', ['Scanning electron microscopy', 'Structural equation modelling']],
  ])('map %s to exactly %j', (alias, expectedLabels) => {
    expect(findMethodLabels(alias)).toEqual(expectedLabels);
  });
});
