import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { getFirstRow } from '../../db/database.ts';
import { consumeRateLimit } from '../../db/rateLimits.ts';
import {
  collaborations,
  reports,
  type CollaborationRow,
  type ReportRow,
} from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import { assertAllowed } from '../../policy.ts';
import { closeAsDelivered } from '../collaborations/cancelCollaboration.ts';
import { collaborationPolicy } from '../collaborations/collaborationPolicy.ts';
import { getStatementDeadline } from '../collaborations/escalation.ts';
import { listMilestones } from '../collaborations/getMilestones.ts';
import {
  lockCollaborationAsMember,
  lockTaskAndCollaboration,
  updateLockedCollaboration,
} from '../collaborations/lockCollaboration.ts';
import { getMemberIds, publishCollaborationChange } from '../collaborations/members.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';
import { resolveNotifications } from '../notifications/resolveNotifications.ts';
import { isSameTarget } from './caseConditions.ts';
import { announceReport } from './createReport.ts';
import type { ModerationCase, Snapshot } from './schemas.ts';
import { buildSnapshot } from './snapshot.ts';

// The notifications here have no actorId, because a block must not keep a member from being heard.

async function getCollaborationRow({ db }: Context, id: string): Promise<CollaborationRow> {
  return getFirstRow(await db.select().from(collaborations).where(eq(collaborations.id, id)));
}

async function captureAgreement(
  context: Context,
  collaboration: CollaborationRow,
): Promise<Snapshot> {
  const { id, title, approach, terms, deliverables, dueDate, contributionRoles } = collaboration;
  const milestones = (await listMilestones(context, id))
    .map((milestone) => `${milestone.done ? '✓' : '○'} ${milestone.title}`)
    .join('\n');
  return {
    ...buildSnapshot(title, { approach, milestones }),
    agreement: { terms, deliverables, dueDate, contributionRoles },
  };
}

/** Asks staff about work that the owner has not confirmed. Returns the report's id. */
export function escalateCollaboration(
  context: Context,
  viewerId: string,
  collaborationId: string,
  details: string,
): Promise<string> {
  return runTransaction(context, async (context) => {
    const state = await lockCollaborationAsMember(context, viewerId, collaborationId);
    assertAllowed(collaborationPolicy, state, 'escalate');
    await consumeRateLimit(context, 'reports', viewerId);
    const { collaboration, now } = state;
    const report = getFirstRow(
      await context.db
        .insert(reports)
        .values({
          reporterId: viewerId,
          targetType: 'collaboration',
          targetId: collaborationId,
          targetUserId: collaboration.ownerId,
          affectedUserId: viewerId,
          reason: 'unconfirmed_delivery',
          details,
          snapshot: await captureAgreement(context, collaboration),
          createdAt: now,
        })
        .returning(),
    );
    await updateLockedCollaboration(context, collaborationId, { escalationId: report.id });
    await notifyUsers(context, [collaboration.ownerId], {
      type: 'collaboration_escalated',
      refId: collaborationId,
      taskId: collaboration.taskId,
    });
    await announceReport(context, report);
    await publishCollaborationChange(context, collaboration);
    return report.id;
  });
}

/** Records the owner's side, until staff decide. Sending the same text again changes nothing. */
export function giveStatement(
  context: Context,
  viewerId: string,
  collaborationId: string,
  details: string,
): Promise<void> {
  return runTransaction(context, async (context) => {
    const state = await lockCollaborationAsMember(context, viewerId, collaborationId);
    const { collaboration, escalation, now } = state;
    if (viewerId === collaboration.ownerId && escalation?.statement === details) {
      return;
    }
    assertAllowed(collaborationPolicy, state, 'give_statement');
    const report = getFirstRow(
      await context.db
        .update(reports)
        .set({ statement: details, statementAt: now })
        .where(
          and(
            isSameTarget(reports, { targetType: 'collaboration', targetId: collaborationId }),
            eq(reports.status, 'open'),
          ),
        )
        .returning(),
    );
    await resolveNotifications(context, {
      types: ['collaboration_escalated'],
      refIds: [collaborationId],
    });
    await announceReport(context, report);
    await publishCollaborationChange(context, collaboration);
  });
}

/** Applies a moderator's decision and tells both members. The caller holds the members' locks. */
export async function decideEscalation(
  context: Context,
  collaborationId: string,
  isDelivered: boolean,
): Promise<void> {
  const collaboration = await lockTaskAndCollaboration(
    context,
    await getCollaborationRow(context, collaborationId),
  );
  if (isDelivered) {
    await closeAsDelivered(context, collaboration);
  }
  await resolveNotifications(context, {
    types: ['collaboration_escalated'],
    refIds: [collaborationId],
  });
  await notifyUsers(context, getMemberIds(collaboration), {
    type: isDelivered ? 'collaboration_delivered' : 'escalation_dismissed',
    refId: collaborationId,
    taskId: collaboration.taskId,
  });
  await publishCollaborationChange(context, collaboration);
}

/** Returns what a moderator needs beside the snapshot, or null if `report` is no escalation. */
export async function findCaseEscalation(
  context: Context,
  report: ReportRow,
): Promise<ModerationCase['escalation']> {
  if (report.targetType !== 'collaboration') {
    return null;
  }
  const collaboration = await getCollaborationRow(context, report.targetId);
  const { cancelledAt, cancelledById, ownerId } = collaboration;
  return {
    confirmedAt: collaboration.collaboratorConfirmedAt?.toISOString() ?? null,
    remindedAt: collaboration.confirmationRemindedAt?.toISOString() ?? null,
    cancellation:
      cancelledAt && cancelledById
        ? { isByOwner: cancelledById === ownerId, createdAt: cancelledAt.toISOString() }
        : null,
    statementDeadline: getStatementDeadline(report).toISOString(),
    statement: report.statement,
    statementAt: report.statementAt?.toISOString() ?? null,
  };
}
