import { timingSafeEqual } from 'node:crypto';
import type { Config } from '../../config.ts';
import type { Context } from '../../context.ts';
import { notificationCategory } from '../../db/schema/index.ts';
import { computeKeyedHash } from '../../utils/hash.ts';
import { updatePreferences } from './preferences.ts';
import type { PreferenceChanges } from './schemas.ts';

const MAILING_LISTS = ['activity', 'matches', 'weekly'] as const;

export type MailingList = (typeof MAILING_LISTS)[number];

export interface Subscription {
  userId: string;
  list: MailingList;
}

const CHANGES_BY_LIST: Record<MailingList, PreferenceChanges> = {
  activity: {
    categories: notificationCategory.enumValues.map((category) => ({ category, email: false })),
  },
  matches: { categories: [{ category: 'matching_tasks', email: false }] },
  weekly: { weeklyEmail: false },
};

/** The token does not expire, so that the link in an old email still works. */
export function createUnsubscribeToken(config: Config, { userId, list }: Subscription): string {
  return [userId, list, computeKeyedHash(config, 'unsubscribe', userId, list)].join('.');
}

/** Returns undefined unless this server signed `token`. */
export function verifyUnsubscribeToken(config: Config, token = ''): Subscription | undefined {
  const [userId = '', listName] = token.split('.');
  const list = MAILING_LISTS.find((name) => name === listName);
  if (!list) {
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
