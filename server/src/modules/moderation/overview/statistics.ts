import { sql } from 'drizzle-orm';
import type { Context } from '../../../context.ts';
import { getFirstRow } from '../../../db/database.ts';
import { collaborations, proposals, tasks, users } from '../../../db/schema/index.ts';
import { addMilliseconds, DAY_MS } from '../../../utils/time.ts';
import type { SignUpWeek, TaskStatistics } from './schemas.ts';

const WEEK_MS = 7 * DAY_MS;
const TASK_WINDOW_MS = 30 * DAY_MS;
const SIGN_UP_WEEK_COUNT = 8;

/**
 * Follows the tasks that were posted in the window, except hidden ones. The share leaves out tasks
 * younger than a week, whose outcome is not yet known.
 */
export async function getTaskStatistics({ db, clock }: Context): Promise<TaskStatistics> {
  const now = clock.now();
  const { rows } = await db.execute<TaskStatistics>(sql`
    with posted as materialized (
      select
        ${tasks.createdAt} <= ${addMilliseconds(now, -WEEK_MS)} as is_week_old,
        (select min(${proposals.createdAt}) from ${proposals} where ${proposals.taskId} = ${tasks.id})
          - ${tasks.createdAt} as proposal_delay,
        ${tasks.id} in (select ${collaborations.taskId} from ${collaborations}) as is_accepted,
        ${tasks.status} = 'completed' as is_completed
      from ${tasks}
      where ${tasks.createdAt} > ${addMilliseconds(now, -TASK_WINDOW_MS)} and ${tasks.hiddenAt} is null)
    select
      count(*)::int as "postedCount",
      (count(*) filter (where proposal_delay is not null or is_accepted))::int as "proposedToCount",
      (count(*) filter (where is_accepted))::int as "acceptedCount",
      (count(*) filter (where is_completed))::int as "completedCount",
      (avg((proposal_delay <= interval '7 days' is true)::int) filter (where is_week_old))::float8
        as "shareProposedWithinWeek",
      extract(epoch from percentile_cont(0.5) within group (order by proposal_delay))::float8
        as "medianSecondsToFirstProposal"
    from posted`);
  return getFirstRow(rows);
}

export async function listSignUpWeeks({ db, clock }: Context): Promise<SignUpWeek[]> {
  const lastWeek = sql`date_trunc('week', ${clock.now()}::timestamptz at time zone 'UTC')`;
  const firstWeek = sql`(${lastWeek} - make_interval(weeks => ${SIGN_UP_WEEK_COUNT - 1}))`;
  const { rows } = await db.execute<SignUpWeek>(sql`
    select to_char(week, 'YYYY-MM-DD') as "startDate", coalesce(user_count, 0) as "userCount"
    from generate_series(${firstWeek}, ${lastWeek}, interval '1 week') week
    left join (
      select date_trunc('week', ${users.createdAt} at time zone 'UTC') as week, count(*)::int as user_count
      from ${users} where ${users.createdAt} >= ${firstWeek} at time zone 'UTC'
      group by 1) sign_ups using (week)
    order by week`);
  return rows;
}
