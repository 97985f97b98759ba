import { isDeepStrictEqual } from 'node:util';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { proposals, tasks, type TaskRow } from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import { canReadPrivateDetails } from '../../db/visibility.ts';
import { assertAllowed } from '../../policy.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';
import { resolveNotifications } from '../notifications/resolveNotifications.ts';
import { publishTaskChanges } from './publishTaskChanges.ts';
import type { UpdateTaskRequest } from './schemas.ts';
import { setTaskFiles } from './taskFiles.ts';
import { assertValidTimeline, resolveTaskColumns, respellTaskTags } from './taskInput.ts';
import { taskPolicy } from './taskPolicy.ts';
import { lockVisibleTask } from './visibleTask.ts';

function hasChanges(task: TaskRow, columns: Partial<TaskRow>): boolean {
  return Object.entries(columns).some(
    ([name, value]) =>
      value !== undefined && !isDeepStrictEqual(value, task[name as keyof TaskRow]),
  );
}

/** An edit of the private details and private files alone concerns only those who can read them. */
async function notifyPendingProposers(
  context: Context,
  task: TaskRow,
  isPrivateEdit: boolean,
): Promise<void> {
  const rows = await context.db
    .select({ proposerId: proposals.proposerId })
    .from(proposals)
    .innerJoin(tasks, eq(tasks.id, proposals.taskId))
    .where(
      and(
        eq(proposals.taskId, task.id),
        eq(proposals.status, 'pending'),
        isPrivateEdit ? canReadPrivateDetails(proposals.proposerId) : undefined,
      ),
    );
  const proposerIds = rows.map((row) => row.proposerId);
  await notifyUsers(context, proposerIds, {
    type: 'task_edited',
    refId: task.id,
    actorId: task.ownerId,
    taskId: task.id,
  });
}

/** The request only turns the public page on or off, which changes nothing for members. */
function isLinkSwitch(task: TaskRow, { visibility, ...others }: UpdateTaskRequest): boolean {
  const isListed = (value?: TaskRow['visibility']): boolean =>
    value === 'members' || value === 'link';
  return Object.keys(others).length === 0 && isListed(task.visibility) && isListed(visibility);
}

/** A request that changes nothing, such as a retry, notifies nobody. */
export function updateTask(
  context: Context,
  viewerId: string,
  taskId: string,
  { files, ...request }: UpdateTaskRequest,
): Promise<void> {
  return runTransaction(context, async (context) => {
    const task = await lockVisibleTask(context, viewerId, taskId);
    if (files === undefined && isLinkSwitch(task, request)) {
      assertAllowed(taskPolicy, task, 'shareByLink');
      await context.db
        .update(tasks)
        .set({ visibility: request.visibility })
        .where(eq(tasks.id, taskId));
      await publishTaskChanges(context, [taskId]);
      return;
    }
    assertAllowed(taskPolicy, task, 'edit');
    const { startDate = task.startDate, dueDate = task.dueDate } = request;
    assertValidTimeline(context.clock.now(), { startDate, dueDate }, task);

    const columns = await resolveTaskColumns(context, request);
    const fileChanges = await setTaskFiles(context, viewerId, taskId, files);
    await respellTaskTags(context, viewerId, request);
    if (fileChanges === 'none' && !hasChanges(task, columns)) {
      return;
    }
    const isPrivateEdit =
      fileChanges !== 'open' && !hasChanges(task, { ...columns, privateDetails: undefined });
    // A new version refuses the proposals being written, also of users who could see no difference.
    const version = isPrivateEdit ? task.version : task.version + 1;
    const overdueRemindedAt = dueDate === task.dueDate ? task.overdueRemindedAt : null;
    await context.db
      .update(tasks)
      .set({ ...columns, overdueRemindedAt, version })
      .where(eq(tasks.id, taskId));
    if (dueDate !== task.dueDate) {
      await resolveNotifications(context, { types: ['task_overdue'], refIds: [taskId] });
    }
    await notifyPendingProposers(context, task, isPrivateEdit);
    await publishTaskChanges(context, [taskId]);
  });
}
