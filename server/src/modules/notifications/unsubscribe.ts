import { timingSafeEqual } from 'node:crypto';
import type { Config } from '../../config.ts';
import type { Context } from '../../context.ts';
import { notificationCategory } from '../../db/schema/index.ts';
import { computeKeyedHash } from '../../utils/hash.ts';
import { updatePreferences } from './preferences.ts';
import type { PreferenceChanges } from './schemas.ts';

export type MailingList = 'activity' | 'weekly';

export interface Subscription {
  userId: string;
  list: MailingList;
}

const CHANGES_BY_LIST: Record<MailingList, PreferenceChanges> = {
  activity: {
    categories: notificationCategory.enumValues.map((category) => ({ category, email: false })),
  },
  weekly: { weeklyEmail: false },
};

/** The token does not expire, so that the link in an old email still works. */
export function createUnsubscribeToken(config: Config, { userId, list }: Subscription): string {
  return [userId, list, computeKeyedHash(config, 'unsubscribe', userId, list)].join('.');
}

/** Returns undefined unless this server signed `token`. */
export function verifyUnsubscribeToken(config: Config, token = ''): Subscription | undefined {
  const [userId = '', list] = token.split('.');
  if (list !== 'activity' && list !== 'weekly') {
    return undefined;
  }
  const actual = Buffer.from(token);
  const expected = Buffer.from(createUnsubscribeToken(config, { userId, list }));
  const isValid = actual.length === expected.length && timingSafeEqual(actual, expected);
  return isValid ? { userId, list } : undefined;
}

export function unsubscribeUser(context: Context, { userId, list }: Subscription): Promise<void> {
  return updatePreferences(context, userId, CHANGES_BY_LIST[list]);
}
