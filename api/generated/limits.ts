// Generated from server/openapi.json by `npm run generate`. Do not edit.

export const limits = {
  "Error": {
    "code": {
      "values": [
        "malformed_request",
        "unauthenticated",
        "forbidden",
        "account_suspended",
        "profile_incomplete",
        "not_found",
        "conflict",
        "task_not_open",
        "stale_version",
        "idempotency_key_reused",
        "payload_too_large",
        "unsupported_media_type",
        "invalid_input",
        "rate_limited",
        "internal_error",
        "unavailable"
      ]
    }
  },
  "CodeRequest": {
    "email": {
      "maxLength": 254
    }
  },
  "Me": {
    "careerStage": {
      "values": [
        "phd",
        "postdoc",
        "early_career",
        "lab_head",
        "independent",
        "other"
      ]
    }
  },
  "SignInRequest": {
    "email": {
      "maxLength": 254
    },
    "deviceName": {
      "minLength": 0,
      "maxLength": 200
    }
  }
} as const;

export const enumValues = {} as const;
