import { t } from 'i18next';

import { formatDelay } from '@/utils/dates';

interface ApiErrorDetails {
  /** The HTTP status, or 0 when no response arrived. */
  status: number;
  /** The server's error code, or `timeout`, `network_error`, `write_failed` or `unexpected_response`. */
  code: string;
  userMessage: string;
  fieldErrors?: Record<string, string>;
  retryAfterSeconds?: number;
  createdId?: string;
}

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;
  readonly code: string;
  /** Text to show to the user. `message` is for developers. */
  readonly userMessage: string;
  /** User-facing messages by the dotted path of the request property. */
  readonly fieldErrors: Record<string, string>;
  private readonly retryAtMs: number;
  /** With `idempotency_key_reused`: the id of what the earlier request created. */
  readonly createdId: string | undefined;

  constructor(details: ApiErrorDetails, options?: ErrorOptions) {
    super(`API request failed with status ${details.status} and code "${details.code}"`, options);
    this.status = details.status;
    this.code = details.code;
    this.userMessage = details.userMessage;
    this.fieldErrors = details.fieldErrors ?? {};
    this.retryAtMs = Date.now() + (details.retryAfterSeconds ?? 0) * 1_000;
    this.createdId = details.createdId;
  }

  /** What remains of the response's Retry-After delay, or 0. */
  get backoffMs(): number {
    return Math.max(0, this.retryAtMs - Date.now());
  }

  /** True when repeating the same request can succeed. */
  get isTransient(): boolean {
    return this.status === 0 || this.status === 429 || this.status >= 500;
  }

  /** True when the server can have carried out the request all the same. */
  get isOutcomeUnknown(): boolean {
    return this.status === 0 || this.status >= 500;
  }

  /** True when the resource does not exist or the viewer may not read it. */
  get isUnavailable(): boolean {
    return this.status === 403 || this.status === 404;
  }
}

export function createConnectionError(
  code: 'timeout' | 'network_error',
  cause?: unknown,
): ApiError {
  return new ApiError({ status: 0, code, userMessage: t(`common:errors.${code}`) }, { cause });
}

interface ErrorBody {
  code: string;
  message: string;
  fieldErrors?: Record<string, string>;
  createdId?: string;
}

/** A proxy in front of the API can answer with any body. */
function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

export async function readResponseError(response: Response): Promise<ApiError> {
  const body: unknown = await response.json().catch(() => undefined);
  const { code, message, fieldErrors, createdId }: ErrorBody = isErrorBody(body)
    ? body
    : { code: 'unexpected_response', message: t('common:errors.unexpected') };
  const retryAfterSeconds = Number(response.headers.get('Retry-After')) || undefined;
  const userMessage =
    response.status === 429 && retryAfterSeconds
      ? t('common:errors.rateLimited', { message, delay: formatDelay(retryAfterSeconds) })
      : message;
  return new ApiError({
    status: response.status,
    code,
    userMessage,
    fieldErrors,
    retryAfterSeconds,
    createdId,
  });
}

export function getUserMessage(error: unknown): string {
  return error instanceof ApiError ? error.userMessage : t('common:errors.unexpected');
}
