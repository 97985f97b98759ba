// Generated from server/openapi.json by `npm run generate`. Do not edit.

export const SCHEMA_HASH = "90c3003f2779680d" as const;
