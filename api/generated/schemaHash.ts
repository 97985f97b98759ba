// Generated from server/openapi.json by `npm run generate`. Do not edit.

export const SCHEMA_HASH = "774e44d87da9f71e" as const;
