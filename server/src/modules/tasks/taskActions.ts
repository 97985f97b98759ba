import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { lockActor, lockTask } from '../../db/locks.ts';
import { tasks, type TaskRow } from '../../db/schema/index.ts';
import { isTaskVisible } from '../../db/visibility.ts';
import { ApiError, createNotFoundError } from '../../errors.ts';
import { selectViewerProposal, type ViewerProposal } from './viewerProposal.ts';

interface ActionRule {
  role: 'owner' | 'visitor';
  /** The status that the task must have; any status if absent. */
  status?: 'open' | 'closed';
  allowsHidden?: true;
}

const ACTION_RULES = {
  propose: { role: 'visitor', status: 'open' },
  tap: { role: 'visitor', status: 'open' },
  ask: { role: 'visitor', status: 'open' },
  save: { role: 'visitor' },
  report: { role: 'visitor' },
  invite: { role: 'owner', status: 'open' },
  edit: { role: 'owner', status: 'open' },
  close: { role: 'owner', status: 'open', allowsHidden: true },
  repost: { role: 'owner', status: 'closed' },
} satisfies Record<string, ActionRule>;

export type TaskAction = keyof typeof ACTION_RULES;

export const TASK_ACTIONS = Object.keys(ACTION_RULES) as [TaskAction, ...TaskAction[]];

type TaskState = Pick<TaskRow, 'id' | 'ownerId' | 'status' | 'hiddenAt'>;

/** A task with what the rules need to know about the viewer. */
export type ViewedTask<Task extends TaskState = TaskState> = Task & {
  viewerProposal: ViewerProposal | null;
};

const REFUSALS = {
  notOwner: { code: 'forbidden', message: 'Only the task’s owner can do this' },
  ownTask: { code: 'forbidden', message: 'You can’t do this on your own task' },
  notOpen: { code: 'task_not_open', message: 'This task is no longer open' },
  notClosed: { code: 'conflict', message: 'Only a closed task can be posted again' },
  hidden: { code: 'conflict', message: 'This task was hidden by Etal staff' },
  proposalPending: {
    code: 'conflict',
    message: 'You already have a pending proposal on this task',
  },
  proposalDeclined: { code: 'forbidden', message: 'The owner declined your proposal on this task' },
} as const;

type Refusal = keyof typeof REFUSALS;

function findRefusal(task: ViewedTask, viewerId: string, action: TaskAction): Refusal | undefined {
  const rule: ActionRule = ACTION_RULES[action];
  const isOwner = task.ownerId === viewerId;
  if (isOwner !== (rule.role === 'owner')) {
    return isOwner ? 'ownTask' : 'notOwner';
  }
  if (rule.status && task.status !== rule.status) {
    return rule.status === 'open' ? 'notOpen' : 'notClosed';
  }
  if (task.hiddenAt && !rule.allowsHidden) {
    return 'hidden';
  }
  if (action === 'propose' && task.viewerProposal?.status === 'pending') {
    return 'proposalPending';
  }
  if (action === 'propose' && task.viewerProposal?.declineCause === 'owner') {
    return 'proposalDeclined';
  }
  return undefined;
}

function createRefusalError(task: TaskState, refusal: Refusal): ApiError {
  return new ApiError(REFUSALS[refusal].code, REFUSALS[refusal].message, {
    detail: `task ${task.id} with status "${task.status}" refused the action: ${refusal}`,
  });
}

export function getAllowedTaskActions(task: ViewedTask, viewerId: string): TaskAction[] {
  return TASK_ACTIONS.filter((action) => findRefusal(task, viewerId, action) === undefined);
}

export function assertTaskAction(task: ViewedTask, viewerId: string, action: TaskAction): void {
  const refusal = findRefusal(task, viewerId, action);
  if (refusal) {
    throw createRefusalError(task, refusal);
  }
}

export function assertTaskOpen(task: TaskState): void {
  if (task.status !== 'open') {
    throw createRefusalError(task, 'notOpen');
  }
}

/** Reads a task without locking it. Throws a 404 if the viewer may not see it. */
export async function getVisibleTask(
  context: Context,
  viewerId: string,
  taskId: string,
): Promise<ViewedTask<TaskRow>> {
  const [row] = await context.db
    .select({ task: tasks, viewerProposal: selectViewerProposal(viewerId) })
    .from(tasks)
    .where(and(eq(tasks.id, taskId), isTaskVisible(viewerId)));
  if (!row) {
    throw createNotFoundError('task', taskId);
  }
  return { ...row.task, viewerProposal: row.viewerProposal };
}

/**
 * Locks the viewer, the task's owner and `otherUserIds`, then the task. Call it first in a
 * transaction, in place of `lockActor`. Throws a 404 if the viewer may not see the task.
 */
export async function lockVisibleTask(
  context: Context,
  viewerId: string,
  taskId: string,
  otherUserIds: string[] = [],
): Promise<ViewedTask<TaskRow>> {
  const { ownerId } = await getVisibleTask(context, viewerId, taskId);
  await lockActor(context, viewerId, [ownerId, ...otherUserIds]);
  await lockTask(context, taskId);
  // A block, a suspension or a proposal may have committed while the locks were awaited.
  return getVisibleTask(context, viewerId, taskId);
}
