// Generated from server/openapi.json by `npm run generate`. Do not edit.

export const SCHEMA_HASH = "9b242d76aad9c956" as const;
