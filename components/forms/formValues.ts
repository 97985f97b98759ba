import type { FieldValues } from 'react-hook-form';

export function isSameValue(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** Returns the properties of `values` that differ from `savedValues`. */
export function pickChanges<Values extends FieldValues>(
  savedValues: Values,
  values: Values,
): Partial<Values> {
  const changes: Partial<Values> = {};
  for (const name in values) {
    if (!isSameValue(values[name], savedValues[name])) changes[name] = values[name];
  }
  return changes;
}

function includesItem(list: unknown[], item: unknown): boolean {
  return list.some((other) => isSameValue(other, item));
}

/** Keeps the additions and removals that `edited` and `fresh` have each made to `base`. */
function mergeLists(base: unknown[], edited: unknown[], fresh: unknown[]): unknown[] {
  return [
    ...edited.filter((item) => includesItem(fresh, item) || !includesItem(base, item)),
    ...fresh.filter((item) => !includesItem(base, item) && !includesItem(edited, item)),
  ];
}

/** Applies `changes`, which were made to `baseValues`, to `freshValues`. */
export function applyChanges<Values extends FieldValues>(
  freshValues: Values,
  changes: FieldValues,
  baseValues: FieldValues = {},
): Values {
  const mergedEntries = Object.entries(changes).map(([name, edited]) => {
    const [base, fresh] = [baseValues[name], freshValues[name]];
    const isList = [base, edited, fresh].every(Array.isArray);
    return [name, isList ? mergeLists(base, edited, fresh) : edited];
  });
  return { ...freshValues, ...Object.fromEntries(mergedEntries) };
}
