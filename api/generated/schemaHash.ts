// Generated from server/openapi.json by `npm run generate`. Do not edit.

export const SCHEMA_HASH = "9c6e12c0795f810f" as const;
