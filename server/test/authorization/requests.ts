import type { Context } from '../../src/context.ts';
import { connections } from '../../src/db/schema/index.ts';
import { sendEmailCode, type CodeTarget } from '../../src/modules/auth/emailCodes.ts';
import { REVIEW_INPUT } from '../collaborationFixtures.ts';
import { getFutureDate } from '../factories.ts';
import type { FakeMailer } from '../fakes.ts';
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
type RequestBuilder = (inputs: RequestInputs) => OperationRequest | Promise<OperationRequest>;

type ResourceName = Exclude<keyof Dataset, 'users'>;

const NEW_EMAIL = 'new@example.org';
const PUBLICATION = { title: 'Tides of the northern shelf', year: 2021 };

function targetResource(name: ResourceName, body?: object): RequestBuilder {
  return (inputs) => ({ path: { id: inputs[name] }, body });
}

function enterEmailCode(purpose: CodeTarget['purpose']): RequestBuilder {
  return async ({ context, mailer }) => {
    await sendEmailCode(context, { email: NEW_EMAIL, purpose, clientAddress: '127.0.0.1' });
    return { body: { email: NEW_EMAIL, code: mailer.getLatestCode(NEW_EMAIL) } };
  };
}

const targetOwner: RequestBuilder = ({ users }) => ({ path: { id: users.owner.id } });

/** Turns the connection into the member's pending request to the owner. */
const targetConnectionRequest: RequestBuilder = async ({ context, connectionId }) => {
  await context.db.update(connections).set({ status: 'pending', respondedAt: null });
  return { path: { id: connectionId } };
};

/** An operation without an entry is sent with no parameters and no body. */
export const REQUEST_BUILDERS: Partial<Record<OperationId, RequestBuilder>> = {
  requestSignInCode: () => ({ body: { email: NEW_EMAIL } }),
  signIn: enterEmailCode('sign_in'),
  updateMe: () => ({ body: { bio: 'Solid-state chemist.' } }),
  revokeSession: targetResource('sessionId'),
  requestEmailChange: () => ({ body: { email: NEW_EMAIL } }),
  changeEmail: enterEmailCode('change_email'),

  getProfile: targetOwner,
  listUserTasks: targetOwner,
  listUserReviews: targetOwner,
  listUserCollaborations: targetOwner,
  listPublications: targetOwner,
  createPublication: () => ({ body: PUBLICATION }),
  getPublication: targetResource('publicationId'),
  updatePublication: targetResource('publicationId', PUBLICATION),
  deletePublication: targetResource('publicationId'),
  parsePublications: () => ({ body: Buffer.from('@article{a,title={Tides},year=2021}') }),
  importPublications: () => ({ body: { items: [PUBLICATION] } }),

  followUser: targetOwner,
  unfollowUser: targetOwner,
  requestConnection: async ({ context, users }) => {
    await context.db.delete(connections);
    return { body: { addresseeId: users.owner.id } };
  },
  acceptConnection: targetConnectionRequest,
  declineConnection: targetConnectionRequest,
  withdrawConnection: targetConnectionRequest,
  removeConnection: targetResource('connectionId'),

  search: () => ({ query: { scope: 'researchers' } }),
  listTags: () => ({ query: { kind: 'field' } }),
  listSuggestedResearchers: targetResource('newTaskId'),
  inviteResearcher: ({ newTaskId, users }) => ({
    path: { id: newTaskId },
    body: { userId: users.bystander.id },
  }),
  listInvitableTasks: targetOwner,
  setSimilarIdea: targetResource('taskId', { active: true }),

  publishTask: ({ context }) => ({
    body: {
      title: 'Raman spectra of four inks',
      type: 'instrument_run',
      objective: 'Identify the pigments.',
      fields: ['Materials chemistry'],
      deliverables: 'The spectra.',
      startDate: getFutureDate(context, 1),
      dueDate: getFutureDate(context, 9),
    },
  }),
  getTask: targetResource('taskId'),
  updateTask: targetResource('taskId', { title: 'Phase analysis of nine powders' }),
  closeTask: targetResource('taskId'),
  saveTask: targetResource('taskId'),
  unsaveTask: targetResource('taskId'),

  listQuestions: targetResource('taskId'),
  askQuestion: targetResource('newTaskId', { body: 'How much of each powder is there?' }),
  answerQuestion: targetResource('questionId', { answer: 'Two of them are.' }),
  deleteQuestion: targetResource('questionId'),

  sendProposal: ({ context, newTaskId }) => ({
    path: { id: newTaskId },
    body: {
      approach: 'I can measure all eight powders next week and fit each pattern.',
      estimatedDate: getFutureDate(context, 14),
    },
  }),
  listTaskProposals: targetResource('taskId'),
  getProposal: targetResource('proposalId'),
  editProposal: targetResource('proposalId', { terms: 'Co-authorship.' }),
  acceptProposal: targetResource('proposalId', { version: 1 }),
  declineProposal: targetResource('proposalId'),
  withdrawProposal: targetResource('proposalId'),

  getCollaboration: targetResource('activeCollaborationId'),
  confirmCompletion: targetResource('activeCollaborationId'),
  withdrawConfirmation: targetResource('activeCollaborationId'),
  cancelCollaboration: targetResource('activeCollaborationId', {}),
  createMilestone: targetResource('activeCollaborationId', { title: 'Patterns fitted' }),
  updateMilestone: targetResource('milestoneId', { done: true }),
  deleteMilestone: targetResource('milestoneId'),
  submitReview: targetResource('completedCollaborationId', REVIEW_INPUT),
  updateReview: targetResource('unreleasedReviewId', { rating: 5 }),

  openConversation: ({ users }) => ({ body: { userId: users.owner.id } }),
  getConversation: targetResource('conversationId'),
  listMessages: targetResource('conversationId'),
  listAttachments: targetResource('conversationId'),
  uploadAttachment: ({ conversationId }) => ({
    path: { id: conversationId },
    query: { fileName: 'notes.txt' },
    body: Buffer.from('Notes'),
  }),
  getAttachment: targetResource('attachmentId'),
  downloadAttachment: targetResource('attachmentId'),
  deleteAttachment: targetResource('attachmentId'),

  markNotificationsRead: () => ({ body: {} }),
  markNotificationRead: targetResource('notificationId'),
  updateNotificationPreferences: () => ({ body: { weeklyEmail: true } }),

  blockUser: targetOwner,
  unblockUser: targetOwner,
  createReport: ({ taskId }) => ({
    body: { targetType: 'task', targetId: taskId, reason: 'spam' },
  }),
  getModerationCase: ({ messageId }) => ({ path: { targetType: 'message', targetId: messageId } }),
  resolveReport: targetResource('reportId', { action: 'hide', reason: 'Spam.' }),
  reverseResolution: targetResource('upheldReportId', { action: 'restore', reason: 'A mistake.' }),
  downloadReportedAttachment: targetResource('reportId'),
};
