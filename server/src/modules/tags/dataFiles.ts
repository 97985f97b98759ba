import { readFile } from 'node:fs/promises';
import type { TagKind } from '../../db/schema/index.ts';

interface EverydayWords {
  /** In a sentence these suggest nothing, and neither do the terms inside them. */
  phrases: string[];
  /** Terms that count only with their capitals: "Rust", but not "rust". */
  properNames: string[];
}

/** A broad field, with the labels of its narrower fields and of what it typically uses. */
interface Discipline {
  label: string;
  subfields: string[];
  methods: string[];
  instruments: string[];
}

async function readDataFile<Content>(name: string): Promise<Content> {
  const fileUrl = new URL(`../../../data/tags/${name}.json`, import.meta.url);
  return JSON.parse(await readFile(fileUrl, 'utf8')) as Content;
}

/** Returns the aliases of each label of a kind. */
export function readVocabulary(kind: TagKind): Promise<Record<string, string[]>> {
  return readDataFile(`${kind}s`);
}

/** Returns, by label, the phrases that suggest a tag without being a name for it. */
export function readCues(kind: TagKind): Promise<Record<string, string[]>> {
  return readDataFile(`cues/${kind}s`);
}

export function readEverydayWords(): Promise<EverydayWords> {
  return readDataFile('everydayWords');
}

/** The order is that in which the app offers them. */
export function readDisciplines(): Promise<Discipline[]> {
  return readDataFile('disciplines');
}
