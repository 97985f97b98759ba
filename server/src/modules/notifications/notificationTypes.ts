import type { NotificationCategory, NotificationType } from '../../db/schema/index.ts';
import type { NotificationRow } from './notificationRows.ts';
import {
  createTarget,
  getActorTarget,
  getCollaborationTarget,
  getConversationTarget,
  getModeratedContentLink,
  getProposalTarget,
  getQuestionTarget,
  getRequestTarget,
  getTaskTarget,
  type Target,
} from './notificationTargets.ts';

interface TypeDefinition {
  category: NotificationCategory;
  formatTitle(actorName: string, row: NotificationRow): string;
  getTarget(row: NotificationRow): Target;
}

/** Names the reported or moderated content. */
function getContentNoun(row: NotificationRow): string {
  const targetType = row.moderation?.targetType ?? row.reportedType ?? 'content';
  return targetType === 'user' ? 'profile' : targetType;
}

/** The wording and the target of each type, shared by the app's list, its alerts and the emails. */
export const NOTIFICATION_TYPES: Record<NotificationType, TypeDefinition> = {
  proposal_received: {
    category: 'proposals',
    formatTitle: (name) => `${name} sent you a proposal`,
    getTarget: getProposalTarget,
  },
  proposal_accepted: {
    category: 'proposals',
    formatTitle: (name) => `${name} accepted your proposal`,
    getTarget: getCollaborationTarget,
  },
  proposal_declined: {
    category: 'proposals',
    formatTitle: () => 'Your proposal was declined',
    getTarget: getProposalTarget,
  },
  task_edited: {
    category: 'proposals',
    formatTitle: (name) => `${name} edited a task you sent a proposal for`,
    getTarget: getTaskTarget,
  },
  task_closed: {
    category: 'proposals',
    formatTitle: () => 'A task you sent a proposal for has closed',
    getTarget: getTaskTarget,
  },
  task_reopened: {
    category: 'proposals',
    formatTitle: () => 'A task is open again: you can resend your proposal',
    getTarget: getTaskTarget,
  },
  task_overdue: {
    category: 'tasks',
    formatTitle: () => 'Your task is overdue: move its due date to keep it open',
    getTarget: getTaskTarget,
  },
  task_expired: {
    category: 'tasks',
    formatTitle: () => 'Your overdue task was closed',
    getTarget: getTaskTarget,
  },
  invitation: {
    category: 'tasks',
    formatTitle: (name) => `${name} invited you to send a proposal`,
    getTarget: getTaskTarget,
  },
  question_asked: {
    category: 'tasks',
    formatTitle: (name) => `${name} asked a question about your task`,
    getTarget: getQuestionTarget,
  },
  question_answered: {
    category: 'tasks',
    formatTitle: (name) => `${name} answered your question`,
    getTarget: getQuestionTarget,
  },
  message: {
    category: 'messages',
    formatTitle: (name, { eventCount }) =>
      `${name} sent you ${eventCount === 1 ? 'a message' : `${eventCount} messages`}`,
    getTarget: getConversationTarget,
  },
  similar_idea_match: {
    category: 'similar_ideas',
    formatTitle: (name) => `${name} has a similar idea`,
    getTarget: getConversationTarget,
  },
  confirmation_needed: {
    category: 'collaborations',
    formatTitle: (name) => `${name} is waiting for you to confirm completion`,
    getTarget: getCollaborationTarget,
  },
  collaboration_completed: {
    category: 'collaborations',
    formatTitle: (name) => `${name} confirmed too: your collaboration is complete`,
    getTarget: getCollaborationTarget,
  },
  collaboration_cancelled: {
    category: 'collaborations',
    formatTitle: () => 'Your collaboration was cancelled',
    getTarget: getCollaborationTarget,
  },
  partner_suspended: {
    category: 'collaborations',
    formatTitle: () => 'Your partner was suspended: you can cancel the collaboration',
    getTarget: getCollaborationTarget,
  },
  review_due: {
    category: 'reviews',
    formatTitle: () => 'Write your review before reviewing closes',
    getTarget: ({ refId }) => createTarget(`collaborations/${refId}/review`),
  },
  review_released: {
    category: 'reviews',
    formatTitle: () => 'Your partner’s review is ready to read',
    getTarget: getCollaborationTarget,
  },
  connection_request: {
    category: 'network',
    formatTitle: (name) => `${name} wants to connect`,
    getTarget: getRequestTarget,
  },
  connection_accepted: {
    category: 'network',
    formatTitle: (name) => `${name} accepted your connection request`,
    getTarget: getActorTarget,
  },
  report_received: {
    category: 'moderation',
    formatTitle: (_name, row) => `A ${getContentNoun(row)} was reported`,
    getTarget: () => createTarget('staff'),
  },
  report_actioned: {
    category: 'moderation',
    formatTitle: () => 'Etal staff acted on your report',
    getTarget: (row) => ({
      link: null,
      explanation: `We looked at the ${getContentNoun(row)} you reported and found that it breaks Etal’s rules. Thank you for telling us.`,
    }),
  },
  report_dismissed: {
    category: 'moderation',
    formatTitle: () => 'Etal staff reviewed your report',
    getTarget: (row) => ({
      link: null,
      explanation: `We looked at the ${getContentNoun(row)} you reported and found that it does not break Etal’s rules. You can block anyone you would rather not hear from.`,
    }),
  },
  content_hidden: {
    category: 'moderation',
    formatTitle: (_name, row) => `Etal staff hid your ${getContentNoun(row)}`,
    getTarget: (row) => ({
      link: getModeratedContentLink(row),
      explanation: `It was hidden from other researchers for this reason: ${row.moderation?.reason}`,
    }),
  },
  content_restored: {
    category: 'moderation',
    formatTitle: (_name, row) => `Etal staff restored your ${getContentNoun(row)}`,
    getTarget: (row) => ({
      link: getModeratedContentLink(row),
      explanation: 'We looked at it again and made it visible to other researchers.',
    }),
  },
};
