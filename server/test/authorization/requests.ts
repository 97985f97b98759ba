import { eq } from 'drizzle-orm';
import type { Context } from '../../src/context.ts';
import { connections, conversations, notifications } from '../../src/db/schema/index.ts';
import { sendEmailCode, type CodeTarget } from '../../src/modules/auth/emailCodes.ts';
import { confirmCompletion } from '../../src/modules/collaborations/confirmCompletion.ts';
import { hideTarget } from '../../src/modules/moderation/hideTarget.ts';
import { grantDetails } from '../../src/modules/tasks/taskAccess.ts';
import { REVIEW_INPUT } from '../collaborationFixtures.ts';
import { getFutureDate } from '../factories.ts';
import { resolveTags } from '../../src/modules/tags/resolveTags.ts';
import type { FakeMailer } from '../fakes.ts';
import { createImageMessage, createProfilePhoto, PNG_CONTENT } from '../imageFactories.ts';
import { buildTaskRequest } from '../taskRequest.ts';
import { OFFERING_INPUT } from '../offeringFactories.ts';
import { AGREEMENT_REQUEST_BUILDERS } from './agreementRequests.ts';
import type { Dataset } from './dataset.ts';
import type { OperationId } from './expectedStatuses.ts';

export interface OperationRequest {
  /** The values of the path's parameters. */
  path?: Record<string, string>;
  query?: Record<string, string>;
  body?: unknown;
}

interface RequestInputs extends Dataset {
  context: Context;
  mailer: FakeMailer;
}

/** A builder may change the database first. The change is rolled back with the request's. */
export type RequestBuilder = (
  inputs: RequestInputs,
) => OperationRequest | Promise<OperationRequest>;

type ResourceName = Exclude<keyof Dataset, 'users'>;

const NEW_EMAIL = 'new@example.org';
const PUBLICATION = { title: 'Tides of the northern shelf', year: 2021 };

function createRequestBuilder(name: ResourceName, body?: object): RequestBuilder {
  return (inputs) => ({ path: { id: inputs[name] }, body });
}

function changeCustomTag(body: object): RequestBuilder {
  return async ({ context }) => {
    const [tagId] = await resolveTags(context, 'field', ['Eccology', 'Ecology'], 'fields');
    return { path: { id: String(tagId) }, body };
  };
}

function enterEmailCode(purpose: CodeTarget['purpose']): RequestBuilder {
  return async ({ context, mailer }) => {
    await sendEmailCode(context, { email: NEW_EMAIL, purpose, clientAddress: '127.0.0.1' });
    return { body: { email: NEW_EMAIL, code: mailer.getLatestCode(NEW_EMAIL) } };
  };
}

const buildOwnerRequest: RequestBuilder = ({ users }) => ({ path: { id: users.owner.id } });

/** Turns the connection into the member's pending request to the owner. */
const buildPendingConnectionRequest: RequestBuilder = async ({ context, connectionId }) => {
  await context.db.update(connections).set({ status: 'pending', respondedAt: null });
  return { path: { id: connectionId } };
};

