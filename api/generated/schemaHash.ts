// Generated from server/openapi.json by `npm run generate`. Do not edit.

export const SCHEMA_HASH = "6e3e5076ca56477f" as const;
