import { eq, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import {
  collaborations,
  moderationActions,
  notificationPreferences,
  notifications,
  proposals,
  questions,
  reports,
  tasks,
  users,
} from '../../db/schema/index.ts';
import {
  isProposalVisible,
  isQuestionVisible,
  isTaskVisible,
  isUnblocked,
} from '../../db/visibility.ts';

const recipientId = notifications.userId;

/** A block removes the other user's notifications for as long as it lasts. */
export function isNotificationVisible(): SQL<boolean> {
  return isUnblocked(recipientId, notifications.actorId);
}

/** Joins each notification to its actor and to the one table that holds `refId`. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers the row type.
export function selectNotificationRows(db: Database) {
  return db
    .select({
      id: notifications.id,
      type: notifications.type,
      refId: notifications.refId,
      taskId: notifications.taskId,
      eventCount: notifications.eventCount,
      read: notifications.read,
      createdAt: notifications.createdAt,
      actor: {
        id: users.id,
        displayName: users.displayName,
        isListed: users.isListed,
        deletedAt: users.deletedAt,
      },
      // The members of a collaboration keep its title when they can no longer see its task.
      taskTitle: sql<string | null>`case
        when ${collaborations.id} is not null and ${tasks.hiddenAt} is null then ${collaborations.title}
        when ${isTaskVisible(recipientId)} then ${tasks.title} end`,
      isTaskVisible: sql<boolean>`${tasks.id} is not null and ${isTaskVisible(recipientId)}`,
      isProposalVisible: sql<boolean>`${proposals.id} is not null and ${isProposalVisible(recipientId)}`,
      isQuestionVisible: sql<boolean>`${questions.id} is not null and ${isQuestionVisible(recipientId)}`,
      reportedType: reports.targetType,
      moderation: {
        targetType: moderationActions.targetType,
        targetId: moderationActions.targetId,
        reason: moderationActions.reason,
      },
      mutedAlertCategories: notificationPreferences.mutedAlertCategories,
    })
    .from(notifications)
    .leftJoin(users, eq(users.id, notifications.actorId))
    .leftJoin(tasks, eq(tasks.id, notifications.taskId))
    .leftJoin(proposals, eq(proposals.id, notifications.refId))
    .leftJoin(questions, eq(questions.id, notifications.refId))
    .leftJoin(collaborations, eq(collaborations.id, notifications.refId))
    .leftJoin(reports, eq(reports.id, notifications.refId))
    .leftJoin(moderationActions, eq(moderationActions.id, notifications.refId))
    .leftJoin(notificationPreferences, eq(notificationPreferences.userId, recipientId));
}

export type NotificationRow = Awaited<ReturnType<typeof selectNotificationRows>>[number];
