import { buildOpenApiDocument } from '../../src/openapi.ts';

/** The keywords of JSON Schema that the API's inputs use. */
export interface Schema {
  type?: string | string[];
  format?: string;
  pattern?: string;
  enum?: unknown[];
  minLength?: number;
  maxLength?: number;
  minimum?: number;
  maximum?: number;
  minItems?: number;
  maxItems?: number;
  items?: Schema;
  properties?: Record<string, Schema>;
  required?: string[];
  oneOf?: Schema[];
}

export interface Parameter {
  name: string;
  in: 'path' | 'query' | 'header';
  required?: boolean;
  schema: Schema;
}

export interface Operation {
  operationId: string;
  method: string;
  path: string;
  parameters: Parameter[];
  requestBody?: { content: Record<string, { schema: Schema }> };
}

interface OpenApiDocument {
  paths: Record<string, Record<string, Omit<Operation, 'method' | 'path'>>>;
  components: { schemas: Record<string, Schema> };
}

const document = buildOpenApiDocument() as OpenApiDocument;

/** Replaces each $ref with the schema that it names. */
function resolveReferences<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value), (_key, node) =>
    node?.$ref ? resolveReferences(document.components.schemas[node.$ref.split('/').at(-1)]) : node,
  );
}

export const OPERATIONS: Operation[] = Object.entries(resolveReferences(document.paths)).flatMap(
  ([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      ...operation,
      parameters: operation.parameters ?? [],
      method: method.toUpperCase(),
      path,
    })),
);

export const CLIENT_FRAME_SCHEMAS: Schema[] =
  resolveReferences(document.components.schemas.ClientFrame)?.oneOf ?? [];

/** Returns the schema's type other than "null". */
export function getBaseType(schema: Schema): string | undefined {
  return [schema.type].flat().find((type) => type !== 'null');
}
