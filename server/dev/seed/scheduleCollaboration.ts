import { eq } from 'drizzle-orm';
import type { Context } from '../../src/context.ts';
import { getFirstRow } from '../../src/db/database.ts';
import { collaborations } from '../../src/db/schema/index.ts';
import { proposeAmendment } from '../../src/modules/collaborations/amendments/proposeAmendment.ts';
import { resolveAmendment } from '../../src/modules/collaborations/amendments/resolveAmendment.ts';
import { cancelCollaboration } from '../../src/modules/collaborations/cancelCollaboration.ts';
import { confirmCompletion } from '../../src/modules/collaborations/confirmCompletion.ts';
import { createMilestone } from '../../src/modules/collaborations/editMilestones.ts';
import { replyToReview } from '../../src/modules/collaborations/reviews/replyToReview.ts';
import { submitReview } from '../../src/modules/collaborations/reviews/writeReview.ts';
import { escalateCollaboration, giveStatement } from '../../src/modules/moderation/escalations.ts';
import { moderateCase } from '../../src/modules/moderation/moderateCase.ts';
import type { SeedAmendment, SeedCollaboration, SeedEscalation } from './data/types.ts';
import { scheduleMessages } from './scheduleMessages.ts';
import type { Timeline } from './Timeline.ts';

export interface CollaborationStart {
  collaborationId: string;
  owner: { id: string };
  daysAgo: number;
}

async function getConversationId({ db }: Context, collaborationId: string): Promise<string> {
  const rows = await db.select().from(collaborations).where(eq(collaborations.id, collaborationId));
  return getFirstRow(rows).conversationId;
}

function scheduleAmendment(
  timeline: Timeline,
  { proposer, daysAgo, dueInDays, resolution, ...input }: SeedAmendment,
  collaborationId: string,
): void {
  const dueDate = dueInDays === undefined ? undefined : timeline.getDate(dueInDays);
  timeline.schedule(daysAgo, async (context) => {
    const proposerId = timeline.getUser(proposer).id;
    const id = await proposeAmendment(context, proposerId, collaborationId, { ...input, dueDate });
    if (resolution) {
      timeline.schedule(resolution.daysAgo, (context) =>
        resolveAmendment(
          context,
          timeline.getUser(resolution.researcher).id,
          id,
          resolution.action,
        ),
      );
    }
  });
}

function scheduleEscalation(
  timeline: Timeline,
  { collaborator, daysAgo, details, ownerStatement, decision }: SeedEscalation,
  collaborationId: string,
  ownerId: string,
): void {
  timeline.schedule(daysAgo, async (context) => {
    const collaboratorId = timeline.getUser(collaborator).id;
    const reportId = await escalateCollaboration(context, collaboratorId, collaborationId, details);
    if (decision) {
      timeline.schedule(decision.daysAgo, (context) =>
        moderateCase(context, timeline.getUser(decision.moderator).id, reportId, decision),
      );
    }
  });
  if (ownerStatement) {
    timeline.schedule(ownerStatement.daysAgo, (context) =>
      giveStatement(context, ownerId, collaborationId, ownerStatement.details),
    );
  }
}

export function scheduleCollaboration(
  timeline: Timeline,
  {
    milestones,
    messages,
    confirmations = [],
    cancellation,
    reviews = [],
    amendments = [],
    escalation,
  }: SeedCollaboration,
  { collaborationId, owner, daysAgo: startDaysAgo }: CollaborationStart,
): void {
  for (const { title, dueInDays, isDone } of milestones) {
    const dueDate = dueInDays === undefined ? undefined : timeline.getDate(dueInDays);
    timeline.schedule(startDaysAgo, (context) =>
      createMilestone(context, owner.id, collaborationId, { title, dueDate, done: isDone }),
    );
  }
  scheduleMessages(timeline, messages, (context) => getConversationId(context, collaborationId));
  for (const amendment of amendments) {
    scheduleAmendment(timeline, amendment, collaborationId);
  }
  if (escalation) {
    scheduleEscalation(timeline, escalation, collaborationId, owner.id);
  }
  for (const { researcher, daysAgo } of confirmations) {
    timeline.schedule(daysAgo, (context) =>
      confirmCompletion(context, timeline.getUser(researcher).id, collaborationId),
    );
  }
  if (cancellation) {
    const { researcher, daysAgo, reason } = cancellation;
    timeline.schedule(daysAgo, (context) =>
      cancelCollaboration(context, timeline.getUser(researcher).id, collaborationId, reason),
    );
  }
  for (const { author, daysAgo, reply, ...review } of reviews) {
    timeline.schedule(daysAgo, async (context) => {
      const id = await submitReview(context, timeline.getUser(author).id, collaborationId, review);
      if (reply) {
        timeline.schedule(reply.daysAgo, (context) =>
          replyToReview(context, timeline.getUser(reply.researcher).id, id, reply.body),
        );
      }
    });
  }
}
