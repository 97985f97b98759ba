import type { ProposalRow } from '../../db/schema/index.ts';
import type { Policy, Refusal } from '../../policy.ts';
import { TASK_NOT_OPEN, taskPolicy, type ViewedTask } from '../tasks/taskPolicy.ts';
import { reportPolicy } from '../users/reportPolicy.ts';

type ProposalStatus = ProposalRow['status'];

export const PROPOSAL_ACTIONS = [
  'accept',
  'decline',
  'edit',
  'withdraw',
  'resend',
  'message',
  'report',
] as const;

type ProposalAction = (typeof PROPOSAL_ACTIONS)[number];

interface ActionRule {
  roles: ('owner' | 'proposer')[];
  statuses: ProposalStatus[];
  /** Refused if the proposal is hidden, or the task is hidden or unavailable to the viewer. */
  requiresVisibility?: true;
}

const ACTION_RULES: Record<Exclude<ProposalAction, 'report'>, ActionRule> = {
  accept: { roles: ['owner'], statuses: ['pending'], requiresVisibility: true },
  decline: { roles: ['owner'], statuses: ['pending'] },
  edit: { roles: ['proposer'], statuses: ['pending'], requiresVisibility: true },
  withdraw: { roles: ['proposer'], statuses: ['pending'] },
  resend: { roles: ['proposer'], statuses: ['declined', 'withdrawn'], requiresVisibility: true },
  message: { roles: ['owner', 'proposer'], statuses: ['pending'], requiresVisibility: true },
};

const STATUS_MESSAGES: Record<ProposalStatus, string> = {
  pending: 'This proposal is still pending',
  accepted: 'This proposal was accepted',
  declined: 'This proposal was declined',
  withdrawn: 'This proposal was withdrawn',
};

/** A proposal that the viewer may read, so the viewer is its proposer or the task's owner. */
interface ProposalState {
  proposal: Pick<ProposalRow, 'id' | 'proposerId' | 'status' | 'hiddenAt'>;
  task: ViewedTask;
  isTaskVisible: boolean;
}

function findProposalRefusal(
  { proposal, task, isTaskVisible }: ProposalState,
  action: ProposalAction,
): Refusal | undefined {
  const { viewerId } = task;
  if (action === 'report') {
    return reportPolicy.findRefusal({ viewerId, authorId: proposal.proposerId }, action);
  }
  const rule = ACTION_RULES[action];
  if (!rule.roles.includes(proposal.proposerId === viewerId ? 'proposer' : 'owner')) {
    return { code: 'forbidden', userMessage: `You can’t ${action} this proposal` };
  }
  if (!rule.statuses.includes(proposal.status)) {
    return proposal.status === 'declined' && task.status !== 'open'
      ? TASK_NOT_OPEN
      : { code: 'conflict', userMessage: STATUS_MESSAGES[proposal.status] };
  }
  if (rule.requiresVisibility && (!isTaskVisible || task.hiddenAt || proposal.hiddenAt)) {
    return { code: 'conflict', userMessage: 'This proposal or its task is no longer available' };
  }
  // Resending creates a new proposal, so the task's rule applies as well.
  return action === 'resend' ? taskPolicy.findRefusal(task, 'propose') : undefined;
}

export const proposalPolicy: Policy<ProposalState, ProposalAction> = {
  actions: PROPOSAL_ACTIONS,
  findRefusal: findProposalRefusal,
  describeState: ({ proposal }) => `proposal ${proposal.id} with status "${proposal.status}"`,
};
