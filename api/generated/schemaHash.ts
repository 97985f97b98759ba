// Generated from server/openapi.json by `npm run generate`. Do not edit.

export const SCHEMA_HASH = "9b3bf81c16c962e9" as const;
