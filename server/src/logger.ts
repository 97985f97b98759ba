import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';
import type { Config } from './config.ts';

const EMAIL_PATTERN = /[^\s<>"']+@[^\s<>"'/]+\.[a-z]{2,}/gi;

/** Omits what may hold users' data: query parameters, row details and email addresses. */
function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) {
    return { ...serializeError(error.cause), query: error.query };
  }
  if (error instanceof AggregateError) {
    return {
      type: error.name,
      message: error.message,
      errors: error.errors.slice(0, 3).map(serializeError),
    };
  }
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack?.replace(EMAIL_PATTERN, '[email]'),
  };
}

/** Log an error as `logger.error({ error }, 'message')`, which applies the redaction. */
export function createLogger(level: Config['LOG_LEVEL'], destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
