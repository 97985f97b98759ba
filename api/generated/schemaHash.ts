// Generated from server/openapi.json by `npm run generate`. Do not edit.

export const SCHEMA_HASH = "93db5c43dca3e193" as const;
