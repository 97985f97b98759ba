import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Context } from '../context.ts';
import { ApiError } from '../errors.ts';
import { computeKeyedHash } from '../utils/hash.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../utils/time.ts';

const TOO_MANY_CODES = 'Too many codes requested';
const TOO_MANY_ATTEMPTS = 'Too many wrong codes';

const RATE_LIMITS = {
  codesPerEmailAndIp: { points: 5, windowMs: 15 * MINUTE_MS, message: TOO_MANY_CODES },
  codesPerIp: { points: 300, windowMs: HOUR_MS, message: TOO_MANY_CODES },
  attemptsPerEmailAndIp: { points: 10, windowMs: 15 * MINUTE_MS, message: TOO_MANY_ATTEMPTS },
  dailyAttemptsPerEmailAndIp: { points: 25, windowMs: DAY_MS, message: TOO_MANY_ATTEMPTS },
  dailyAttemptsPerEmail: { points: 100, windowMs: DAY_MS, message: TOO_MANY_ATTEMPTS },
  tasks: { points: 30, windowMs: DAY_MS, message: 'You can post up to 30 tasks a day' },
  proposals: { points: 100, windowMs: DAY_MS, message: 'You can send up to 100 proposals a day' },
  connectionRequests: {
    points: 100,
    windowMs: DAY_MS,
    message: 'You can send up to 100 connection requests a day',
  },
  invitations: { points: 50, windowMs: DAY_MS, message: 'You can send up to 50 invitations a day' },
  publicationImports: {
    points: 120,
    windowMs: HOUR_MS,
    message: 'You’ve imported many publications in the last hour',
  },
  questions: { points: 20, windowMs: DAY_MS, message: 'You can ask up to 20 questions a day' },
  amendments: { points: 30, windowMs: DAY_MS, message: 'You can propose up to 30 changes a day' },
  profilePhotos: {
    points: 20,
    windowMs: HOUR_MS,
    message: 'You can upload up to 20 photos an hour',
  },
  profileReviews: {
    points: 3,
    windowMs: DAY_MS,
    message: 'You can ask for another look up to 3 times a day',
  },
  reports: { points: 50, windowMs: DAY_MS, message: 'You can send up to 50 reports a day' },
};

export type RateLimitName = keyof typeof RATE_LIMITS;

/** Its counters are rows that expire `windowMs` after their first use. */
export function createLimiter(
  context: Context,
  name: string,
  { points, windowMs }: { points: number; windowMs: number },
): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: context.db.$client,
    storeType: 'client',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points,
    duration: windowMs / 1000,
  });
}

/**
 * Counts `useCount` uses by `subject` and throws a 429 past the limit. Inside a transaction, a rollback
 * undoes the count. `subject` is stored hashed, since it can be an email or IP address.
 */
export async function consumeRateLimit(
  context: Context,
  name: RateLimitName,
  subject: string,
  useCount = 1,
): Promise<void> {
  try {
    await createLimiter(context, name, RATE_LIMITS[name]).consume(
      computeKeyedHash(context.config, name, subject),
      useCount,
    );
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) {
      throw error;
    }
    throw new ApiError('rate_limited', RATE_LIMITS[name].message, {
      detail: `rate limit ${name} of ${RATE_LIMITS[name].points} exceeded`,
      retryAfterSeconds: Math.max(1, Math.ceil(error.msBeforeNext / 1000)),
    });
  }
}

export async function refundRateLimit(
  context: Context,
  name: RateLimitName,
  subject: string,
): Promise<void> {
  await createLimiter(context, name, RATE_LIMITS[name]).reward(
    computeKeyedHash(context.config, name, subject),
  );
}
