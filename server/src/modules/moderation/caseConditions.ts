import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { collaborations, reports } from '../../db/schema/index.ts';
import type { UserIdExpression } from '../../db/visibility.ts';

/** A literal target, or a table that has the target columns. */
interface TargetExpression {
  targetType: string | SQLWrapper;
  targetId: string | SQLWrapper;
}

export function isSameTarget(left: TargetExpression, right: TargetExpression): SQL {
  return sql`(${left.targetType} = ${right.targetType} and ${left.targetId} = ${right.targetId})`;
}

/**
 * The user is a party to the target, and so may not moderate it. Reporting does not make a party,
 * except that only the other party can read, and so report, a message or a proposal. A task's
 * collaborator is a party, since hiding the task also hides their agreement's deliverables.
 */
export function isOwnCase(userId: UserIdExpression, target: TargetExpression): SQL {
  return sql`exists (
    select from ${reports} own
    where own.target_type = ${target.targetType} and own.target_id = ${target.targetId}
      and (${userId}::uuid in (
        own.target_user_id,
        own.affected_user_id,
        case when own.target_type in ('message', 'proposal') then own.reporter_id end)
        or own.target_type = 'task' and own.target_id = any(array(
          select collaboration.task_id from ${collaborations} collaboration
          where collaboration.collaborator_id = ${userId}::uuid))))`;
}
