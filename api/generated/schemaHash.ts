// Generated from server/openapi.json by `npm run generate`. Do not edit.

export const SCHEMA_HASH = "c470de8a12e67cd2" as const;
