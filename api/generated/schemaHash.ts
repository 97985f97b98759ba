// Generated from server/openapi.json by `npm run generate`. Do not edit.

export const SCHEMA_HASH = "f4fce644d8f80498" as const;
