// Generated from server/openapi.json by `npm run generate`. Do not edit.

export const SCHEMA_HASH = "773dbb1dec9c42cf" as const;
