const LIMIT_KEYWORDS = [
  'minLength',
  'maxLength',
  'minItems',
  'maxItems',
  'minimum',
  'maximum',
] as const;

type Bounds = Partial<Record<(typeof LIMIT_KEYWORDS)[number], number>>;

interface Schema extends Bounds {
  $ref?: string;
  allOf?: Schema[];
  anyOf?: Schema[];
  enum?: unknown[];
  items?: Schema;
  properties?: Record<string, Schema>;
  type?: string | string[];
}

export type SchemasByName = Record<string, Schema>;

interface Limits extends Bounds {
  /** Allowed values of an enum property. */
  values?: unknown[];
  /** Limits of each element of an array property. */
  items?: Limits;
}

/** Returns the limits of every constrained property, by schema name and property name. */
export function extractLimits(schemas: SchemasByName): Record<string, Record<string, Limits>> {
  return mapNonEmptyValues(schemas, (schema) =>
    mapNonEmptyValues(resolveSchema(schema, schemas).properties ?? {}, (property) =>
      getLimits(property, schemas),
    ),
  );
}

/** Returns the allowed values of every named enum schema. */
export function extractEnumValues(schemas: SchemasByName): Record<string, unknown[]> {
  return mapNonEmptyValues(schemas, getEnumValues);
}

function getLimits(unresolvedSchema: Schema, schemas: SchemasByName): Limits {
  const schema = resolveSchema(unresolvedSchema, schemas);
  const limits: Limits = {};
  for (const keyword of LIMIT_KEYWORDS) {
    if (schema[keyword] !== undefined) limits[keyword] = schema[keyword];
  }
  if (schema.enum) limits.values = getEnumValues(schema);
  const itemLimits = schema.items ? getLimits(schema.items, schemas) : {};
  if (Object.keys(itemLimits).length > 0) limits.items = itemLimits;
  return limits;
}

function getEnumValues(schema: Schema): unknown[] {
  return (schema.enum ?? []).filter((value) => value !== null);
}

/** Inlines `$ref`, `allOf` and the non-null member of a nullable `anyOf`. */
function resolveSchema(schema: Schema, schemas: SchemasByName): Schema {
  const referencedSchema = schemas[schema.$ref?.split('/').pop() ?? ''];
  const nonNullMembers = (schema.anyOf ?? []).filter((member) => member.type !== 'null');
  const baseSchemas = [
    ...(referencedSchema ? [referencedSchema] : []),
    ...(schema.allOf ?? []),
    ...(nonNullMembers.length === 1 ? nonNullMembers : []),
  ];
  return [...baseSchemas.map((base) => resolveSchema(base, schemas)), schema].reduce(
    (merged, next) => ({
      ...merged,
      ...next,
      properties: { ...merged.properties, ...next.properties },
    }),
  );
}

function mapNonEmptyValues<Input, Output extends object>(
  record: Record<string, Input>,
  mapValue: (value: Input) => Output,
): Record<string, Output> {
  return Object.fromEntries(
    Object.entries(record)
      .map(([key, value]) => [key, mapValue(value)] as const)
      .filter(([, value]) => Object.keys(value).length > 0),
  );
}
