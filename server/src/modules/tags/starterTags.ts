import type { TagKind } from '../../db/schema/index.ts';
import { readDisciplines } from './dataFiles.ts';

const DISCIPLINES = await readDisciplines();

/** The first element of each list, then the second of each, and so on, without repetitions. */
function interleaveLists(lists: string[][]): string[] {
  const entries = lists.flatMap((list) => list.map((label, index) => ({ label, index })));
  entries.sort((first, second) => first.index - second.index);
  return [...new Set(entries.map(({ label }) => label))];
}

/**
 * The labels to offer where usage says nothing: the broad disciplines, or the typical methods or
 * instruments of those that `fields` belong to. Without `fields`, those of every discipline.
 */
export function getStarterLabels(kind: TagKind, fields?: string[]): string[] {
  const disciplines = DISCIPLINES.filter(
    ({ label, subfields }) =>
      fields?.some((field) => field === label || subfields.includes(field)) ?? true,
  );
  return interleaveLists(
    disciplines.map((discipline) =>
      kind === 'field' ? [discipline.label] : discipline[`${kind}s`],
    ),
  );
}
