import { HTTPException } from 'hono/http-exception';
import type { ZodError } from 'zod';
import { isDatabaseUnavailable } from '../db/isDatabaseUnavailable.ts';
import { ApiError, createUnavailableError } from '../errors.ts';
import type { RequestContext } from './environment.ts';

const MAX_FIELD_ERROR_COUNT = 50;

/** Keys each error by its dotted path, such as `title` or `fields.2`. */
export function createValidationError(error: ZodError): ApiError {
  const fieldErrors: Record<string, string> = {};
  for (const issue of error.issues.slice(0, MAX_FIELD_ERROR_COUNT)) {
    fieldErrors[issue.path.join('.') || 'body'] ??= issue.message;
  }
  return new ApiError('invalid_input', error.issues[0]?.message ?? 'Check what you entered', {
    detail: `invalid properties: ${Object.keys(fieldErrors).join(', ')}`,
    fieldErrors,
  });
}

export function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof HTTPException && error.status === 415) {
    return new ApiError('unsupported_media_type', 'The request has an unsupported Content-Type');
  }
  if (error instanceof HTTPException && error.status === 400) {
    return new ApiError('malformed_request', 'The request body could not be read');
  }
  if (isDatabaseUnavailable(error)) {
    return createUnavailableError({ cause: error });
  }
  return new ApiError('internal_error', 'Something went wrong on our side. Try again.', {
    cause: error,
  });
}

/**
 * Node fails the read of a body with ECONNRESET when the client disconnects before its end. If it
 * disconnects before the read starts, the body is empty and so invalid.
 */
function isCancelledUpload(error: unknown, c: RequestContext): boolean {
  return (
    c.req.raw.signal.aborted &&
    error instanceof Error &&
    'code' in error &&
    (error.code === 'ECONNRESET' || error.code === 'invalid_input')
  );
}

/** Converts `error`, logs it if it is the server's fault, and sets the Retry-After header. */
export function reportError(error: unknown, c: RequestContext): ApiError {
  const apiError = isCancelledUpload(error, c)
    ? new ApiError('malformed_request', 'The request was cancelled')
    : convertToApiError(error);
  if (apiError.status >= 500) {
    c.var.context.logger.error(
      { error: apiError.cause ?? error, requestId: c.var.requestId },
      'request failed',
    );
  }
  if (apiError.retryAfterSeconds !== undefined) {
    c.header('Retry-After', String(apiError.retryAfterSeconds));
  }
  return apiError;
}

export function sendErrorResponse(error: Error, c: RequestContext): Response {
  const { code, status, userMessage, fieldErrors, createdId } = reportError(error, c);
  return c.json({ code, message: userMessage, fieldErrors, createdId }, status);
}
