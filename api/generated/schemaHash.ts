// Generated from server/openapi.json by `npm run generate`. Do not edit.

export const SCHEMA_HASH = "3ac2a4f0f58fc159" as const;
