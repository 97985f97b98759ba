// Generated from server/openapi.json by `npm run generate`. Do not edit.

export const SCHEMA_HASH = "606949ec3551b103" as const;
