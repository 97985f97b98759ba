import type { Context } from '../../../context.ts';
import type { AmendmentRow, CollaborationRow } from '../../../db/schema/index.ts';
import { runTransaction } from '../../../db/transaction.ts';
import { assertAllowed } from '../../../policy.ts';
import { notifyUsers } from '../../notifications/notifyUsers.ts';
import { closeEscalation } from '../closeEscalation.ts';
import { setConfirmation } from '../confirmCompletion.ts';
import { lockCollaborationAsMember, updateLockedCollaboration } from '../lockCollaboration.ts';
import { getMemberIds, hasConfirmed, publishCollaborationChange } from '../members.ts';
import { amendmentPolicy } from './amendmentPolicy.ts';
import { endPendingAmendment } from './endAmendment.ts';
import { getAmendmentRow } from './getAmendments.ts';

const STATUS_BY_ACTION = {
  accept: 'accepted',
  decline: 'declined',
  withdraw: 'withdrawn',
} as const;

export type AmendmentResolution = keyof typeof STATUS_BY_ACTION;

async function applyAmendment(
  context: Context,
  collaboration: CollaborationRow,
  amendment: AmendmentRow,
): Promise<void> {
  await updateLockedCollaboration(context, collaboration.id, {
    terms: amendment.terms ?? collaboration.terms,
    deliverables: amendment.deliverables ?? collaboration.deliverables,
    dueDate: amendment.dueDate ?? collaboration.dueDate,
    contributionRoles: amendment.contributionRoles ?? collaboration.contributionRoles,
  });
  // Staff must not decide on an agreement that has been replaced.
  await closeEscalation(context, collaboration);
  const confirmerId = getMemberIds(collaboration).find((id) => hasConfirmed(collaboration, id));
  // A confirmation says that the previous deliverables are done.
  if (confirmerId && amendment.deliverables !== null) {
    await setConfirmation(context, collaboration, confirmerId, null);
  }
}

/** Accepts, declines or withdraws an amendment. A repeat changes nothing. */
export function resolveAmendment(
  context: Context,
  viewerId: string,
  amendmentId: string,
  action: AmendmentResolution,
): Promise<void> {
  return runTransaction(context, async (context) => {
    const { collaborationId } = await getAmendmentRow(context, viewerId, amendmentId);
    const { collaboration } = await lockCollaborationAsMember(context, viewerId, collaborationId);
    const amendment = await getAmendmentRow(context, viewerId, amendmentId);
    const status = STATUS_BY_ACTION[action];
    const isRepeat = amendment.status === status;
    // A repeat is checked as if it were the first request, so the wrong member is still refused.
    const state = {
      amendment: isRepeat ? { ...amendment, status: 'pending' as const } : amendment,
      viewerId,
    };
    assertAllowed(amendmentPolicy, state, action);
    if (isRepeat) {
      return;
    }

    await endPendingAmendment(context, collaborationId, status);
    if (status === 'accepted') {
      await applyAmendment(context, collaboration, amendment);
    }
    if (status !== 'withdrawn') {
      await notifyUsers(context, [amendment.proposerId], {
        type: `amendment_${status}`,
        refId: collaborationId,
        taskId: collaboration.taskId,
        actorId: viewerId,
      });
    }
    await publishCollaborationChange(context, collaboration);
  });
}
