// Generated from server/openapi.json by `npm run generate`. Do not edit.

export const SCHEMA_HASH = "602c5d016b407657" as const;
