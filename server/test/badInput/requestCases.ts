import { maxHeaderSize } from 'node:http';
import { buildDeeplyNestedText, listJsonCases, MALFORMED_JSON_TEXTS } from './jsonCases.ts';
import type { Operation, Parameter, Schema } from './openApi.ts';
import { encodeUrlValue, type RawRequest } from './request.ts';
import { listValues, type TestValue } from './values.ts';

export interface RequestCase {
  name: string;
  request: RawRequest;
  /**
   * - refusal: a 4xx;
   * - noChange: a 4xx or a success, either of which stores nothing;
   * - noFailure: a 4xx, or a success that may store the value.
   */
  expected: 'refusal' | 'noChange' | 'noFailure';
  /** The dotted path that a refusal's `fieldErrors` must name. */
  fieldName?: string;
  /** Set if only one status is right. */
  expectedStatus?: number;
}

/** Larger than the limit of every operation. */
export const OVERSIZED_BODY = new Uint8Array(11 * 1024 * 1024).fill(32);

const BINARY_BODIES = {
  'NUL bytes': new Uint8Array(100),
  'invalid UTF-8': Uint8Array.of(0xed, 0xa0, 0x80, 0xff),
  'no bytes': new Uint8Array(),
  'deeply nested braces': `@article{a,year=2020,title=${'{'.repeat(5000)}a${'}'.repeat(5000)}}`,
};

/** HTTP cannot carry every value in every location. */
const IS_TRANSMITTABLE: Record<Parameter['in'], (text: string) => boolean> = {
  path: (text) => text !== '',
  query: (text) => encodeUrlValue(text).length < maxHeaderSize / 2,
  header: (text) => /^[ -ÿ]*$/.test(text),
};

function listParameterValues({ in: location, required, schema }: Parameter): TestValue[] {
  const itemValues = schema.items ? listValues(schema.items) : [];
  const values = [...listValues(schema), ...itemValues].map((testValue) => ({
    ...testValue,
    // A URL parser keeps an invalid percent-encoding as text, which a free-text parameter accepts.
    isInvalid: testValue.isInvalid && String(testValue.value).isWellFormed(),
  }));
  if ([schema.type].flat().includes('integer')) {
    values.push(...['ten', 'NaN'].map((value) => ({ name: value, value, isInvalid: true })));
  }
  if (required && location === 'query') {
    values.push({ name: 'missing', value: [], isInvalid: true });
  }
  return values.filter(({ value }) => IS_TRANSMITTABLE[location](String(value)));
}

function listParameterCases(parameter: Parameter, request: RawRequest): RequestCase[] {
  const encodeValue = parameter.in === 'header' ? String : encodeUrlValue;
  return listParameterValues(parameter).map(({ name, value, isInvalid }) => ({
    name: `${parameter.in} ${parameter.name}: ${name}`,
    request: {
      ...request,
      [parameter.in]: {
        ...request[parameter.in],
        [parameter.name]: Array.isArray(value) ? value.map(encodeValue) : encodeValue(value),
      },
    },
    expected: isInvalid ? 'refusal' : 'noFailure',
    fieldName: parameter.name,
  }));
}

function listJsonBodyCases(schema: Schema, request: RawRequest): RequestCase[] {
  const validBody = JSON.parse(String(request.body));
  const buildCase = (
    name: string,
    body: RawRequest['body'],
    expected: RequestCase['expected'] = 'refusal',
    fieldName?: string,
  ): RequestCase => ({ name: `body ${name}`, request: { ...request, body }, expected, fieldName });

  return [
    ...listJsonCases(schema, validBody).map(({ name, path, value, isInvalid }) =>
      buildCase(
        `${path.join('.')}: ${name}`,
        JSON.stringify(value),
        isInvalid ? 'refusal' : 'noFailure',
        path.join('.') || 'body',
      ),
    ),
    ...MALFORMED_JSON_TEXTS.map((text) => buildCase(JSON.stringify(text), text)),
    ...Object.keys(schema.properties ?? {}).map((name) =>
      buildCase(`${name}: deeply nested`, buildDeeplyNestedText(validBody, name), 'refusal', name),
    ),
    buildCase('unknown: deeply nested', buildDeeplyNestedText(validBody, 'unknown'), 'noFailure'),
    buildCase('missing', undefined),
    ...(request.method === 'PATCH' ? [buildCase('without properties', '{}', 'noChange')] : []),
    {
      name: 'header content-type: text/plain',
      request: { ...request, header: { ...request.header, 'content-type': 'text/plain' } },
      expected: 'refusal',
    },
  ];
}

function listBodyCases({ requestBody }: Operation, request: RawRequest): RequestCase[] {
  if (!requestBody) {
    return [];
  }
  const schema = requestBody.content['application/json']?.schema;
  const binaryCases = Object.entries(BINARY_BODIES).map(([name, body]): RequestCase => ({
    name: `body ${name}`,
    request: { ...request, body },
    expected: 'noFailure',
  }));
  return [
    {
      name: 'body oversized',
      request: { ...request, body: OVERSIZED_BODY },
      expected: 'refusal',
      expectedStatus: 413,
    },
    ...(schema ? listJsonBodyCases(schema, request) : binaryCases),
  ];
}

/** Lists requests that each differ from the valid `request` in one value. */
export function listRequestCases(operation: Operation, request: RawRequest): RequestCase[] {
  return [
    ...operation.parameters.flatMap((parameter) => listParameterCases(parameter, request)),
    ...listBodyCases(operation, request),
  ];
}
