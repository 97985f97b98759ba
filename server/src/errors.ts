const STATUS_BY_CODE = {
  malformed_request: 400,
  unauthenticated: 401,
  forbidden: 403,
  account_suspended: 403,
  profile_incomplete: 403,
  profile_hidden: 403,
  not_found: 404,
  conflict: 409,
  task_not_open: 409,
  stale_version: 409,
  idempotency_key_reused: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  invalid_input: 422,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
} as const;

const UNAVAILABLE_RETRY_AFTER_SECONDS = 5;

export type ErrorCode = keyof typeof STATUS_BY_CODE;

export const ERROR_CODES = Object.keys(STATUS_BY_CODE) as [ErrorCode, ...ErrorCode[]];

export const PROFILE_HIDDEN_MESSAGE =
  'You can’t do this while your profile is hidden. Correct it and ask staff for another look.';

interface ApiErrorOptions {
  /** The technical description, for logs and stack traces. */
  detail?: string;
  fieldErrors?: Record<string, string>;
  retryAfterSeconds?: number;
  /** With `idempotency_key_reused`: the id of what the earlier request created. */
  createdId?: string;
  cause?: unknown;
}

/** A refusal. The client receives `code`, `userMessage`, `fieldErrors` and `createdId`. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: (typeof STATUS_BY_CODE)[ErrorCode];
  readonly userMessage: string;
  readonly fieldErrors?: Record<string, string>;
  readonly retryAfterSeconds?: number;
  readonly createdId?: string;

  constructor(code: ErrorCode, userMessage: string, options: ApiErrorOptions = {}) {
    super(options.detail ?? code, { cause: options.cause });
    this.name = 'ApiError';
    this.code = code;
    this.status = STATUS_BY_CODE[code];
    this.userMessage = userMessage;
    this.fieldErrors = options.fieldErrors;
    this.retryAfterSeconds = options.retryAfterSeconds;
    this.createdId = options.createdId;
  }
}

/** For a resource that does not exist and for one that the viewer may not read alike. */
export function createNotFoundError(resourceName: string, id: string): ApiError {
  return new ApiError('not_found', `This ${resourceName} is no longer available`, {
    detail: `${resourceName} ${id} does not exist or is not visible to the viewer`,
  });
}

/** For an outage and for an overload alike. */
export function createUnavailableError(
  options: Pick<ApiErrorOptions, 'detail' | 'cause'>,
): ApiError {
  return new ApiError('unavailable', 'Etal is unavailable right now. Try again in a moment.', {
    ...options,
    retryAfterSeconds: UNAVAILABLE_RETRY_AFTER_SECONDS,
  });
}

export function createFieldError(fieldName: string, userMessage: string): ApiError {
  return new ApiError('invalid_input', userMessage, {
    detail: `property ${fieldName} is invalid`,
    fieldErrors: { [fieldName]: userMessage },
  });
}
