// Generated from server/openapi.json by `npm run generate`. Do not edit.

export const SCHEMA_HASH = "10b74442b0f1d67b" as const;
