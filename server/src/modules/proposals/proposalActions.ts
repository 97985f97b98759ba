import type { ProposalRow } from '../../db/schema/index.ts';
import { ApiError } from '../../errors.ts';
import { assertTaskOpen, getAllowedTaskActions, type ViewedTask } from '../tasks/taskActions.ts';

type ProposalStatus = ProposalRow['status'];

interface ActionRule {
  roles: ('owner' | 'proposer')[];
  statuses: ProposalStatus[];
  /** Refused if the proposal is hidden, or the task is hidden or unavailable to the viewer. */
  requiresVisibility?: true;
}

const ACTION_RULES = {
  accept: { roles: ['owner'], statuses: ['pending'], requiresVisibility: true },
  decline: { roles: ['owner'], statuses: ['pending'] },
  edit: { roles: ['proposer'], statuses: ['pending'], requiresVisibility: true },
  withdraw: { roles: ['proposer'], statuses: ['pending'] },
  resend: { roles: ['proposer'], statuses: ['declined', 'withdrawn'], requiresVisibility: true },
  message: { roles: ['owner', 'proposer'], statuses: ['pending'], requiresVisibility: true },
  report: { roles: ['owner'], statuses: ['pending', 'accepted', 'declined', 'withdrawn'] },
} satisfies Record<string, ActionRule>;

export type ProposalAction = keyof typeof ACTION_RULES;

export const PROPOSAL_ACTIONS = Object.keys(ACTION_RULES) as [ProposalAction, ...ProposalAction[]];

const STATUS_MESSAGES: Record<ProposalStatus, string> = {
  pending: 'This proposal is still pending',
  accepted: 'This proposal was accepted',
  declined: 'This proposal was declined',
  withdrawn: 'This proposal was withdrawn',
};

/** A proposal that the viewer may read, so the viewer is its proposer or the task's owner. */
export interface ProposalState {
  proposal: Pick<ProposalRow, 'id' | 'proposerId' | 'status' | 'hiddenAt'>;
  task: ViewedTask;
  isTaskVisible: boolean;
}

function findRefusal(
  state: ProposalState,
  viewerId: string,
  action: ProposalAction,
): 'role' | 'status' | 'visibility' | undefined {
  const { proposal, task, isTaskVisible } = state;
  const rule: ActionRule = ACTION_RULES[action];
  if (!rule.roles.includes(proposal.proposerId === viewerId ? 'proposer' : 'owner')) {
    return 'role';
  }
  if (!rule.statuses.includes(proposal.status)) {
    return 'status';
  }
  if (rule.requiresVisibility && (!isTaskVisible || task.hiddenAt || proposal.hiddenAt)) {
    return 'visibility';
  }
  return undefined;
}

export function getAllowedProposalActions(
  state: ProposalState,
  viewerId: string,
): ProposalAction[] {
  // Resending creates a new proposal, so the task's rule applies as well.
  const canPropose = getAllowedTaskActions(state.task, viewerId).includes('propose');
  return PROPOSAL_ACTIONS.filter(
    (action) =>
      findRefusal(state, viewerId, action) === undefined && (action !== 'resend' || canPropose),
  );
}

export function assertProposalAction(
  state: ProposalState,
  viewerId: string,
  action: ProposalAction,
): void {
  const { id, status } = state.proposal;
  switch (findRefusal(state, viewerId, action)) {
    case 'role':
      throw new ApiError('forbidden', `You can’t ${action} this proposal`, {
        detail: `user ${viewerId} has no role that may ${action} proposal ${id}`,
      });
    case 'status':
      if (status === 'declined') {
        assertTaskOpen(state.task);
      }
      throw new ApiError('conflict', STATUS_MESSAGES[status], {
        detail: `proposal ${id} has status "${status}", expected "${ACTION_RULES[action].statuses.join('" or "')}"`,
      });
    case 'visibility':
      throw new ApiError('conflict', 'This proposal or its task is no longer available', {
        detail: `proposal ${id} or task ${state.task.id} is hidden from user ${viewerId}`,
      });
  }
}
