// Generated from server/openapi.json by `npm run generate`. Do not edit.

export const SCHEMA_HASH = "be1a749dfe2eb766" as const;
