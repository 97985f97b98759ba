import { sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { invitations, proposals, questions, tasks } from '../../db/schema/index.ts';
import { isUnblocked } from '../../db/visibility.ts';
import { publishChanges } from '../../realtime/events.ts';

/**
 * Tells the parties of each task that it has changed: its owner, and those of its proposers, askers
 * and invitees who have no block with the owner.
 */
export async function publishTaskChanges(context: Context, taskIds: string[]): Promise<void> {
  const { rows } = await context.db.execute<{ id: string; userIds: string[] }>(sql`
    select ${tasks.id}, array_agg(party.id) as "userIds"
    from ${tasks}, lateral (
      select ${tasks.ownerId}
      union select ${proposals.proposerId} from ${proposals} where ${proposals.taskId} = ${tasks.id}
      union select ${questions.askerId} from ${questions} where ${questions.taskId} = ${tasks.id}
      union select ${invitations.userId} from ${invitations} where ${invitations.taskId} = ${tasks.id}
    ) party (id)
    where ${tasks.id} = any(${sql.param(taskIds)}) and ${isUnblocked(tasks.ownerId, sql`party.id`)}
    group by ${tasks.id}`);
  await publishChanges(
    context,
    rows.map((row) => ({ resource: 'task', ...row })),
  );
}
