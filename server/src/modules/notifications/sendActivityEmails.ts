import { ne } from 'drizzle-orm';
import type { Config } from '../../config.ts';
import type { Context } from '../../context.ts';
import { notifications } from '../../db/schema/index.ts';
import { buildWebUrl } from '../../mail/appLinks.ts';
import type { EmailContent } from '../../mail/renderEmail.ts';
import { HOUR_MS } from '../../utils/time.ts';
import type { Notification } from './schemas.ts';
import { MAX_LISTED_NOTIFICATIONS, sendDigestEmails } from './sendDigestEmails.ts';

function buildContent(config: Config, newest: Notification, batch: Notification[]): EmailContent {
  const otherCount = batch.length - 1;
  return {
    subject: otherCount === 0 ? newest.title : `${newest.title}, and ${otherCount} more`,
    heading: 'While you were away',
    paragraphs: [
      `You have ${batch.length} unread ${otherCount === 0 ? 'notification' : 'notifications'} on Etal.`,
    ],
    items: batch.slice(0, MAX_LISTED_NOTIFICATIONS).map((notification) => ({
      label: notification.title,
      description: notification.taskTitle ?? undefined,
      // An explanation is private, so it is read in the app's list.
      url: buildWebUrl(config, (!notification.explanation && notification.link) || 'notifications'),
    })),
    action: { label: 'See all in Etal', url: buildWebUrl(config, 'notifications') },
  };
}

/** Emails each user their unread notifications other than match alerts, at most once an hour. */
export function sendActivityEmails(context: Context): Promise<void> {
  return sendDigestEmails(context, {
    list: 'activity',
    condition: ne(notifications.type, 'task_match'),
    nextEmailKey: 'nextActivityEmailAt',
    minIntervalMs: HOUR_MS,
    buildContent,
  });
}
