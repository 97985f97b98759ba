// Generated from server/openapi.json by `npm run generate`. Do not edit.

export const SCHEMA_HASH = "351a432bfa221de8" as const;