/** An operation without an entry is sent with no parameters and no body. */
export const REQUEST_BUILDERS: Partial<Record<OperationId, RequestBuilder>> = {
  requestSignInCode: () => ({ body: { email: NEW_EMAIL } }),
  signIn: enterEmailCode('sign_in'),
  updateMe: () => ({ body: { bio: 'Solid-state chemist.' } }),
  setProfilePhoto: () => ({ body: PNG_CONTENT }),
  async deleteProfilePhoto({ context, users }) {
    await createProfilePhoto(context, users.owner);
    return {};
  },
  revokeSession: createRequestBuilder('sessionId'),
  requestEmailChange: () => ({ body: { email: NEW_EMAIL } }),
  changeEmail: enterEmailCode('change_email'),

  getProfile: buildOwnerRequest,
  downloadProfilePhoto: async ({ context, users: { owner } }) => ({
    path: { id: owner.id, photoId: await createProfilePhoto(context, owner) },
  }),
  listUserTasks: buildOwnerRequest,
  listUserReviews: buildOwnerRequest,
  listUserCollaborations: buildOwnerRequest,
  listPublications: buildOwnerRequest,
  createPublication: () => ({ body: PUBLICATION }),
  getPublication: createRequestBuilder('publicationId'),
  updatePublication: createRequestBuilder('publicationId', PUBLICATION),
  deletePublication: createRequestBuilder('publicationId'),
  parsePublications: () => ({ body: Buffer.from('@article{a,title={Tides},year=2021}') }),
  importPublications: () => ({ body: { items: [PUBLICATION] } }),

  listUserOfferings: buildOwnerRequest,
  getOffering: createRequestBuilder('offeringId'),
  createOffering: () => ({ body: OFFERING_INPUT }),
  updateOffering: createRequestBuilder('offeringId', { isAvailable: false }),
  deleteOffering: createRequestBuilder('offeringId'),
  listSuggestedOfferings: createRequestBuilder('newTaskId'),

  followUser: buildOwnerRequest,
  unfollowUser: buildOwnerRequest,
  requestConnection: async ({ context, users }) => {
    await context.db.delete(connections);
    return { body: { addresseeId: users.owner.id } };
  },
  acceptConnection: buildPendingConnectionRequest,
  declineConnection: buildPendingConnectionRequest,
  withdrawConnection: buildPendingConnectionRequest,
  removeConnection: createRequestBuilder('connectionId'),

  search: () => ({ query: { scope: 'researchers' } }),
  getIdempotencyKeyStatus: () => ({ query: { key: 'key-1' } }),
  listTags: () => ({ query: { kind: 'field' } }),
  listCommonTags: () => ({ query: { fields: 'History' } }),
  suggestTags: () => ({ body: { text: 'Powder XRD on thin films' } }),
  listSuggestedResearchers: createRequestBuilder('newTaskId'),
  inviteResearcher: ({ newTaskId, users }) => ({
    path: { id: newTaskId },
    body: { userId: users.thirdParty.id },
  }),
  listInvitableTasks: buildOwnerRequest,
  setSimilarIdea: createRequestBuilder('taskId', { active: true }),

  publishTask: ({ context }) => ({ body: buildTaskRequest(context) }),
  getTask: createRequestBuilder('taskId'),
  updateTask: createRequestBuilder('taskId', { title: 'Phase analysis of nine powders' }),
  closeTask: createRequestBuilder('taskId'),
  deleteTask: createRequestBuilder('taskId'),
  listTaskAccess: async ({ context, taskId, users }) => {
    await grantDetails(context, users.owner.id, taskId, users.member.id);
    return { path: { id: taskId } };
  },
  grantDetails: ({ taskId, users }) => ({ path: { id: taskId, userId: users.member.id } }),
  revokeDetails: async ({ context, taskId, users }) => {
    await grantDetails(context, users.owner.id, taskId, users.member.id);
    return { path: { id: taskId, userId: users.member.id } };
  },
  saveTask: createRequestBuilder('taskId'),
  unsaveTask: createRequestBuilder('taskId'),

  listQuestions: createRequestBuilder('taskId'),
  askQuestion: createRequestBuilder('newTaskId', { body: 'How much of each powder is there?' }),
  answerQuestion: createRequestBuilder('questionId', { answer: 'Two of them are.' }),
  deleteQuestion: createRequestBuilder('questionId'),

  sendProposal: ({ context, newTaskId }) => ({
    path: { id: newTaskId },
    body: {
      approach: 'I can measure all eight powders next week and fit each pattern.',
      estimatedDate: getFutureDate(context, 14),
    },
  }),
  listTaskProposals: createRequestBuilder('taskId'),
  getProposal: createRequestBuilder('proposalId'),
  editProposal: createRequestBuilder('proposalId', { terms: 'Co-authorship.' }),
  acceptProposal: createRequestBuilder('proposalId', { version: 1 }),
  declineProposal: createRequestBuilder('proposalId'),
  withdrawProposal: createRequestBuilder('proposalId'),

  getCollaboration: createRequestBuilder('activeCollaborationId'),
  confirmCompletion: createRequestBuilder('activeCollaborationId', {}),
  withdrawConfirmation: async ({ context, users, activeCollaborationId }) => {
    await confirmCompletion(context, users.owner.id, activeCollaborationId);
    return { path: { id: activeCollaborationId } };
  },
  cancelCollaboration: createRequestBuilder('activeCollaborationId', {}),
  createMilestone: createRequestBuilder('activeCollaborationId', { title: 'Patterns fitted' }),
  updateMilestone: createRequestBuilder('milestoneId', { done: true }),
  deleteMilestone: createRequestBuilder('milestoneId'),
  submitReview: createRequestBuilder('completedCollaborationId', REVIEW_INPUT),
  updateReview: createRequestBuilder('unreleasedReviewId', { rating: 5 }),
  ...AGREEMENT_REQUEST_BUILDERS,

  openConversation: async ({ context, users }) => {
    // Without its key, the existing conversation is not found, and a new one is created.
    await context.db.update(conversations).set({ directKey: null });
    return { body: { userId: users.owner.id } };
  },
  getConversation: createRequestBuilder('conversationId'),
  listMessages: createRequestBuilder('conversationId'),
  listAttachments: createRequestBuilder('conversationId'),
  uploadAttachment: ({ conversationId }) => ({
    path: { id: conversationId },
    query: { fileName: 'notes.txt' },
    body: Buffer.from('Notes'),
  }),
  putAttachment: () => ({
    path: { id: crypto.randomUUID() },
    query: { fileName: 'notes.txt' },
    body: Buffer.from('Notes'),
  }),
  getAttachment: createRequestBuilder('attachmentId'),
  downloadAttachment: createRequestBuilder('attachmentId'),
  downloadThumbnail: async ({ context, conversationId, users }) => ({
    path: { id: await createImageMessage(context, conversationId, users.owner) },
  }),
  deleteAttachment: createRequestBuilder('attachmentId'),

  markNotificationsRead: () => ({ body: {} }),
  markNotificationRead: async ({ context, notificationId }) => {
    await context.db
      .update(notifications)
      .set({ read: false })
      .where(eq(notifications.id, notificationId));
    return { path: { id: notificationId } };
  },
  updateNotificationPreferences: () => ({ body: { weeklyEmail: true } }),

  blockUser: buildOwnerRequest,
  unblockUser: buildOwnerRequest,
  async requestProfileReview({ context, users }) {
    await hideTarget(context, { targetType: 'user', targetId: users.owner.id }, 'Impersonation.');
    return {};
  },
  createReport: ({ taskId }) => ({
    body: { targetType: 'task', targetId: taskId, reason: 'spam' },
  }),
  getModerationCase: ({ messageId }) => ({ path: { targetType: 'message', targetId: messageId } }),
  resolveReport: createRequestBuilder('reportId', { action: 'hide', reason: 'Spam.' }),
  reverseResolution: createRequestBuilder('upheldReportId', {
    action: 'restore',
    reason: 'A mistake.',
  }),
  actDirectly: ({ taskId }) => ({
    body: { targetType: 'task', targetId: taskId, action: 'hide', reason: 'Spam.' },
  }),
  listAlertCandidates: createRequestBuilder('newTaskId'),
  sendStaffAlerts: ({ newTaskId, users }) => ({
    path: { id: newTaskId },
    body: { userIds: [users.thirdParty.id] },
  }),
  mergeCustomTag: changeCustomTag({ label: 'Ecology', reason: 'A typo.' }),
  renameCustomTag: changeCustomTag({ label: 'Echology', reason: 'A typo.' }),
  removeCustomTag: changeCustomTag({ reason: 'Spam.' }),
  downloadReportedAttachment: createRequestBuilder('reportId'),
};
