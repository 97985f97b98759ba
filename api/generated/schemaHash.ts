// Generated from server/openapi.json by `npm run generate`. Do not edit.

export const SCHEMA_HASH = "4b49848374bb82d5" as const;
