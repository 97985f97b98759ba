import { readFile } from 'node:fs/promises';

import type { ScreenName } from '../../app/navigation/types';
import { uploadAttachment } from '../../server/src/modules/conversations/attachments/uploadAttachment';
import { moderateCase } from '../../server/src/modules/moderation/moderateCase';
import { saveTask } from '../../server/src/modules/tasks/savedTasks';
import { updateUser } from '../../server/src/modules/users/updateUser';
import { createDataset } from '../../server/test/authorization/dataset';
import { REVIEW_INPUT } from '../../server/test/collaborationFixtures';
import { createMessage } from '../../server/test/conversationFactories';
import {
  createBlock,
  createProposal,
  createTask,
  createUser,
  type TestUser,
} from '../../server/test/factories';
import { createSpamReport } from '../../server/test/moderationFactories';
import type { TestServer } from '../support/startTestServer';

export interface ScreenVisit {
  link: string;
  /** The names of the buttons that lead from `link` to the screen. */
  buttons?: (string | RegExp)[];
  /** Text that the screen shows only when it has its data. */
  content: string;
}

/** These need a request to be reached, or belong to an account that is hidden or not active. */
type ExcludedScreenName =
  | 'Welcome'
  | 'SignInEmail'
  | 'SignInCode'
  | 'ChangeEmailCode'
  | 'ProfileSetup'
  | 'Suspended'
  | 'HiddenProfile';

type ScreenVisits = Record<Exclude<ScreenName, ExcludedScreenName>, ScreenVisit>;

const OWN_TASK_TITLE = 'Phase analysis of eight oxide powders';
const OTHER_TASK_TITLE = 'Raman maps of six pigments';

