// Generated from server/openapi.json by `npm run generate`. Do not edit.

export const SCHEMA_HASH = "b8e9d3a270f164bc" as const;
