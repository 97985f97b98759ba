import type { TaskRow } from '../../db/schema/index.ts';
import type { Policy, Refusal } from '../../policy.ts';
import { reportPolicy } from '../users/reportPolicy.ts';
import type { ViewerProposal } from './viewerProposal.ts';

export const TASK_ACTIONS = [
  'propose',
  'tap',
  'ask',
  'save',
  'report',
  'invite',
  'edit',
  'close',
  'repost',
  'duplicate',
  'delete',
  'grant',
  'shareByLink',
] as const;

type TaskAction = (typeof TASK_ACTIONS)[number];

interface ActionRule {
  role: 'owner' | 'visitor';
  /** The status that the task must have; any status if absent. */
  status?: 'open' | 'closed';
  allowsHidden?: true;
}

const ACTION_RULES: Record<Exclude<TaskAction, 'report'>, ActionRule> = {
  propose: { role: 'visitor', status: 'open' },
  tap: { role: 'visitor', status: 'open' },
  ask: { role: 'visitor', status: 'open' },
  save: { role: 'visitor' },
  invite: { role: 'owner', status: 'open' },
  edit: { role: 'owner', status: 'open' },
  close: { role: 'owner', status: 'open', allowsHidden: true },
  repost: { role: 'owner', status: 'closed' },
  duplicate: { role: 'owner' },
  delete: { role: 'owner', allowsHidden: true },
  shareByLink: { role: 'owner' },
  grant: { role: 'owner', allowsHidden: true },
};

type TaskState = Pick<TaskRow, 'id' | 'ownerId' | 'status' | 'hiddenAt'>;

/** A task with what the rules need to know about the viewer. */
export type ViewedTask<Task extends TaskState = TaskState> = Task & {
  viewerId: string;
  viewerProposal: ViewerProposal | null;
  /** In any status. Always false for a viewer other than the owner. */
  hasCollaboration: boolean;
};

export const TASK_NOT_OPEN: Refusal = {
  code: 'task_not_open',
  userMessage: 'This task is no longer open',
};

function findTaskRefusal(task: ViewedTask, action: TaskAction): Refusal | undefined {
  const { viewerId, ownerId, viewerProposal } = task;
  if (action === 'report') {
    return reportPolicy.findRefusal({ viewerId, authorId: ownerId }, action);
  }
  const rule = ACTION_RULES[action];
  if (rule.role === 'owner' && viewerId !== ownerId) {
    return { code: 'forbidden', userMessage: 'Only the task’s owner can do this' };
  }
  if (rule.role === 'visitor' && viewerId === ownerId) {
    return { code: 'forbidden', userMessage: 'You can’t do this on your own task' };
  }
  if (rule.status === 'open' && task.status !== 'open') {
    return TASK_NOT_OPEN;
  }
  if (rule.status === 'closed' && task.status !== 'closed') {
    return { code: 'conflict', userMessage: 'Only a closed task can be posted again' };
  }
  if (task.hiddenAt && !rule.allowsHidden) {
    return { code: 'conflict', userMessage: 'This task was hidden by Etal staff' };
  }
  if (action === 'delete' && task.hasCollaboration) {
    return { code: 'conflict', userMessage: 'A task that had a collaboration can’t be deleted' };
  }
  if (action === 'propose' && viewerProposal?.status === 'pending') {
    return { code: 'conflict', userMessage: 'You already have a pending proposal on this task' };
  }
  if (action === 'propose' && viewerProposal?.declineCause === 'owner') {
    return { code: 'forbidden', userMessage: 'The owner declined your proposal on this task' };
  }
  return undefined;
}

export const taskPolicy: Policy<ViewedTask, TaskAction> = {
  actions: TASK_ACTIONS,
  findRefusal: findTaskRefusal,
  describeState: ({ id, status }) => `task ${id} with status "${status}"`,
};
