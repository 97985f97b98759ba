import { and, eq, lte, sql } from 'drizzle-orm';
import type { Config } from '../../config.ts';
import type { Context } from '../../context.ts';
import { moderationActions, users } from '../../db/schema/index.ts';
import { processEach } from '../../jobs/job.ts';
import { buildWebUrl } from '../../mail/appLinks.ts';
import { renderEmail, type EmailContent } from '../../mail/renderEmail.ts';
import { addMilliseconds } from '../../utils/time.ts';
import { CLAIM_DURATION_MS, deliverEmail } from '../notifications/deliverEmail.ts';

// These emails ignore notification preferences, because a suspended user gets no other notice.

type LoggedAction = typeof moderationActions.$inferSelect;

/** After a failure, a reinstatement's email must not overtake the suspension's. */
const isNextNoticeOfUser = sql`not exists (
  select from ${moderationActions} earlier
  where earlier.notice_due_at is not null and earlier.target_user_id = ${moderationActions.targetUserId}
    and earlier.sequence < ${moderationActions.sequence})`;

function buildContent(config: Config, { action, reason }: LoggedAction): EmailContent {
  if (action === 'reinstate') {
    return {
      subject: 'Your Etal account is reinstated',
      heading: 'You can use Etal again',
      paragraphs: [
        'Etal staff lifted your suspension. Your profile, tasks, offers and proposals are back, except anything that staff hid.',
      ],
      action: { label: 'Open Etal', url: buildWebUrl(config, 'feed') },
    };
  }
  return {
    subject: 'Your Etal account is suspended',
    heading: 'Your account is suspended',
    paragraphs: [
      `Reason from Etal staff: ${reason}`,
      'Your profile, tasks, offers and proposals are unlisted, and you can’t post or message. You can still export your data or delete your account in the app.',
      'If you think this is a mistake, contact us.',
    ],
    action: { label: 'Contact Etal staff', url: buildWebUrl(config, 'contact') },
  };
}

async function setNoticeDueAt(
  { db }: Context,
  id: string,
  noticeDueAt: Date | null,
): Promise<void> {
  await db.update(moderationActions).set({ noticeDueAt }).where(eq(moderationActions.id, id));
}

/** Makes the email about a logged suspension or reinstatement due, in the caller's transaction. */
export function scheduleSuspensionNotice(context: Context, actionId: string): Promise<void> {
  return setNoticeDueAt(context, actionId, context.clock.now());
}

async function sendNotice(context: Context, actionId: string, email: string | null): Promise<void> {
  const now = context.clock.now();
  const [action] = await context.db
    .update(moderationActions)
    .set({ noticeDueAt: addMilliseconds(now, CLAIM_DURATION_MS) })
    .where(
      and(
        eq(moderationActions.id, actionId),
        lte(moderationActions.noticeDueAt, now),
        isNextNoticeOfUser,
      ),
    )
    .returning();
  if (!action) {
    return;
  }
  if (email !== null) {
    const content = buildContent(context.config, action);
    await deliverEmail(context, {
      key: `suspension:${actionId}`,
      email: renderEmail(email, content),
      scheduleRetry: (retryAt) => setNoticeDueAt(context, actionId, retryAt),
    });
  }
  await setNoticeDueAt(context, actionId, null);
}

export async function sendSuspensionNotices(context: Context): Promise<void> {
  const dueNotices = await context.db
    .select({ id: moderationActions.id, email: users.email })
    .from(moderationActions)
    .innerJoin(users, eq(users.id, moderationActions.targetUserId))
    .where(lte(moderationActions.noticeDueAt, context.clock.now()))
    .orderBy(moderationActions.sequence);
  await processEach(dueNotices, ({ id, email }) => sendNotice(context, id, email));
}
