import { getBaseType, type Schema } from './openApi.ts';

export interface TestValue {
  name: string;
  value: unknown;
  /** True if the schema rules the value out. Otherwise the server may accept or refuse it. */
  isInvalid: boolean;
}

export const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const EXAMPLES_BY_FORMAT: Record<string, string> = {
  uuid: UNKNOWN_ID,
  date: '2099-01-01',
  email: 'ada@example.org',
};

const EXAMPLES_BY_TYPE = { string: 'text', integer: 7, boolean: true, array: [[]], object: {} };

const VALUES_BY_FORMAT: Record<string, { invalid: string[]; extreme: string[] }> = {
  uuid: {
    invalid: ['123', UNKNOWN_ID.slice(1), `${UNKNOWN_ID}0`, UNKNOWN_ID.replaceAll('0', 'g')],
    extreme: [UNKNOWN_ID, 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF'],
  },
  date: {
    invalid: [
      '2099-02-29',
      '2099-13-01',
      '0000-01-01',
      '9999-12-31',
      '+275760-09-13',
      '2099-1-1',
      '2099-01-01T00:00:00Z',
      'infinity',
    ],
    extreme: ['1900-01-01', '2199-12-31'],
  },
  email: {
    invalid: ['ada', 'ada@', 'ada@example.org, ben@example.org', 'ada@example.org\r\nTo: ben'],
    extreme: [`${'a'.repeat(242)}@example.org`],
  },
};

/** Builds a valid value with only the required properties. */
export function buildExample(schema: Schema): unknown {
  switch (getBaseType(schema)) {
    case 'object':
      return Object.fromEntries(
        (schema.required ?? []).map((name) => [name, buildExample(schema.properties![name]!)]),
      );
    case 'array':
      return [buildExample(schema.items!)];
    case 'integer':
      return schema.minimum ?? 1;
    case 'boolean':
      return true;
    default:
      return (
        schema.enum?.[0] ??
        EXAMPLES_BY_FORMAT[schema.format ?? ''] ??
        'a'.repeat(schema.minLength || 1)
      );
  }
}

function createTestValues(isInvalid: boolean, values: unknown[]): TestValue[] {
  return values.map((value) => ({
    name: String(JSON.stringify(value)).slice(0, 40),
    value,
    isInvalid,
  }));
}

/** Builds text of four-byte letters that does not compress, the worst case for an index. */
function buildIncompressibleText(length: number): string {
  const codePoints = Array.from({ length }, (_, index) => 0x20000 + ((index * 7919) % 40_000));
  return String.fromCodePoint(...codePoints);
}

function listStringValues(schema: Schema): TestValue[] {
  const { minLength = 0, maxLength, format = '' } = schema;
  const hasFixedSyntax = Boolean(format || schema.pattern || schema.enum);
  const padding = 'a'.repeat(minLength);
  const longestLength = maxLength ?? 500;
  const hasLimits = hasFixedSyntax || maxLength !== undefined;
  return [
    ...createTestValues(hasLimits, [`a\0${padding}`, `a\ud800${padding}`]),
    ...createTestValues(hasLimits, ['a'.repeat(longestLength + 1)]),
    ...createTestValues(hasFixedSyntax || minLength > 0, [
      '',
      ' \t\n\u00a0\u3000'.padEnd(minLength),
    ]),
    ...createTestValues(true, minLength > 1 ? ['😀'.repeat(minLength - 1)] : []),
    ...createTestValues(true, VALUES_BY_FORMAT[format]?.invalid ?? []),
    ...createTestValues(false, VALUES_BY_FORMAT[format]?.extreme ?? []),
    ...(hasFixedSyntax
      ? createTestValues(true, ['constructor'])
      : createTestValues(false, [
          `'"\\%_{,}:*&|!(<${padding}`,
          '\u200b\u0301'.repeat(minLength || 1),
          buildIncompressibleText(longestLength),
          // Unicode normalization expands this character to 18.
          'ﷺ'.repeat(longestLength),
        ])),
  ];
}

function listIntegerValues({ minimum, maximum }: Schema): TestValue[] {
  return [
    ...createTestValues(true, [(minimum ?? 0) + 0.5, 1e308, -1e308]),
    ...createTestValues(minimum !== undefined, [(minimum ?? -(2 ** 31)) - 1]),
    ...createTestValues(maximum !== undefined, [(maximum ?? 2 ** 31) + 1]),
    ...createTestValues(false, [minimum ?? 0, maximum ?? Number.MAX_SAFE_INTEGER]),
  ];
}

function listArrayValues({ items = {}, minItems = 0, maxItems }: Schema): TestValue[] {
  const buildArray = (length: number): unknown[] => Array(length).fill(buildExample(items));
  return [
    ...createTestValues(minItems > 0, [[]]),
    ...createTestValues(maxItems !== undefined, [buildArray((maxItems ?? 1000) + 1)]),
    ...createTestValues(false, [buildArray(2)]),
  ];
}

/** Lists bad and extreme values of the schema's own type. */
export function listValues(schema: Schema): TestValue[] {
  switch (getBaseType(schema)) {
    case 'string':
      return listStringValues(schema);
    case 'integer':
      return listIntegerValues(schema);
    case 'array':
      return listArrayValues(schema);
    case 'boolean':
    case 'object':
      return [];
    default:
      throw new Error(`no test values exist for the schema ${JSON.stringify(schema)}`);
  }
}

/** Lists a JSON value of each type that the schema does not have. */
export function listWrongTypeValues(schema: Schema): TestValue[] {
  const examples = Object.entries(EXAMPLES_BY_TYPE).filter(
    ([type]) => type !== getBaseType(schema),
  );
  return [
    ...createTestValues(
      true,
      examples.map(([, example]) => example),
    ),
    ...createTestValues(![schema.type].flat().includes('null'), [null]),
  ];
}
