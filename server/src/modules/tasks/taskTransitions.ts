import type { TaskRow } from '../../db/schema/index.ts';
import type { NotificationType } from '../notifications/notificationTypes.ts';
import type { DeclineCause } from './endPendingProposals.ts';

export interface ProposalDecline {
  cause: Exclude<DeclineCause, 'owner'>;
  notification: NotificationType;
}

export interface TaskTransition {
  from: TaskRow['status'];
  to: TaskRow['status'];
  /** The other columns of the task that the transition sets. */
  changes?: Partial<Pick<TaskRow, 'overdueRemindedAt'>>;
  /** Declines the pending proposals with `cause`, and sends their proposers `notification`. */
  decline?: ProposalDecline;
  ownerNotification?: NotificationType;
  /** Sent to those whom an earlier transition declined and who may propose again. */
  formerProposerNotification?: NotificationType;
}

/** Every change of a task's status, with what follows from it. `changeTaskStatus` applies them. */
export const TASK_TRANSITIONS = {
  /** The owner closes the task or deletes their account. */
  close: {
    from: 'open',
    to: 'closed',
    decline: { cause: 'task_closed', notification: 'task_closed' },
  },
  /** The owner deletes the task. */
  delete: {
    from: 'open',
    to: 'closed',
    decline: { cause: 'task_closed', notification: 'task_deleted' },
  },
  /** The task stayed overdue after its reminder. */
  expire: {
    from: 'open',
    to: 'closed',
    decline: { cause: 'task_closed', notification: 'task_closed' },
    ownerNotification: 'task_expired',
  },
  /** The owner accepts a proposal. */
  start: {
    from: 'open',
    to: 'in_progress',
    decline: { cause: 'other_accepted', notification: 'proposal_declined' },
  },
  /** The owner accepts a proposal and publishes a copy of the task. */
  startAndRepublish: {
    from: 'open',
    to: 'in_progress',
    decline: { cause: 'other_accepted', notification: 'task_republished' },
  },
  /** Both members confirm the collaboration. */
  complete: { from: 'in_progress', to: 'completed' },
  /** A member cancels the collaboration. */
  reopen: {
    from: 'in_progress',
    to: 'open',
    changes: { overdueRemindedAt: null },
    formerProposerNotification: 'task_reopened',
  },
  /** The collaboration ends unconfirmed and the task is not offered again. */
  terminate: { from: 'in_progress', to: 'closed' },
} satisfies Record<string, TaskTransition>;

export type TaskTransitionName = keyof typeof TASK_TRANSITIONS;
