import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';

/** Connection failure, shutdown, crash, start-up, "too many connections", lock and statement timeouts. */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(0800.|57P0[123]|53300|55P03|57014)$/;

const NETWORK_SYSCALLS = new Set<unknown>(['getaddrinfo', 'connect', 'read', 'write']);

/** The errors that pg and pg-pool create have no code. */
const DRIVER_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** True if `error` says that the connection failed or timed out, and not that PostgreSQL refused a statement. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof DrizzleQueryError) {
    return isDatabaseUnavailable(error.cause);
  }
  if (error instanceof AggregateError) {
    return error.errors.some(isDatabaseUnavailable);
  }
  if (error instanceof DatabaseError) {
    return UNAVAILABLE_SQLSTATE_PATTERN.test(error.code ?? '');
  }
  return (
    error instanceof Error &&
    (('syscall' in error && NETWORK_SYSCALLS.has(error.syscall)) ||
      DRIVER_MESSAGE_PATTERN.test(error.message))
  );
}
