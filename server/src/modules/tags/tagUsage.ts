import { sql, type SQL } from 'drizzle-orm';
import { offerings, tags, tasks, users } from '../../db/schema/index.ts';

const MIN_CUSTOM_TAG_USER_COUNT = 3;

/** Whether a row of `tags` is suggested to everyone. */
export const isTagPublic = sql`(not ${tags.isCustom} or ${tags.userCount} >= ${MIN_CUSTOM_TAG_USER_COUNT})`;

/** Whether anyone but `userId` has a row of `tags`. It can scan tables, so test other conditions first. */
export function isTagUsedByOthers(userId: string): SQL {
  return sql`exists (
    select from ${users} holder where holder.id <> ${userId} and ${tags}.id = any(holder.tag_ids)
    union all
    select from ${offerings} offering where offering.owner_id <> ${userId} and ${tags}.id = any(offering.tag_ids)
    union all
    select from ${tasks} task where task.owner_id <> ${userId} and ${tags}.id = any(task.tag_ids))`;
}
