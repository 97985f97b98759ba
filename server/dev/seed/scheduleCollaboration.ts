import { eq } from 'drizzle-orm';
import type { Context } from '../../src/context.ts';
import { getFirstRow } from '../../src/db/database.ts';
import { collaborations } from '../../src/db/schema/index.ts';
import { cancelCollaboration } from '../../src/modules/collaborations/cancelCollaboration.ts';
import { confirmCompletion } from '../../src/modules/collaborations/confirmCompletion.ts';
import { createMilestone } from '../../src/modules/collaborations/editMilestones.ts';
import { submitReview } from '../../src/modules/collaborations/reviews/writeReview.ts';
import type { SeedCollaboration } from './data/types.ts';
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

export function scheduleCollaboration(
  timeline: Timeline,
  { milestones, messages, confirmations = [], cancellation, reviews = [] }: SeedCollaboration,
  { collaborationId, owner, daysAgo: startDaysAgo }: CollaborationStart,
): void {
  for (const { title, dueInDays, isDone } of milestones) {
    const dueDate = dueInDays === undefined ? undefined : timeline.getDate(dueInDays);
    timeline.schedule(startDaysAgo, (context) =>
      createMilestone(context, owner.id, collaborationId, { title, dueDate, done: isDone }),
    );
  }
  scheduleMessages(timeline, messages, (context) => getConversationId(context, collaborationId));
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
  for (const { author, daysAgo, ...review } of reviews) {
    timeline.schedule(daysAgo, (context) =>
      submitReview(context, timeline.getUser(author).id, collaborationId, review),
    );
  }
}
