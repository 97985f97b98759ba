// Generated from server/openapi.json by `npm run generate`. Do not edit.

export const SCHEMA_HASH = "0c717bce7befe3c9" as const;
