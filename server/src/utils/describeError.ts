import { DrizzleQueryError } from 'drizzle-orm';
import { isDatabaseUnavailable } from '../db/isDatabaseUnavailable.ts';

function getRootMessage(error: unknown): string {
  // Drizzle's own message holds the whole statement and its parameters.
  if (error instanceof DrizzleQueryError) {
    return getRootMessage(error.cause);
  }
  // A refused connection to a host with several addresses has no message of its own.
  if (error instanceof AggregateError && error.message === '') {
    return getRootMessage(error.errors[0]);
  }
  return error instanceof Error ? error.message : String(error);
}

/** Returns a short message, without a stack trace, for an operator's terminal. */
export function describeError(error: unknown): string {
  const message = getRootMessage(error);
  return isDatabaseUnavailable(error)
    ? `The database at DATABASE_URL is unavailable: ${message}`
    : message;
}
