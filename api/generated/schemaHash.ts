// Generated from server/openapi.json by `npm run generate`. Do not edit.

export const SCHEMA_HASH = "fc9ec2dec878d6ae" as const;
