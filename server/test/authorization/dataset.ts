import type { Context } from '../../src/context.ts';
import { confirmCompletion } from '../../src/modules/collaborations/confirmCompletion.ts';
import { createConversation } from '../../src/modules/conversations/createConversation.ts';
import { moderateCase } from '../../src/modules/moderation/moderateCase.ts';
import { createApiClient, type ApiClient } from '../apiClient.ts';
import { REVIEW_INPUT } from '../collaborationFixtures.ts';
import {
  createBlock,
  createCollaboration,
  createConnection,
  createProposal,
  createTask,
  createUser,
  type TestUser,
} from '../factories.ts';
import { createFileMessage, createModerator, createSpamReport } from '../moderationFactories.ts';
import { OFFERING_INPUT } from '../offeringFactories.ts';

/** Everything belongs to `owner`. `member` is their connection, proposer, asker and collaborator. */
export interface Dataset {
  users: Record<'owner' | 'member' | 'unrelated' | 'moderator' | 'thirdParty', TestUser>;
  /** Has the member's pending proposal and unanswered question. */
  taskId: string;
  /** Has no proposal, question or invitation. */
  newTaskId: string;
  proposalId: string;
  questionId: string;
  connectionId: string;
  conversationId: string;
  messageId: string;
  attachmentId: string;
  activeCollaborationId: string;
  milestoneId: string;
  /** Completed, without reviews. */
  completedCollaborationId: string;
  /** The owner's review, which the member has not answered. */
  unreleasedReviewId: string;
  publicationId: string;
  offeringId: string;
  notificationId: string;
  sessionId: string;
  /** The member's open report of the owner's message. */
  reportId: string;
  /** A resolved report whose target is hidden. */
  upheldReportId: string;
}

async function createResource(client: ApiClient, path: string, body: object): Promise<string> {
  const response = await client.post(path, body);
  if (response.status !== 201) {
    throw new Error(`POST ${path} returned ${response.status}, expected 201`);
  }
  return response.body.id;
}

/** Fills every list too, so that the checks of response bodies see real items. */
export async function createDataset(context: Context, baseUrl: string): Promise<Dataset> {
  const owner = await createUser(context, { displayName: 'Olive Owner' });
  const member = await createUser(context, { displayName: 'Max Member' });
  const unrelatedUser = await createUser(context, { displayName: 'Sam Okoro' });
  const thirdParty = await createUser(context, { displayName: 'Bea Novak' });
  const moderator = await createModerator(context);
  const ownerClient = createApiClient(baseUrl, owner.token);
  const memberClient = createApiClient(baseUrl, member.token);

  async function createCompletedCollaborationId(): Promise<string> {
    const { id } = await createCollaboration(context, await createTask(context, owner), member);
    await confirmCompletion(context, owner.id, id);
    await confirmCompletion(context, member.id, id);
    return id;
  }

  const task = await createTask(context, owner);
  const active = await createCollaboration(context, await createTask(context, owner), member);
  const connectionId = await createConnection(context, member, owner);
  const conversationId = await createConversation(context, {
    kind: 'direct',
    memberIds: [owner.id, member.id],
  });
  const { messageId, attachmentId } = await createFileMessage(
    context,
    conversationId,
    owner,
    'samples.txt',
  );

  const reviewsPath = `/collaborations/${await createCompletedCollaborationId()}/reviews`;
  await createResource(ownerClient, reviewsPath, REVIEW_INPUT);
  await createResource(memberClient, reviewsPath, REVIEW_INPUT);
  await memberClient.put(`/users/${owner.id}/follow`);
  await memberClient.put(`/me/saved-tasks/${task.id}`);
  await createResource(memberClient, '/me/offerings', OFFERING_INPUT);
  await createBlock(context, member, thirdParty);

  const hiddenTask = await createTask(context, owner);
  const upheldReportId = await createSpamReport(context, unrelatedUser, {
    targetType: 'task',
    targetId: hiddenTask.id,
  });
  await moderateCase(context, moderator.id, upheldReportId, { action: 'hide', reason: 'Spam.' });

  return {
    users: { owner, member, unrelated: unrelatedUser, moderator, thirdParty },
    taskId: task.id,
    newTaskId: (await createTask(context, owner)).id,
    proposalId: (await createProposal(context, task, member)).id,
    questionId: await createResource(memberClient, `/tasks/${task.id}/questions`, {
      body: 'Are the powders air-sensitive?',
    }),
    connectionId,
    conversationId,
    messageId,
    attachmentId,
    activeCollaborationId: active.id,
    milestoneId: await createResource(ownerClient, `/collaborations/${active.id}/milestones`, {
      title: 'Samples received',
    }),
    completedCollaborationId: await createCompletedCollaborationId(),
    unreleasedReviewId: await createResource(
      ownerClient,
      `/collaborations/${await createCompletedCollaborationId()}/reviews`,
      REVIEW_INPUT,
    ),
    offeringId: await createResource(ownerClient, '/me/offerings', OFFERING_INPUT),
    publicationId: await createResource(ownerClient, '/me/publications', {
      title: 'Phases of oxide powders',
      year: 2024,
    }),
    reportId: await createSpamReport(context, member, {
      targetType: 'message',
      targetId: messageId,
    }),
    upheldReportId,
    sessionId: (await ownerClient.get('/me/sessions')).body.items[0].id,
    notificationId: (await ownerClient.get('/notifications')).body.items[0].id,
  };
}
