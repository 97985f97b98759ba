import { and, eq, isNotNull } from 'drizzle-orm';
import type { Context } from '../../src/context.ts';
import { getFirstRow } from '../../src/db/database.ts';
import { collaborations, reviews, tasks } from '../../src/db/schema/index.ts';
import { proposeAmendment } from '../../src/modules/collaborations/amendments/proposeAmendment.ts';
import { resolveAmendment } from '../../src/modules/collaborations/amendments/resolveAmendment.ts';
import { replyToReview } from '../../src/modules/collaborations/reviews/replyToReview.ts';
import { escalateCollaboration } from '../../src/modules/moderation/escalations.ts';
import {
  NOTIFICATION_TYPES,
  type NotificationType,
} from '../../src/modules/notifications/notificationTypes.ts';
import { sendNotifications } from '../../src/modules/notifications/notifyUsers.ts';
import { updatePreferences } from '../../src/modules/notifications/preferences.ts';
import { replaceEducation } from '../../src/modules/profiles/education.ts';
import { setProposalFiles } from '../../src/modules/proposals/proposalFiles.ts';
import { answerQuestion, askQuestion } from '../../src/modules/questions/writeQuestion.ts';
import { grantDetails } from '../../src/modules/tasks/taskAccess.ts';
import { setTaskFiles } from '../../src/modules/tasks/taskFiles.ts';
import { createUpload } from '../attachmentFactories.ts';
import type { Dataset } from '../authorization/dataset.ts';
import { AMENDMENT_INPUT, cancelAfterDelivery } from '../collaborationFixtures.ts';
import { createCollaboration, createProposal, createTask } from '../factories.ts';
import { createSpamReport } from '../moderationFactories.ts';

/** Returns the ids of the rows that it adds. */
async function writeOnTasks(context: Context, dataset: Dataset): Promise<string[]> {
  const { owner, member } = dataset.users;
  const { taskId } = dataset;
  await context.db
    .update(tasks)
    .set({ visibility: 'link', privateDetails: 'Details' })
    .where(eq(tasks.id, taskId));
  const sharedFileId = await createUpload(context, owner);
  const privateFileId = await createUpload(context, owner);
  await setTaskFiles(context, owner.id, taskId, [
    { id: sharedFileId, isPrivate: false },
    { id: privateFileId, isPrivate: true },
  ]);
  await grantDetails(context, owner.id, taskId, member.id);
  await answerQuestion(context, owner.id, dataset.questionId, 'They are not.');

  const memberTask = await createTask(context, member);
  const proposal = await createProposal(context, memberTask, owner);
  await setProposalFiles(context, owner.id, proposal.id, [sharedFileId]);
  const questionId = await askQuestion(context, owner.id, memberTask.id, 'Are they toxic?');
  await answerQuestion(context, member.id, questionId, 'They are not.');
  await createSpamReport(context, owner, { targetType: 'task', targetId: memberTask.id });
  return [sharedFileId, privateFileId, memberTask.id, proposal.id];
}

/** Returns the ids of the rows that it adds. */
async function writeInCollaborations(context: Context, dataset: Dataset): Promise<string[]> {
  const { owner, member } = dataset.users;
  const reversed = await createCollaboration(context, await createTask(context, member), owner);
  for (const id of [dataset.activeCollaborationId, reversed.id]) {
    const acceptedId = await proposeAmendment(context, owner.id, id, AMENDMENT_INPUT);
    await resolveAmendment(context, member.id, acceptedId, 'accept');
    await proposeAmendment(context, owner.id, id, { deliverables: 'A figure too.' });
  }
  const cancelled = await createCollaboration(context, await createTask(context, owner), member);
  await cancelAfterDelivery(context, cancelled);
  await escalateCollaboration(context, member.id, cancelled.id, 'I sent every pattern.');
  const review = getFirstRow(
    await context.db
      .select()
      .from(reviews)
      .where(and(eq(reviews.subjectId, owner.id), isNotNull(reviews.releasedAt))),
  );
  await replyToReview(context, owner.id, review.id, 'Thank you for the careful work.');
  return [reversed.proposalId, review.id];
}

/** Sends the member a notification of every type whose subject can carry the owner's text. */
async function sendEveryNotification(context: Context, dataset: Dataset): Promise<void> {
  const { owner, member } = dataset.users;
  const refIdsByKind: Record<string, string> = {
    task: dataset.taskId,
    proposal: dataset.proposalId,
    question: dataset.questionId,
    collaboration: dataset.activeCollaborationId,
    conversation: dataset.conversationId,
    connection: dataset.connectionId,
  };
  await sendNotifications(
    context,
    (Object.keys(NOTIFICATION_TYPES) as NotificationType[]).flatMap((type) => {
      const refId = refIdsByKind[NOTIFICATION_TYPES[type].subjectKind];
      const parties = { userId: member.id, actorId: owner.id };
      return refId ? [{ ...parties, type, refId, taskId: dataset.taskId }] : [];
    }),
  );
}

/** Gives the dataset's owner a text of every kind. Returns the ids for the scan to request. */
export async function writeEveryText(context: Context, dataset: Dataset): Promise<string[]> {
  const { owner } = dataset.users;
  await replaceEducation(context, owner.id, [
    { degree: 'PhD', institution: 'Lund', startYear: 2019 },
  ]);
  for (const user of Object.values(dataset.users)) {
    await updatePreferences(context, user.id, { weeklyEmail: true });
  }
  const ids = [
    ...(await writeOnTasks(context, dataset)),
    ...(await writeInCollaborations(context, dataset)),
  ];
  await sendEveryNotification(context, dataset);
  const rows = await context.db.select({ id: collaborations.id }).from(collaborations);
  return [...ids, ...rows.map((row) => row.id)];
}
