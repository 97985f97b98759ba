import type { AmendmentRow } from '../../../db/schema/index.ts';
import type { Policy, Refusal } from '../../../policy.ts';
import { reportPolicy } from '../../users/reportPolicy.ts';

//   pending ── the other member answers ──> accepted or declined
//   pending ── its proposer withdraws it ─> withdrawn
//   pending ── the collaboration ends, or staff hide it ─> lapsed

export const AMENDMENT_ACTIONS = ['accept', 'decline', 'withdraw', 'report'] as const;

type AmendmentAction = (typeof AMENDMENT_ACTIONS)[number];

/** An amendment, and whether staff have hidden a source of the agreement that it quotes. */
export interface AmendmentRecord extends AmendmentRow {
  isTaskHidden: boolean;
  isProposalHidden: boolean;
}

export const HIDDEN_AGREEMENT_MESSAGE =
  'The agreement can’t change while Etal staff have hidden part of it';

interface AmendmentState {
  amendment: AmendmentRecord;
  viewerId: string;
}

const MESSAGE_BY_STATUS = {
  accepted: 'This change has already been agreed',
  declined: 'This change was declined',
  withdrawn: 'This change was withdrawn',
  lapsed: 'This change has lapsed',
};

function findAmendmentRefusal(
  {
    amendment: { proposerId, status, hiddenAt, isTaskHidden, isProposalHidden },
    viewerId,
  }: AmendmentState,
  action: AmendmentAction,
): Refusal | undefined {
  if (action === 'report') {
    return hiddenAt
      ? { code: 'conflict', userMessage: 'Etal staff have already hidden this' }
      : reportPolicy.findRefusal({ viewerId, authorId: proposerId }, action);
  }
  const isProposer = proposerId === viewerId;
  if (action === 'withdraw' && !isProposer) {
    return {
      code: 'forbidden',
      userMessage: 'Only the person who proposed a change can withdraw it',
    };
  }
  if (action !== 'withdraw' && isProposer) {
    return { code: 'forbidden', userMessage: 'You can’t answer a change that you proposed' };
  }
  if (status !== 'pending') {
    return { code: 'conflict', userMessage: MESSAGE_BY_STATUS[status] };
  }
  return action === 'accept' && (isTaskHidden || isProposalHidden)
    ? { code: 'conflict', userMessage: HIDDEN_AGREEMENT_MESSAGE }
    : undefined;
}

export const amendmentPolicy: Policy<AmendmentState, AmendmentAction> = {
  actions: AMENDMENT_ACTIONS,
  findRefusal: findAmendmentRefusal,
  describeState: ({ amendment: { id, status } }) => `amendment ${id} with status "${status}"`,
};
