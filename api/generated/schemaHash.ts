// Generated from server/openapi.json by `npm run generate`. Do not edit.

export const SCHEMA_HASH = "f1292dc846d08484" as const;
