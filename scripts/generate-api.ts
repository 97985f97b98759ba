/** Generates api/generated/ from server/openapi.json. */
import { hash } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import openapiTS, { astToString, type OpenAPI3 } from 'openapi-typescript';

import { extractEnumValues, extractLimits, type SchemasByName } from './schemaLimits';

const DOCUMENT_PATH = path.resolve(__dirname, '../server/openapi.json');
const OUTPUT_DIRECTORY = path.resolve(__dirname, '../api/generated');
const HEADER = '// Generated from server/openapi.json by `npm run generate`. Do not edit.\n\n';

function formatConstant(name: string, value: unknown): string {
  return `export const ${name} = ${JSON.stringify(value, null, 2)} as const;\n`;
}

async function generateApi(): Promise<void> {
  const document: OpenAPI3 = JSON.parse(await readFile(DOCUMENT_PATH, 'utf8'));
  const schemas = document.components?.schemas as SchemasByName;
  const limitsSource = [
    formatConstant('limits', extractLimits(schemas)),
    formatConstant('enumValues', extractEnumValues(schemas)),
  ].join('\n');
  // A request property with a default stays optional for the caller.
  const schemaSource = astToString(await openapiTS(document, { defaultNonNullable: false }));
  const hashSource = formatConstant('SCHEMA_HASH', hash('sha256', schemaSource).slice(0, 16));

  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeFile(path.join(OUTPUT_DIRECTORY, 'schema.ts'), HEADER + schemaSource);
  await writeFile(path.join(OUTPUT_DIRECTORY, 'limits.ts'), HEADER + limitsSource);
  await writeFile(path.join(OUTPUT_DIRECTORY, 'schemaHash.ts'), HEADER + hashSource);
}

void generateApi();
