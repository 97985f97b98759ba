// Generated from server/openapi.json by `npm run generate`. Do not edit.

export const SCHEMA_HASH = "d88eba83a6253233" as const;
