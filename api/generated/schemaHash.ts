// Generated from server/openapi.json by `npm run generate`. Do not edit.

export const SCHEMA_HASH = "f98837a1d4dcff2e" as const;
