// Generated from server/openapi.json by `npm run generate`. Do not edit.

export const SCHEMA_HASH = "f18f9e865c50b941" as const;
