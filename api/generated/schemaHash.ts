// Generated from server/openapi.json by `npm run generate`. Do not edit.

export const SCHEMA_HASH = "1f1b927a30f962fc" as const;
