import { eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import {
  notificationCategory,
  notificationPreferences,
  taskOffer,
  users,
  type NotificationCategory,
} from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import type { UserIdExpression } from '../../db/visibility.ts';
import { publishChanges } from '../../realtime/events.ts';
import { addMilliseconds, DAY_MS } from '../../utils/time.ts';
import type { PreferenceChanges, Preferences } from './schemas.ts';

export const WEEKLY_EMAIL_INTERVAL_MS = 7 * DAY_MS;

type PreferencesRow = typeof notificationPreferences.$inferSelect;

async function findPreferencesRow(
  context: Context,
  userId: string,
): Promise<PreferencesRow | undefined> {
  const [row] = await context.db
    .select()
    .from(notificationPreferences)
    .where(eq(notificationPreferences.userId, userId));
  return row;
}

export async function getPreferences(context: Context, userId: string): Promise<Preferences> {
  const row = await findPreferencesRow(context, userId);
  return {
    categories: notificationCategory.enumValues.map((category) => ({
      category,
      alert: !row?.mutedAlertCategories.includes(category),
      email: !row?.mutedEmailCategories.includes(category),
    })),
    weeklyEmail: Boolean(row?.nextWeeklyEmailAt),
    openTo: row?.openTo ?? [],
  };
}

/** The user has not limited their matches, or has limited them to one of a task's `offers`. */
export function acceptsOffers(userId: UserIdExpression, offers: SQLWrapper): SQL {
  const { openTo } = notificationPreferences;
  return sql`not exists (
    select from ${notificationPreferences}
    where ${notificationPreferences.userId} = ${userId} and ${openTo} <> '{}' and not ${openTo} && ${offers})`;
}

function applyCategoryChanges(
  mutedCategories: NotificationCategory[] = [],
  changes: PreferenceChanges,
  channel: 'alert' | 'email',
): NotificationCategory[] {
  return notificationCategory.enumValues.filter((category) => {
    const isEnabled = changes.categories?.find((change) => change.category === category)?.[channel];
    return isEnabled === undefined ? mutedCategories.includes(category) : !isEnabled;
  });
}

/** Changes only what `changes` names. It stores nothing for a deleted user. */
export function updatePreferences(
  context: Context,
  viewerId: string,
  changes: PreferenceChanges,
): Promise<void> {
  return runTransaction(context, async (context) => {
    // `lockActor` would refuse a suspended user, who can still unsubscribe.
    const [user] = await context.db
      .select({ deletedAt: users.deletedAt })
      .from(users)
      .where(eq(users.id, viewerId))
      .for('no key update');
    if (!user || user.deletedAt || Object.keys(changes).length === 0) {
      return;
    }
    const row = await findPreferencesRow(context, viewerId);
    const values: Partial<PreferencesRow> = {
      mutedAlertCategories: applyCategoryChanges(row?.mutedAlertCategories, changes, 'alert'),
      mutedEmailCategories: applyCategoryChanges(row?.mutedEmailCategories, changes, 'email'),
      openTo: taskOffer.enumValues.filter(
        (offer) =>
          changes.offers?.find((change) => change.offer === offer)?.isSelected ??
          row?.openTo.includes(offer),
      ),
    };
    if (changes.weeklyEmail === false) {
      values.nextWeeklyEmailAt = null;
    } else if (changes.weeklyEmail && !row?.nextWeeklyEmailAt) {
      values.nextWeeklyEmailAt = addMilliseconds(context.clock.now(), WEEKLY_EMAIL_INTERVAL_MS);
    }
    await context.db
      .insert(notificationPreferences)
      .values({ ...values, userId: viewerId })
      .onConflictDoUpdate({ target: notificationPreferences.userId, set: values });
    await publishChanges(context, [{ resource: 'account', id: viewerId, userIds: [viewerId] }]);
  });
}
