import type { Context } from '../src/context.ts';
import { getFirstRow } from '../src/db/database.ts';
import { questions, reviews, type ReviewRow } from '../src/db/schema/index.ts';
import { uploadAttachment } from '../src/modules/conversations/attachments/uploadAttachment.ts';
import { createReport } from '../src/modules/moderation/createReport.ts';
import { proposeAmendment } from '../src/modules/collaborations/amendments/proposeAmendment.ts';
import { replyToReview } from '../src/modules/collaborations/reviews/replyToReview.ts';
import { answerQuestion, askQuestion } from '../src/modules/questions/writeQuestion.ts';
import type { ContentType } from '../src/modules/moderation/schemas.ts';
import { recomputeUserRating } from '../src/modules/collaborations/reviews/recomputeUserRating.ts';
import {
  AMENDMENT_INPUT,
  createActiveCollaboration,
  createCompletedCollaboration,
  REVIEW_INPUT,
} from './collaborationFixtures.ts';
import { createConversationPair, createMessage } from './conversationFactories.ts';
import { createProposal, createTask, createUser, type TestUser } from './factories.ts';
import { createTestOffering } from './offeringFactories.ts';

export interface ReportableTarget {
  targetType: ContentType;
  targetId: string;
  author: TestUser;
  /** A user other than the author who can see the target. */
  reader: TestUser;
  /** The task of a task, proposal or question. */
  taskId?: string;
  conversationId?: string;
}

export function createModerator(context: Context): Promise<TestUser> {
  return createUser(context, { displayName: 'Robin Ellis', isModerator: true });
}

/** Uploads a text file and sends it. Its content is its name. */
export async function createFileMessage(
  context: Context,
  conversationId: string,
  sender: { id: string },
  fileName: string,
): Promise<{ messageId: string; attachmentId: string }> {
  const file = {
    conversationId,
    fileName,
    mediaType: 'text/plain',
    content: Buffer.from(fileName),
  };
  const attachmentId = await uploadAttachment(context, sender.id, file);
  const message = await createMessage(context, conversationId, sender, '', attachmentId);
  return { messageId: message.id, attachmentId };
}

/** Creates a review of a task's owner by their collaborator. */
export async function createReviewTarget(
  context: Context,
  overrides: Partial<ReviewRow> = {},
): Promise<ReportableTarget> {
  const { owner, collaborator, collaboration } = await createCompletedCollaboration(context);
  const now = context.clock.now();
  const review = getFirstRow(
    await context.db
      .insert(reviews)
      .values({
        collaborationId: collaboration.id,
        authorId: collaborator.id,
        subjectId: owner.id,
        ...REVIEW_INPUT,
        submittedAt: now,
        releasedAt: now,
        ...overrides,
      })
      .returning(),
  );
  await recomputeUserRating(context, owner.id);
  return { targetType: 'review', targetId: review.id, author: collaborator, reader: owner };
}

export async function createTarget(
  context: Context,
  targetType: ContentType,
): Promise<ReportableTarget> {
  if (targetType === 'review') {
    return createReviewTarget(context);
  }
  if (targetType === 'review_reply') {
    const { targetId, author, reader } = await createReviewTarget(context);
    await replyToReview(context, reader.id, targetId, 'The samples arrived two weeks late.');
    return { targetType, targetId, author: reader, reader: author };
  }
  if (targetType === 'amendment') {
    const { owner, collaborator, collaboration } = await createActiveCollaboration(context);
    const targetId = await proposeAmendment(context, owner.id, collaboration.id, AMENDMENT_INPUT);
    return { targetType, targetId, author: owner, reader: collaborator };
  }
  const { ada: reader, ben: author, conversationId } = await createConversationPair(context);
  const target = { targetType, author, reader, conversationId };
  if (targetType === 'user') {
    return { ...target, targetId: author.id };
  }
  if (targetType === 'offering') {
    return { ...target, targetId: await createTestOffering(context, author) };
  }
  if (targetType === 'message') {
    return { ...target, targetId: (await createMessage(context, conversationId, author)).id };
  }
  const { id: taskId } = await createTask(
    context,
    targetType === 'task' || targetType === 'answer' ? author : reader,
  );
  if (targetType === 'proposal') {
    return {
      ...target,
      taskId,
      targetId: (await createProposal(context, { id: taskId }, author)).id,
    };
  }
  if (targetType === 'question') {
    const rows = await context.db
      .insert(questions)
      .values({
        taskId,
        askerId: author.id,
        body: 'Are the powders air-sensitive?',
        createdAt: context.clock.now(),
      })
      .returning();
    return { ...target, taskId, targetId: getFirstRow(rows).id };
  }
  if (targetType === 'answer') {
    const targetId = await askQuestion(context, reader.id, taskId, 'Are the powders toxic?');
    await answerQuestion(context, author.id, targetId, 'Only a fool would ask.');
    return { ...target, taskId, targetId };
  }
  return { ...target, taskId, targetId: taskId };
}

/** Reports a target as spam and returns the report's id. */
export function createSpamReport(
  context: Context,
  reporter: { id: string },
  { targetType, targetId }: Pick<ReportableTarget, 'targetType' | 'targetId'>,
): Promise<string> {
  return createReport(context, reporter.id, {
    targetType,
    targetId,
    reason: 'spam',
    details: 'This is an advertisement.',
  });
}

export interface CaseFixture extends ReportableTarget {
  moderator: TestUser;
  reportId: string;
  casePath: string;
  resolvePath: string;
  reversePath: string;
}

/** Creates a moderator and a target that its `reader` has reported. */
export async function createOpenCase(
  context: Context,
  targetType: ContentType,
): Promise<CaseFixture> {
  const moderator = await createModerator(context);
  const target = await createTarget(context, targetType);
  const reportId = await createSpamReport(context, target.reader, target);
  return {
    ...target,
    moderator,
    reportId,
    casePath: `/moderation/cases/${targetType}/${target.targetId}`,
    resolvePath: `/moderation/reports/${reportId}/resolve`,
    reversePath: `/moderation/reports/${reportId}/reverse`,
  };
}
