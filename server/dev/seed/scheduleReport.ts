import { and, desc, eq } from 'drizzle-orm';
import type { Context } from '../../src/context.ts';
import { getFirstRow } from '../../src/db/database.ts';
import { messages } from '../../src/db/schema/index.ts';
import { openConversation } from '../../src/modules/conversations/openConversation.ts';
import { createReport } from '../../src/modules/moderation/createReport.ts';
import type { SeedReport } from './data/types.ts';
import type { Timeline } from './Timeline.ts';

async function getLastMessageId(
  context: Context,
  recipientId: string,
  senderId: string,
): Promise<string> {
  const conversationId = await openConversation(context, recipientId, { userId: senderId });
  const rows = await context.db
    .select({ id: messages.id })
    .from(messages)
    .where(and(eq(messages.conversationId, conversationId), eq(messages.senderId, senderId)))
    .orderBy(desc(messages.sequence))
    .limit(1);
  return getFirstRow(rows).id;
}

async function getTargetId(
  context: Context,
  timeline: Timeline,
  { reporter, target }: SeedReport,
): Promise<string> {
  switch (target.type) {
    case 'task':
      return timeline.getTaskId(target.taskKey);
    case 'user':
      return timeline.getUser(target.researcher).id;
    case 'message':
      return getLastMessageId(
        context,
        timeline.getUser(reporter).id,
        timeline.getUser(target.sender).id,
      );
  }
}

export function scheduleReport(timeline: Timeline, report: SeedReport): void {
  timeline.schedule(report.daysAgo, async (context) => {
    await createReport(context, timeline.getUser(report.reporter).id, {
      targetType: report.target.type,
      targetId: await getTargetId(context, timeline, report),
      reason: report.reason,
      details: report.details,
    });
  });
}
