// Generated from server/openapi.json by `npm run generate`. Do not edit.

export const SCHEMA_HASH = "ca42c44e7eb0126f" as const;
