import type { Context } from '../src/context.ts';
import { uploadAttachment } from '../src/modules/conversations/attachments/uploadAttachment.ts';
import { alertResearchers } from '../src/modules/matching/alertResearchers.ts';
import { updatePreferences } from '../src/modules/notifications/preferences.ts';
import { createApiClient, type ApiClient, type ApiResponse } from './apiClient.ts';
import { createUpload } from './attachmentFactories.ts';
import { createMessage } from './conversationFactories.ts';
import { createTask, createUser, getFutureDate, type TestUser } from './factories.ts';
import type { FakeMailer } from './fakes.ts';
import { createImageMessage, createProfilePhoto } from './imageFactories.ts';

interface Server {
  url: string;
  context: Context;
  mailer: FakeMailer;
}

/** Each value occurs only in the named text of the fixture's `user`. */
export const MARKERS = {
  email: 'zqxemail',
  previousEmail: 'zqxformer',
  name: 'zqxname',
  affiliation: 'zqxaffiliation',
  bio: 'zqxbio',
  skill: 'zqxskill',
  customTag: 'zqxtag',
  education: 'zqxeducation',
  publication: 'zqxpublication',
  offering: 'zqxoffering',
  task: 'zqxtask',
  proposal: 'zqxproposal',
  question: 'zqxquestion',
  answer: 'zqxanswer',
  message: 'zqxmessage',
  fileName: 'zqxfilename',
  fileContent: 'zqxcontent',
  cancellation: 'zqxcancellation',
  report: 'zqxreport',
  amendment: 'zqxamendment',
  statement: 'zqxstatement',
  reviewReply: 'zqxreply',
  /** In the tasks and proposals that became collaborations. */
  agreement: 'zqxagreement',
  /** In the message that `partner` reported. */
  reportedMessage: 'zqxflagged',
};

/** Occurs in every private text of the fixture's `partner`. */
export const PARTNER_MARKER = 'zqxpartner';

export interface AccountFixture {
  user: TestUser;
  partner: TestUser;
  /** An open task of `user`, with a pending proposal of `partner`. */
  userTaskId: string;
  /** An open task of `partner`, with a pending proposal and a matched tap of `user`. */
  partnerTaskId: string;
  /** The task of `partner` on which `user` is collaborating. */
  reopeningTaskId: string;
  directConversationId: string;
}

/** Returns a client that throws on a refusal. */
function createStrictClient(server: Server, user: TestUser): ApiClient {
  const entries = Object.entries(createApiClient(server.url, user.token)).map(([method, send]) => [
    method,
    async (...[path, body, headers]: Parameters<typeof send>): Promise<ApiResponse> => {
      const response = await send(path, body, {
        'idempotency-key': crypto.randomUUID(),
        ...headers,
      });
      if (response.status >= 300) {
        throw new Error(`${method} ${path} returned ${response.status}: ${response.body.message}`);
      }
      return response;
    },
  ]);
  return Object.fromEntries(entries) as ApiClient;
}

async function createMarkedTask(server: Server, owner: TestUser, marker: string): Promise<string> {
  const text = `Task about ${marker}`;
  const overrides = {
    title: text,
    objective: text,
    deliverables: text,
    privateDetails: `Hypothesis about ${marker}`,
  };
  return (await createTask(server.context, owner, overrides)).id;
}

async function sendProposal(
  server: Server,
  proposer: TestUser,
  taskId: string,
  marker: string,
): Promise<string> {
  const { body } = await createStrictClient(server, proposer).post(`/tasks/${taskId}/proposals`, {
    approach: `I can measure all of the samples next week, with ${marker} as the reference.`,
    terms: `Terms of ${marker}`,
    contributionRoles: ['investigation'],
    estimatedDate: getFutureDate(server.context, 21),
  });
  return body.id;
}

