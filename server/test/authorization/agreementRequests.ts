import { proposeAmendment } from '../../src/modules/collaborations/amendments/proposeAmendment.ts';
import { resolveAmendment } from '../../src/modules/collaborations/amendments/resolveAmendment.ts';
import { submitReview } from '../../src/modules/collaborations/reviews/writeReview.ts';
import { escalateCollaboration } from '../../src/modules/moderation/escalations.ts';
import {
  AMENDMENT_INPUT,
  cancelAfterDelivery,
  REVIEW_INPUT,
  STATEMENT_INPUT,
} from '../collaborationFixtures.ts';
import type { OperationId } from './expectedStatuses.ts';
import type { RequestBuilder } from './requests.ts';

/** The owner proposes the amendment. */
const buildAmendmentRequest: RequestBuilder = async ({
  context,
  users,
  activeCollaborationId,
}) => ({
  path: {
    id: await proposeAmendment(context, users.owner.id, activeCollaborationId, AMENDMENT_INPUT),
  },
});

const buildEscalationRequest: RequestBuilder = async ({
  context,
  users,
  activeCollaborationId: id,
}) => {
  await cancelAfterDelivery(context, {
    id,
    ownerId: users.owner.id,
    collaboratorId: users.member.id,
  });
  return { path: { id }, body: STATEMENT_INPUT };
};

/** The requests of amendments, escalations and replies to reviews. */
export const AGREEMENT_REQUEST_BUILDERS: Partial<Record<OperationId, RequestBuilder>> = {
  listAmendments: async ({ context, users, activeCollaborationId: id }) => {
    // Withdrawn, so that the builder can run again on the same rows.
    const amendmentId = await proposeAmendment(context, users.owner.id, id, AMENDMENT_INPUT);
    await resolveAmendment(context, users.owner.id, amendmentId, 'withdraw');
    return { path: { id } };
  },
  proposeAmendment: ({ activeCollaborationId: id }) => ({ path: { id }, body: AMENDMENT_INPUT }),
  acceptAmendment: buildAmendmentRequest,
  declineAmendment: buildAmendmentRequest,
  withdrawAmendment: buildAmendmentRequest,
  escalateCollaboration: buildEscalationRequest,
  giveStatement: async (inputs) => {
    const { context, users, activeCollaborationId } = inputs;
    const request = await buildEscalationRequest(inputs);
    await escalateCollaboration(context, users.member.id, activeCollaborationId, 'All sent.');
    return request;
  },
  replyToReview: async ({ context, users, completedCollaborationId }) => {
    await submitReview(context, users.owner.id, completedCollaborationId, REVIEW_INPUT);
    const id = await submitReview(context, users.member.id, completedCollaborationId, REVIEW_INPUT);
    return { path: { id }, body: { body: 'Thank you for the careful work.' } };
  },
};
