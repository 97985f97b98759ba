import { inArray, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { users, type CollaborationRow } from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import { ApiError } from '../../errors.ts';
import { assertAllowed } from '../../policy.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';
import { resolveNotifications } from '../notifications/resolveNotifications.ts';
import { changeTaskStatus } from '../tasks/changeTaskStatus.ts';
import { endPendingAmendment } from './amendments/endAmendment.ts';
import { closeEscalation } from './closeEscalation.ts';
import { collaborationPolicy } from './collaborationPolicy.ts';
import { lockCollaborationAsMember, updateLockedCollaboration } from './lockCollaboration.ts';
import {
  CONFIRMATION_COLUMN_BY_ROLE,
  getMemberIds,
  getMemberRole,
  getPartnerId,
  hasConfirmed,
  publishCollaborationChange,
  publishMemberChanges,
} from './members.ts';

/** The owner's confirmation and the collaborator's withdrawal both settle an escalation. */
export async function setConfirmation(
  context: Context,
  collaboration: CollaborationRow,
  memberId: string,
  confirmedAt: Date | null,
): Promise<void> {
  await updateLockedCollaboration(context, collaboration.id, {
    [CONFIRMATION_COLUMN_BY_ROLE[getMemberRole(collaboration, memberId)]]: confirmedAt,
    confirmationReminderCount: 0,
    confirmationRemindedAt: null,
  });
  await closeEscalation(context, collaboration);
  await resolveNotifications(context, {
    types: ['confirmation_needed'],
    refIds: [collaboration.id],
    isRetracted: confirmedAt === null,
  });
  await publishCollaborationChange(context, collaboration);
}

async function completeLockedCollaboration(
  context: Context,
  collaboration: CollaborationRow,
  completedAt: Date,
): Promise<void> {
  const memberIds = getMemberIds(collaboration);
  await updateLockedCollaboration(context, collaboration.id, { status: 'completed', completedAt });
  await endPendingAmendment(context, collaboration.id, 'lapsed');
  await changeTaskStatus(context, [collaboration.taskId], 'complete');
  await context.db
    .update(users)
    .set({ completedCount: sql`${users.completedCount} + 1` })
    .where(inArray(users.id, memberIds));
  await resolveNotifications(context, { types: ['partner_suspended'], refIds: [collaboration.id] });
  await publishMemberChanges(context, collaboration);
}

/**
 * Records the viewer's confirmation; the second one completes the work. A repeat changes nothing.
 * With `isFinal` false, it refuses to be the second one.
 */
export function confirmCompletion(
  context: Context,
  viewerId: string,
  collaborationId: string,
  { isFinal }: { isFinal?: boolean } = {},
): Promise<void> {
  return runTransaction(context, async (context) => {
    const state = await lockCollaborationAsMember(context, viewerId, collaborationId);
    const { collaboration, now } = state;
    if (hasConfirmed(collaboration, viewerId) && collaboration.status !== 'cancelled') {
      return;
    }
    assertAllowed(collaborationPolicy, state, 'confirm');
    const partnerId = getPartnerId(collaboration, viewerId);
    const isComplete = hasConfirmed(collaboration, partnerId);
    if (isComplete && isFinal === false) {
      throw new ApiError('stale_version', 'Your partner has just confirmed, so yours is final.', {
        detail: `isFinal is false, but the partner has confirmed collaboration ${collaboration.id}`,
      });
    }

    await setConfirmation(context, collaboration, viewerId, now);
    if (isComplete) {
      await completeLockedCollaboration(context, collaboration, now);
    }
    await notifyUsers(context, [partnerId], {
      type: isComplete ? 'collaboration_completed' : 'confirmation_needed',
      refId: collaboration.id,
      taskId: collaboration.taskId,
      actorId: viewerId,
    });
  });
}

/** A repeat changes nothing. */
export function withdrawConfirmation(
  context: Context,
  viewerId: string,
  collaborationId: string,
): Promise<void> {
  return runTransaction(context, async (context) => {
    const state = await lockCollaborationAsMember(context, viewerId, collaborationId);
    const { collaboration } = state;
    if (!hasConfirmed(collaboration, viewerId)) {
      return;
    }
    assertAllowed(collaborationPolicy, state, 'withdraw_confirmation');
    await setConfirmation(context, collaboration, viewerId, null);
  });
}