/** Returns the collaboration's API path and its task's id. */
async function startCollaboration(
  server: Server,
  user: TestUser,
  partner: TestUser,
  userRole: 'owner' | 'collaborator',
): Promise<{ path: string; taskId: string }> {
  const [owner, collaborator] = userRole === 'owner' ? [user, partner] : [partner, user];
  const getMarker = (author: TestUser): string => (author === user ? MARKERS.agreement : 'quartz');
  const taskId = await createMarkedTask(server, owner, getMarker(owner));
  const proposalId = await sendProposal(server, collaborator, taskId, getMarker(collaborator));
  const ownerApi = createStrictClient(server, owner);
  const { body } = await ownerApi.post(`/proposals/${proposalId}/accept`, { version: 1 });
  await ownerApi.post(`/collaborations/${body.id}/milestones`, { title: 'Post the samples' });
  return { path: `/collaborations/${body.id}`, taskId };
}

async function fillProfile(server: Server, user: TestUser): Promise<void> {
  const api = createStrictClient(server, user);
  const email = `${MARKERS.email}@example.edu`;
  await api.post('/me/email/code', { email });
  await api.post('/me/email', { email, code: server.mailer.getLatestCode(email) });
  await api.post('/auth/code', { email });
  await api.patch('/me', {
    displayName: `Ada ${MARKERS.name}`,
    affiliation: MARKERS.affiliation,
    country: 'SE',
    bio: MARKERS.bio,
    showsEmailDomain: true,
    methods: ['X-ray diffraction', MARKERS.customTag],
    skills: [MARKERS.skill],
    capabilities: [MARKERS.skill],
    education: [{ degree: 'PhD', institution: MARKERS.education, startYear: 2019 }],
  });
  await createProfilePhoto(server.context, user);
  await api.post('/me/offerings', {
    title: `Time on ${MARKERS.offering}`,
    description: `Fridays are free on ${MARKERS.offering}.`,
    fields: ['Materials chemistry'],
    methods: [`Method of ${MARKERS.offering}`],
    instruments: ['NMR spectrometer'],
    workMode: 'on_site',
    country: 'SE',
  });
  await api.post('/me/publications', { title: `On ${MARKERS.publication}`, year: 2024 });
  await updatePreferences(server.context, user.id, {
    weeklyEmail: true,
    offers: [{ offer: 'paid_work', isSelected: true }],
  });
}

async function createTaskActivity(
  server: Server,
  user: TestUser,
  partner: TestUser,
): Promise<{ userTaskId: string; partnerTaskId: string }> {
  const userApi = createStrictClient(server, user);
  const partnerApi = createStrictClient(server, partner);
  const userTaskId = await createMarkedTask(server, user, MARKERS.task);
  const partnerTaskId = await createMarkedTask(server, partner, 'oxides');

  await userApi.post(`/tasks/${userTaskId}/invitations`, { userId: partner.id });
  await partnerApi.post(`/tasks/${partnerTaskId}/invitations`, { userId: user.id });
  await userApi.put(`/me/saved-tasks/${partnerTaskId}`);
  await partnerApi.put(`/me/saved-tasks/${userTaskId}`);
  await userApi.post(`/tasks/${partnerTaskId}/questions`, { body: `Is ${MARKERS.question} dry?` });
  const question = await partnerApi.post(`/tasks/${userTaskId}/questions`, {
    body: 'Are the powders air-sensitive?',
  });
  await userApi.post(`/questions/${question.body.id}/answer`, { answer: MARKERS.answer });
  await sendProposal(server, partner, userTaskId, PARTNER_MARKER);
  const proposalId = await sendProposal(server, user, partnerTaskId, MARKERS.proposal);
  await partnerApi.post('/conversations', { proposalId });

  const fileId = await createUpload(
    server.context,
    user,
    `${MARKERS.fileName}.csv`,
    MARKERS.fileContent,
  );
  await userApi.patch(`/tasks/${userTaskId}`, { files: [{ id: fileId, isPrivate: true }] });
  await userApi.patch(`/proposals/${proposalId}`, { fileIds: [fileId] });

  const tapperApi = createStrictClient(server, await createUser(server.context));
  await tapperApi.post(`/tasks/${partnerTaskId}/similar`, { active: true });
  await userApi.post(`/tasks/${partnerTaskId}/similar`, { active: true });
  await partnerApi.post(`/tasks/${userTaskId}/similar`, { active: true });
  await userApi.post('/reports', {
    targetType: 'task',
    targetId: partnerTaskId,
    reason: 'spam',
    details: MARKERS.report,
  });
  return { userTaskId, partnerTaskId };
}

