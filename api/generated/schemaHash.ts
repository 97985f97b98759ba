// Generated from server/openapi.json by `npm run generate`. Do not edit.

export const SCHEMA_HASH = "d367858c07ab535d" as const;
