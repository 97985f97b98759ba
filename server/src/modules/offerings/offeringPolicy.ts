import type { OfferingRow } from '../../db/schema/index.ts';
import type { Policy, Refusal } from '../../policy.ts';
import { reportPolicy } from '../users/reportPolicy.ts';

/** "request" has no route of its own: it is publishing a task that invites the owner. */
export const OFFERING_ACTIONS = ['request', 'report', 'edit', 'delete'] as const;

type OfferingAction = (typeof OFFERING_ACTIONS)[number];

interface OfferingState extends Pick<OfferingRow, 'id' | 'ownerId' | 'isAvailable' | 'hiddenAt'> {
  viewerId: string;
}

function findOfferingRefusal(
  { viewerId, ownerId, isAvailable, hiddenAt }: OfferingState,
  action: OfferingAction,
): Refusal | undefined {
  if (action === 'report') {
    return reportPolicy.findRefusal({ viewerId, authorId: ownerId }, action);
  }
  if (action === 'request') {
    return viewerId === ownerId || !isAvailable
      ? { code: 'conflict', userMessage: 'You can’t request this offer' }
      : undefined;
  }
  if (viewerId !== ownerId) {
    return { code: 'forbidden', userMessage: 'You can change only your own offers' };
  }
  if (action === 'edit' && hiddenAt) {
    return { code: 'conflict', userMessage: 'This offer was hidden by Etal staff' };
  }
  return undefined;
}

export const offeringPolicy: Policy<OfferingState, OfferingAction> = {
  actions: OFFERING_ACTIONS,
  findRefusal: findOfferingRefusal,
  describeState: ({ id }) => `offering ${id}`,
};