/** Returns the id of the direct conversation. */
async function createNetworkActivity(
  server: Server,
  user: TestUser,
  partner: TestUser,
): Promise<string> {
  const { context } = server;
  const userApi = createStrictClient(server, user);
  const partnerApi = createStrictClient(server, partner);
  await userApi.put(`/users/${partner.id}/follow`);
  await partnerApi.put(`/users/${user.id}/follow`);
  await userApi.put(`/users/${(await createUser(context)).id}/block`);
  await createStrictClient(server, await createUser(context)).put(`/users/${user.id}/block`);
  const connection = await userApi.post('/connections', { addresseeId: partner.id });
  await partnerApi.post(`/connections/${connection.body.id}/accept`);

  const conversationId = (await userApi.post('/conversations', { userId: partner.id })).body.id;
  const reported = await createMessage(context, conversationId, user, MARKERS.reportedMessage);
  await partnerApi.post('/reports', {
    targetType: 'message',
    targetId: reported.id,
    reason: 'spam',
  });
  await createMessage(context, conversationId, partner, PARTNER_MARKER);
  const file = {
    conversationId,
    fileName: `${MARKERS.fileName}.txt`,
    mediaType: 'text/plain',
    content: Buffer.from(MARKERS.fileContent),
  };
  await userApi.get(
    `/attachments/${await createImageMessage(context, conversationId, user)}/thumbnail`,
  );
  await uploadAttachment(context, user.id, file);
  const attachmentId = await uploadAttachment(context, user.id, file);
  await createMessage(context, conversationId, user, MARKERS.message, attachmentId);
  return conversationId;
}

/** Creates a collaboration in each state. Returns the task of the active one that `partner` owns. */
async function createCollaborations(
  server: Server,
  user: TestUser,
  partner: TestUser,
): Promise<string> {
  const userApi = createStrictClient(server, user);
  const partnerApi = createStrictClient(server, partner);
  const completed = await startCollaboration(server, user, partner, 'owner');
  for (const api of [userApi, partnerApi]) {
    await api.post(`${completed.path}/confirm`);
  }
  await userApi.post(`${completed.path}/reviews`, {
    rating: 5,
    comment: 'Careful measurements and clear notes.',
  });
  const review = await partnerApi.post(`${completed.path}/reviews`, {
    rating: 3,
    comment: `Working with ${MARKERS.name} went well.`,
  });
  await userApi.post(`/reviews/${review.body.id}/reply`, { body: MARKERS.reviewReply });
  const cancelled = await startCollaboration(server, user, partner, 'collaborator');
  await userApi.post(`${cancelled.path}/cancel`, { reason: MARKERS.cancellation });
  const active = await startCollaboration(server, user, partner, 'owner');
  const accepted = await userApi.post(`${active.path}/amendments`, {
    terms: `New terms of ${MARKERS.agreement}`,
    note: MARKERS.amendment,
  });
  await partnerApi.post(`/amendments/${accepted.body.id}/accept`);
  await userApi.post(`${active.path}/amendments`, { deliverables: MARKERS.amendment });
  const escalated = await startCollaboration(server, user, partner, 'owner');
  await partnerApi.post(`${escalated.path}/confirm`);
  await userApi.post(`${escalated.path}/cancel`, {});
  await partnerApi.post(`${escalated.path}/escalate`, { details: PARTNER_MARKER });
  await userApi.post(`${escalated.path}/statement`, { details: MARKERS.statement });
  return (await startCollaboration(server, user, partner, 'collaborator')).taskId;
}

/** Creates a user who has used every feature, most of them with `partner`. */
export async function createAccountFixture(server: Server): Promise<AccountFixture> {
  const user = await createUser(server.context, { email: `${MARKERS.previousEmail}@example.org` });
  const partner = await createUser(server.context, {
    displayName: 'Lena Brandt',
    email: `${PARTNER_MARKER}@example.org`,
  });
  await alertResearchers(server.context, await createTask(server.context, partner), [user.id]);
  await fillProfile(server, user);
  return {
    user,
    partner,
    ...(await createTaskActivity(server, user, partner)),
    directConversationId: await createNetworkActivity(server, user, partner),
    reopeningTaskId: await createCollaborations(server, user, partner),
  };
}