/** Creates a user who has content on every screen. A new screen fails to compile without a row. */
export async function createScreenVisits({
  context,
  url,
}: TestServer): Promise<{ user: TestUser; visits: ScreenVisits }> {
  const dataset = await createDataset(context, url);
  const { owner: user, member, unrelated, thirdParty } = dataset.users;
  const { taskId, conversationId } = dataset;
  await updateUser(context, user, { isModerator: true });
  await createProposal(context, { id: taskId }, unrelated);
  await createBlock(context, user, await createUser(context, { displayName: 'Victor Spam' }));

  const otherTask = await createTask(context, unrelated, { title: OTHER_TASK_TITLE });
  await saveTask(context, user.id, otherTask.id);
  await createSpamReport(context, thirdParty, { targetType: 'task', targetId: otherTask.id });
  const reportId = await createSpamReport(context, unrelated, {
    targetType: 'user',
    targetId: thirdParty.id,
  });
  await moderateCase(context, user.id, reportId, {
    action: 'dismiss',
    reason: 'Nothing wrong here.',
  });

  const image = {
    fileName: 'holder.png',
    mediaType: 'image/png',
    content: await readFile('assets/icon.png'),
  };
  const imageId = await uploadAttachment(context, member.id, { conversationId, ...image });
  await createMessage(context, conversationId, member, 'Here is the holder.', imageId);

  const task = `tasks/${taskId}`;
  const profile = `users/${user.id}`;
  const conversation = `conversations/${conversationId}`;
  const publication = 'Phases of oxide powders';
  const visits: ScreenVisits = {
    ForYou: { link: 'feed', content: OTHER_TASK_TITLE },
    Search: { link: 'search', content: OTHER_TASK_TITLE },
    Messages: { link: 'messages', content: 'Here is the holder.' },
    Collaborations: { link: 'collaborations', content: OWN_TASK_TITLE },

    TaskWizard: { link: 'feed', buttons: ['Post a task'], content: 'Instrument run' },
    Task: { link: task, content: 'Raw patterns and a short summary.' },
    EditTask: { link: task, buttons: [/^Edit$/], content: 'Raw patterns and a short summary.' },
    SavedTasks: { link: profile, buttons: ['Saved tasks'], content: OTHER_TASK_TITLE },
    Questions: { link: `${task}/questions`, content: 'Are the powders air-sensitive?' },
    SuggestedResearchers: {
      link: `tasks/${dataset.newTaskId}`,
      buttons: ['See all suggested researchers'],
      content: 'Sam Okoro',
    },

    ProposalForm: {
      link: `tasks/${otherTask.id}`,
      buttons: ['Send proposal'],
      content: OTHER_TASK_TITLE,
    },
    Proposals: { link: `${task}/proposals`, content: 'Sam Okoro' },
    Proposal: {
      link: `proposals/${dataset.proposalId}`,
      content: 'An acknowledgement in the paper.',
    },
    CompareProposals: { link: `${task}/proposals`, buttons: ['Compare'], content: 'Sam Okoro' },

    Conversation: { link: conversation, content: 'Here is the holder.' },
    ImagePreview: { link: conversation, buttons: [/holder\.png/], content: 'holder.png' },
    ConversationFiles: {
      link: conversation,
      buttons: [/conversation details/, 'Files'],
      content: 'samples.txt',
    },

    Collaboration: {
      link: `collaborations/${dataset.activeCollaborationId}`,
      content: 'Samples received',
    },
    AmendmentForm: {
      link: `collaborations/${dataset.activeCollaborationId}`,
      buttons: [/^Propose a change$/],
      content: 'It applies once Max Member agrees',
    },
    AgreementHistory: {
      link: `collaborations/${dataset.activeCollaborationId}`,
      buttons: [/^Agreement history$/],
      content: 'Original agreement',
    },
    ReviewForm: {
      link: `collaborations/${dataset.completedCollaborationId}/review`,
      content: 'Max Member',
    },

    Notifications: { link: 'notifications', content: 'Max Member' },
    NotificationSettings: { link: 'settings/notifications', content: 'Proposals' },

    Profile: { link: profile, content: publication },
    EditProfile: { link: profile, buttons: ['Edit profile'], content: 'Materials chemistry' },
    ProfileReviews: { link: profile, buttons: [/1 review$/], content: REVIEW_INPUT.comment },
    ProfileTasks: { link: profile, buttons: ['See all: Open tasks'], content: OWN_TASK_TITLE },
    ProfileCollaborations: { link: profile, buttons: [/, Completed$/], content: OWN_TASK_TITLE },
    Publications: { link: profile, buttons: [/, Publication$/], content: publication },
    PublicationForm: { link: profile, buttons: [/, Publication$/, publication], content: 'DOI' },
    ImportPublications: {
      link: profile,
      buttons: [/, Publication$/, /^Import/],
      content: 'Or paste entries',
    },
    Offering: { link: profile, buttons: [/^600 MHz/], content: 'Fridays are free' },
    OfferingForm: { link: profile, buttons: [/^Edit 600 MHz/], content: 'Edit offer' },
    Network: { link: 'network', content: 'Max Member' },

    Report: {
      link: `users/${member.id}`,
      buttons: ['More actions', /^Report/],
      content: 'Harassment',
    },
    Settings: { link: 'settings', content: user.email },
    ChangeEmail: { link: 'settings', buttons: ['Change email'], content: 'New email' },
    DeleteAccount: {
      link: 'settings',
      buttons: ['Data deletion request'],
      content: 'Delete account',
    },
    Devices: { link: 'settings', buttons: [/devices/i], content: 'Signed in' },
    BlockedUsers: { link: 'settings', buttons: [/^Blocked/], content: 'Victor Spam' },
    Staff: { link: 'staff', content: OTHER_TASK_TITLE },
    StaffAction: {
      link: `users/${member.id}`,
      buttons: ['More actions', 'Hide profile'],
      content: 'Hide this profile?',
    },
    StaffAlerts: {
      link: 'staff?section=overview',
      buttons: [new RegExp(`^${OTHER_TASK_TITLE}`)],
      content: member.displayName,
    },
    StaffCase: { link: 'staff', buttons: [/^Task,/], content: OTHER_TASK_TITLE },
    AuditLog: { link: 'staff', buttons: ['Audit log'], content: 'Nothing wrong here.' },
  };
  // The profile links to the list of open tasks only when its preview does not hold them all.
  await Promise.all([createTask(context, user), createTask(context, user)]);
  return { user, visits };
}
