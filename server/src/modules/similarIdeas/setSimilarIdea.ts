import { and, eq, isNull, ne, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { lockActor, lockTask } from '../../db/locks.ts';
import { similarIdeaTaps, tasks } from '../../db/schema/index.ts';
import { runTransaction } from '../../db/transaction.ts';
import { isUserListed } from '../../db/visibility.ts';
import { assertAllowed } from '../../policy.ts';
import { publishChanges } from '../../realtime/events.ts';
import { createConversation } from '../conversations/createConversation.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';
import { taskPolicy } from '../tasks/taskPolicy.ts';
import { getVisibleTask } from '../tasks/visibleTask.ts';

interface SimilarIdeaState {
  similarCount: number;
  active: boolean;
  conversationId: string | null;
}

function isTapOf(taskId: string, userId: string): SQL | undefined {
  return and(eq(similarIdeaTaps.taskId, taskId), eq(similarIdeaTaps.userId, userId));
}

/** Pairs `userId` with the earliest waiting tapper. Returns their conversation's id, or null. */
async function pairTapper(
  context: Context,
  taskId: string,
  userId: string,
): Promise<string | null> {
  const [partner] = await context.db
    .select({ id: similarIdeaTaps.userId })
    .from(similarIdeaTaps)
    .where(
      and(
        eq(similarIdeaTaps.taskId, taskId),
        eq(similarIdeaTaps.isActive, true),
        isNull(similarIdeaTaps.conversationId),
        ne(similarIdeaTaps.userId, userId),
        isUserListed(userId, similarIdeaTaps.userId),
      ),
    )
    .orderBy(similarIdeaTaps.createdAt, similarIdeaTaps.userId)
    .limit(1);
  if (!partner) {
    return null;
  }

  const memberIds: [string, string] = [partner.id, userId];
  const conversationId = await createConversation(context, {
    kind: 'similar_idea',
    memberIds,
    taskId,
  });
  for (const [memberId, matchedUserId] of [memberIds, [userId, partner.id]] as const) {
    await context.db
      .update(similarIdeaTaps)
      .set({ matchedUserId, conversationId })
      .where(isTapOf(taskId, memberId));
    await notifyUsers(context, [memberId], {
      type: 'similar_idea_match',
      refId: conversationId,
      actorId: matchedUserId,
      taskId,
    });
  }
  await publishChanges(context, [{ resource: 'task', id: taskId, userIds: [partner.id] }]);
  return conversationId;
}

/** Sets the user's tap to `active`. The task's lock makes simultaneous tappers pair one at a time. */
export function setSimilarIdea(
  context: Context,
  viewerId: string,
  taskId: string,
  active: boolean,
): Promise<SimilarIdeaState> {
  return runTransaction(context, async (context) => {
    const user = await lockActor(context, viewerId);
    const task = await lockTask(context, taskId);
    const [tap] = await context.db.select().from(similarIdeaTaps).where(isTapOf(taskId, viewerId));
    const wasActive = tap?.isActive ?? false;
    let conversationId = tap?.conversationId ?? null;

    // Untapping works even on a task that the user can no longer see.
    if (active || !tap) {
      const visibleTask = await getVisibleTask(context, viewerId, taskId);
      if (active && !wasActive) {
        assertAllowed(taskPolicy, visibleTask, 'tap');
      }
    }
    if (active === wasActive) {
      return { similarCount: task.similarCount, active, conversationId };
    }

    const changes = { isActive: active, createdAt: context.clock.now() };
    await context.db
      .insert(similarIdeaTaps)
      .values({ taskId, userId: viewerId, ...changes })
      .onConflictDoUpdate({
        target: [similarIdeaTaps.taskId, similarIdeaTaps.userId],
        set: changes,
      });
    const similarCount = task.similarCount + (active ? 1 : -1);
    await context.db.update(tasks).set({ similarCount }).where(eq(tasks.id, taskId));
    if (active && conversationId === null && user.isListed) {
      conversationId = await pairTapper(context, taskId, viewerId);
    }
    await publishChanges(context, [
      { resource: 'task', id: taskId, userIds: [user.id, task.ownerId] },
    ]);
    return { similarCount, active, conversationId };
  });
}
