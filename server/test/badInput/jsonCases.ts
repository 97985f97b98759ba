import { getBaseType, type Schema } from './openApi.ts';
import { buildExample, listValues, listWrongTypeValues, type TestValue } from './values.ts';

/** `value` is a whole document, in which only the property at `path` differs from a valid one. */
export interface JsonCase extends TestValue {
  path: (string | number)[];
}

/** The depth that fits the smallest size limit, which is that of a socket frame. */
const NESTING_DEPTH = 30_000;

export const DEEPLY_NESTED_JSON = '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH);

export const MALFORMED_JSON_TEXTS = ['', ' ', '{', '{"a":1}}', '\0', 'undefined'];

function listPropertyCases(schema: Schema, validValue: Record<string, unknown>): JsonCase[] {
  return Object.entries(schema.properties ?? {}).flatMap(([name, propertySchema]) => {
    const missingCase = { name: 'missing', value: undefined, isInvalid: true, path: [] };
    return [
      ...listJsonCases(propertySchema, validValue[name]),
      ...(schema.required?.includes(name) ? [missingCase] : []),
    ].map((jsonCase) => ({
      ...jsonCase,
      path: [name, ...jsonCase.path],
      value: { ...validValue, [name]: jsonCase.value },
    }));
  });
}

/** Lists the changes of `validValue` at every depth of `schema`. */
export function listJsonCases(schema: Schema, validValue?: unknown): JsonCase[] {
  const cases = [...listWrongTypeValues(schema), ...listValues(schema)].map(
    (testValue): JsonCase => ({ ...testValue, path: [] }),
  );
  if (getBaseType(schema) === 'object') {
    const validObject = (validValue ?? buildExample(schema)) as Record<string, unknown>;
    cases.push(...listPropertyCases(schema, validObject));
  }
  for (const itemCase of schema.items ? listJsonCases(schema.items) : []) {
    cases.push({ ...itemCase, path: [0, ...itemCase.path], value: [itemCase.value] });
  }
  return cases;
}

/** Serializes `validValue` with a deeply nested array as the property `name`. */
export function buildDeeplyNestedText(validValue: unknown, name: string): string {
  const placeholder = 'nested value';
  return JSON.stringify({ ...(validValue as object), [name]: placeholder }).replace(
    `"${placeholder}"`,
    DEEPLY_NESTED_JSON,
  );
}
