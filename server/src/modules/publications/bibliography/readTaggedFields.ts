import { FieldMap } from './FieldMap.ts';

/**
 * Reads a RIS or PubMed record. `tagPattern` matches the start of a field and captures only its tag.
 * A value runs to the next tag, and keeps its line ends.
 */
export function readTaggedFields(text: string, tagPattern: RegExp): FieldMap {
  const [, ...tagsAndValues] = text.split(tagPattern);
  const fields = new FieldMap();
  for (let index = 0; index < tagsAndValues.length; index += 2) {
    fields.add(tagsAndValues[index] ?? '', tagsAndValues[index + 1] ?? '');
  }
  return fields;
}
