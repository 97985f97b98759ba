import { z } from '@hono/zod-openapi';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { getFirstRow } from '../db/database.ts';
import { idempotencyKeys } from '../db/schema/index.ts';
import { runTransaction } from '../db/transaction.ts';
import { ApiError } from '../errors.ts';
import { computeRequestHash } from '../utils/hash.ts';
import type { RequestContext } from './environment.ts';

export const MAX_KEY_LENGTH = 200;

/** A draft keeps its key, and a user may retry it days later. */
export const KEY_LIFETIME_DAYS = 7;

export const idempotencyHeadersSchema = z.object({
  'idempotency-key': z.string().min(1).max(MAX_KEY_LENGTH).optional(),
});

export const idempotencyKeyStatusSchema = z
  .object({
    isUsed: z.boolean().describe('False until a create with the key has committed'),
    createdId: z.uuid().nullable().describe('Null unless the key created a single resource'),
    lifetimeDays: z.int().describe('A key that was used longer ago can read as unused'),
  })
  .openapi('IdempotencyKeyStatus');

function matchKey(userId: string, key: string): SQL | undefined {
  return and(eq(idempotencyKeys.userId, userId), eq(idempotencyKeys.key, key));
}

function parseCreatedId(result: string | undefined): string | undefined {
  return z.uuid().safeParse(result).data;
}

export async function getIdempotencyKeyStatus(
  { db }: Context,
  userId: string,
  key: string,
): Promise<z.infer<typeof idempotencyKeyStatusSchema>> {
  const [stored] = await db
    .select({ result: idempotencyKeys.result })
    .from(idempotencyKeys)
    .where(matchKey(userId, key));
  return {
    isUsed: stored !== undefined,
    createdId: parseCreatedId(stored?.result) ?? null,
    lifetimeDays: KEY_LIFETIME_DAYS,
  };
}

/**
 * Runs `create` once per Idempotency-Key and returns its result, normally the new resource's id. A
 * repeated request gets the stored result. The key commits with what `create` wrote, and a
 * concurrent repeat waits on the key's row. Pass `body` if the route has consumed the request's stream.
 */
export async function createOnce(
  c: RequestContext,
  create: (context: Context) => Promise<string>,
  body?: Buffer,
): Promise<string> {
  const key = c.req.header('idempotency-key');
  if (key === undefined) {
    return runTransaction(c.var.context, create);
  }
  const userId = c.var.viewer.id;
  const requestHash = await computeRequestHash(
    c.var.context.config,
    c.req.path,
    body ?? Buffer.from(await c.req.arrayBuffer()),
  );
  const isKeyRow = matchKey(userId, key);

  return runTransaction(c.var.context, async (context) => {
    const { rowCount } = await context.db
      .insert(idempotencyKeys)
      .values({ userId, key, requestHash, result: '', createdAt: context.clock.now() })
      .onConflictDoNothing();
    if (rowCount === 1) {
      const result = await create(context);
      await context.db.update(idempotencyKeys).set({ result }).where(isKeyRow);
      return result;
    }
    const stored = getFirstRow(await context.db.select().from(idempotencyKeys).where(isKeyRow));
    if (stored.requestHash !== requestHash) {
      throw new ApiError(
        'idempotency_key_reused',
        'Your earlier attempt went through, without these last changes',
        {
          detail: `Idempotency-Key ${key} was used with a different request`,
          createdId: parseCreatedId(stored.result),
        },
      );
    }
    return stored.result;
  });
}
