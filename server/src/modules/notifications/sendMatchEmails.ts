import { eq } from 'drizzle-orm';
import type { Config } from '../../config.ts';
import type { Context } from '../../context.ts';
import { notifications } from '../../db/schema/index.ts';
import { buildWebUrl } from '../../mail/appLinks.ts';
import type { EmailContent } from '../../mail/renderEmail.ts';
import { DAY_MS } from '../../utils/time.ts';
import type { Notification } from './schemas.ts';
import { MAX_LISTED_NOTIFICATIONS, sendDigestEmails } from './sendDigestEmails.ts';

function buildContent(config: Config, newest: Notification, batch: Notification[]): EmailContent {
  const isSingle = batch.length === 1;
  return {
    subject: isSingle
      ? `A task matches your expertise: ${newest.taskTitle}`
      : `${batch.length} new tasks match your expertise`,
    heading: isSingle ? 'A task for you' : 'Tasks for you',
    paragraphs: ['Researchers are looking for what you know.'],
    items: batch.slice(0, MAX_LISTED_NOTIFICATIONS).map(({ title, taskTitle, refId }) => ({
      label: taskTitle ?? title,
      description: title,
      url: buildWebUrl(config, `tasks/${refId}`),
    })),
    action: { label: 'See all matches', url: buildWebUrl(config, 'feed') },
  };
}

/** Emails each user their unread match alerts, at most once a day. */
export function sendMatchEmails(context: Context): Promise<void> {
  return sendDigestEmails(context, {
    list: 'matches',
    condition: eq(notifications.type, 'task_match'),
    nextEmailKey: 'nextMatchEmailAt',
    minIntervalMs: DAY_MS,
    buildContent,
  });
}
