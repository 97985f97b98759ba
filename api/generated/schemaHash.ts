// Generated from server/openapi.json by `npm run generate`. Do not edit.

export const SCHEMA_HASH = "a1cb5159a18bcad7" as const;
