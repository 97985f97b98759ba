import { and, eq, inArray, isNull, ne, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { detailGrants, proposals, questions, tasks } from '../../db/schema/index.ts';
import { isTaskListed } from '../../db/visibility.ts';
import { publishChanges } from '../../realtime/events.ts';
import { NOTIFICATION_TYPES, type NotificationType } from '../notifications/notificationTypes.ts';
import { sendNotifications, type UserNotification } from '../notifications/notifyUsers.ts';
import { resolveNotifications } from '../notifications/resolveNotifications.ts';
import { endPendingProposals, type EndedProposal } from './endPendingProposals.ts';
import { publishTaskChanges } from './publishTaskChanges.ts';
import {
  TASK_TRANSITIONS,
  type ProposalDecline,
  type TaskTransition,
  type TaskTransitionName,
} from './taskTransitions.ts';

/** The notifications that ask for something that is possible only while the task is open. */
const OPEN_TASK_NOTIFICATION_TYPES: NotificationType[] = [
  'invitation',
  'proposal_edited',
  'proposal_received',
  'question_asked',
  'task_edited',
  'task_match',
  'task_overdue',
  'task_reopened',
];

interface ChangedTask {
  id: string;
  ownerId: string;
}

type Proposer = Omit<EndedProposal, 'id'>;

async function updateStatus(
  context: Context,
  taskIds: string[],
  { from, to, changes }: TaskTransition,
): Promise<ChangedTask[]> {
  const changedTasks = await context.db
    .update(tasks)
    .set({ status: to, ...changes })
    .where(and(inArray(tasks.id, taskIds), eq(tasks.status, from)))
    .returning({ id: tasks.id, ownerId: tasks.ownerId });
  if (changedTasks.length !== taskIds.length) {
    throw new Error(`not all of the tasks ${taskIds.join(', ')} have the status "${from}"`);
  }
  return changedTasks;
}

export async function resolveOpenTaskNotifications(
  context: Context,
  taskIds: string[],
): Promise<void> {
  const { db } = context;
  const subjects = await db
    .select({ id: proposals.id })
    .from(proposals)
    .where(inArray(proposals.taskId, taskIds))
    .unionAll(
      db
        .select({ id: questions.id })
        .from(questions)
        .where(and(inArray(questions.taskId, taskIds), isNull(questions.answeredAt))),
    );
  await resolveNotifications(context, {
    types: OPEN_TASK_NOTIFICATION_TYPES,
    refIds: [...taskIds, ...subjects.map((subject) => subject.id)],
  });
}

/** Finds the automatically declined proposers who can see the task and may propose again. */
function findFormerProposers(
  context: Context,
  taskIds: string[],
  collaboratorId: string | undefined,
): Promise<Proposer[]> {
  return context.db
    .select({ proposerId: proposals.proposerId, taskId: tasks.id, ownerId: tasks.ownerId })
    .from(proposals)
    .innerJoin(tasks, eq(tasks.id, proposals.taskId))
    .where(
      and(
        inArray(proposals.taskId, taskIds),
        eq(proposals.status, 'declined'),
        collaboratorId === undefined ? undefined : ne(proposals.proposerId, collaboratorId),
        isTaskListed(proposals.proposerId),
      ),
    )
    .groupBy(tasks.id, proposals.proposerId)
    .having(sql`bool_and(${proposals.declineCause} <> 'owner')`);
}

function buildProposerNotification(
  { proposerId, taskId, ownerId }: Proposer,
  type: NotificationType,
  refId = taskId,
): UserNotification {
  return { userId: proposerId, type, refId, actorId: ownerId, taskId };
}

/** Declines the tasks' pending proposals, and returns their proposers' notifications. */
async function declineProposals(
  context: Context,
  taskIds: string[],
  { cause, notification }: ProposalDecline,
): Promise<UserNotification[]> {
  const declinedProposals = await endPendingProposals(context, inArray(proposals.taskId, taskIds), {
    status: 'declined',
    declineCause: cause,
  });
  // One frame a user is enough, because a device refetches all of its proposals.
  const proposalIdsByUserId = new Map(
    declinedProposals.flatMap(({ id, proposerId, ownerId }) => [
      [proposerId, id],
      [ownerId, id],
    ]),
  );
  await publishChanges(
    context,
    [...proposalIdsByUserId].map(([userId, id]) => ({
      resource: 'proposal',
      id,
      userIds: [userId],
    })),
  );
  const isAboutProposal = NOTIFICATION_TYPES[notification].subjectKind === 'proposal';
  return declinedProposals.map((proposal) =>
    buildProposerNotification(
      proposal,
      notification,
      isAboutProposal ? proposal.id : proposal.taskId,
    ),
  );
}

/** Applies the transition's effects on proposals, and returns the notifications that follow. */
async function applyEffects(
  context: Context,
  changedTasks: ChangedTask[],
  { decline, ownerNotification, formerProposerNotification }: TaskTransition,
  collaboratorId: string | undefined,
): Promise<UserNotification[]> {
  const taskIds = changedTasks.map((task) => task.id);
  const notifications: UserNotification[] = [];
  if (decline) {
    notifications.push(...(await declineProposals(context, taskIds, decline)));
  }
  if (formerProposerNotification) {
    for (const proposer of await findFormerProposers(context, taskIds, collaboratorId)) {
      notifications.push(buildProposerNotification(proposer, formerProposerNotification));
    }
  }
  if (ownerNotification) {
    for (const { id, ownerId } of changedTasks) {
      notifications.push({ userId: ownerId, type: ownerNotification, refId: id, taskId: id });
    }
  }
  return notifications;
}

/**
 * The only function that changes a task's status. It takes a fixed number of queries, however many
 * tasks and proposals there are. The caller holds the locks of `taskIds`, and passes
 * `collaboratorId` if a collaboration is cancelled, who then loses the private details and is not
 * asked to propose again.
 */
export async function changeTaskStatus(
  context: Context,
  taskIds: string[],
  transitionName: TaskTransitionName,
  collaboratorId?: string,
): Promise<void> {
  const transition: TaskTransition = TASK_TRANSITIONS[transitionName];
  const changedTasks = await updateStatus(context, taskIds, transition);
  if (transition.from === 'open') {
    await resolveOpenTaskNotifications(context, taskIds);
  }
  if (collaboratorId !== undefined) {
    await context.db
      .delete(detailGrants)
      .where(and(inArray(detailGrants.taskId, taskIds), eq(detailGrants.userId, collaboratorId)));
  }
  const notifications = await applyEffects(context, changedTasks, transition, collaboratorId);
  await sendNotifications(context, notifications);
  await publishTaskChanges(context, taskIds);
}
