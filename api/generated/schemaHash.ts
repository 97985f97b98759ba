// Generated from server/openapi.json by `npm run generate`. Do not edit.

export const SCHEMA_HASH = "2e1a9e2bf499aea8" as const;
