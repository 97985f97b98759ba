// Generated from server/openapi.json by `npm run generate`. Do not edit.

export const SCHEMA_HASH = "0323d58ab7a9a831" as const;
