import { DrizzleQueryError } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createLogger } from './logger.ts';

function logError(error) {
  const lines = [];
  createLogger('error', { write: (line) => lines.push(line) }).error({ error }, 'failed');
  return lines.join('');
}

test('createLogger keeps the SQLSTATE of a failed query and omits its parameters', () => {
  const cause = Object.assign(new Error('duplicate key'), {
    code: '23505',
    detail: 'Key (bio)=(secret text)',
  });

  const output = logError(
    new DrizzleQueryError('insert into users values ($1)', ['secret text'], cause),
  );

  expect(output).toContain('23505');
  expect(output).not.toContain('secret text');
});

test('createLogger redacts an email address in an error message', () => {
  expect(logError(new Error('550 <ada@example.org> rejected'))).toContain('550 <[email]> rejected');
});
