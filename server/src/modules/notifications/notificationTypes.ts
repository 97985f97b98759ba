import type { NotificationCategory } from '../../db/schema/index.ts';
import {
  createTarget,
  createTargetIfVisible,
  type LoadedNotification,
  type SubjectKindName,
  type Target,
} from './subjectKinds.ts';

interface TypeDefinition {
  category: NotificationCategory;
  /** What `refId` identifies. */
  subjectKind: SubjectKindName;
  formatTitle(actorName: string, notification: LoadedNotification): string;
  /** Shown before the link is opened. */
  formatExplanation?(notification: LoadedNotification): string;
  /** Replaces the target of `subjectKind`. */
  getTarget?(notification: LoadedNotification): Target;
  /** The task's screen shows the subject, so opening the task reads the notification. */
  isShownOnTask?: boolean;
}

const NOUN_BY_TARGET_TYPE: Record<string, string> = {
  user: 'profile',
  offering: 'offer',
  amendment: 'proposed change',
  review_reply: 'reply',
};

/** Names a type of report target in the users' words. */
export function getTargetNoun(targetType: string): string {
  return NOUN_BY_TARGET_TYPE[targetType] ?? targetType;
}

/** Names the reported or moderated content. */
function getContentNoun({ subject }: LoadedNotification): string {
  return getTargetNoun(subject?.targetType ?? 'content');
}

const MAX_NAMED_TAGS = 3;
const LIST_FORMAT = new Intl.ListFormat('en-GB');

function formatMatchedTags({ subject }: LoadedNotification): string {
  const tags = subject?.matchedTags ?? [];
  const otherCount = tags.length - MAX_NAMED_TAGS;
  const names = otherCount > 0 ? [...tags.slice(0, MAX_NAMED_TAGS), `${otherCount} more`] : tags;
  return LIST_FORMAT.format(names) || 'your expertise';
}

// A key is stored in `notifications.type`, so renaming or removing one takes a migration.
const DEFINITIONS = {
  proposal_received: {
    category: 'proposals',
    subjectKind: 'proposal',
    formatTitle: (name) => `${name} sent you a proposal`,
  },
  proposal_edited: {
    category: 'proposals',
    subjectKind: 'proposal',
    formatTitle: (name) => `${name} edited their proposal`,
  },
  proposal_accepted: {
    category: 'proposals',
    subjectKind: 'collaboration',
    formatTitle: (name) => `${name} accepted your proposal`,
  },
  proposal_declined: {
    category: 'proposals',
    subjectKind: 'proposal',
    formatTitle: () => 'Your proposal was declined',
  },
  task_edited: {
    category: 'proposals',
    subjectKind: 'task',
    formatTitle: (name) => `${name} edited a task you sent a proposal for`,
  },
  task_closed: {
    category: 'proposals',
    subjectKind: 'task',
    formatTitle: () => 'A task you sent a proposal for has closed',
  },
  task_reopened: {
    category: 'proposals',
    subjectKind: 'task',
    formatTitle: () => 'A task is open again: you can resend your proposal',
  },
  proposal_on_hold: {
    category: 'proposals',
    subjectKind: 'proposal',
    formatTitle: () => 'Your proposal is on hold while its task is unavailable',
  },
  task_deleted: {
    category: 'proposals',
    subjectKind: 'proposal',
    formatTitle: () => 'A task you sent a proposal for was deleted',
  },
  task_republished: {
    category: 'proposals',
    subjectKind: 'proposal',
    formatTitle: (name) => `${name} chose someone, and a place is still open`,
  },
  details_shared: {
    category: 'proposals',
    subjectKind: 'task',
    formatTitle: (name) => `${name} shared private details with you`,
  },
  task_overdue: {
    category: 'tasks',
    subjectKind: 'task',
    formatTitle: () => 'Your task is overdue: move its due date to keep it open',
  },
  task_expired: {
    category: 'tasks',
    subjectKind: 'task',
    formatTitle: () => 'Your overdue task was closed',
  },
  invitation: {
    category: 'tasks',
    subjectKind: 'task',
    formatTitle: (name) => `${name} invited you to send a proposal`,
  },
  task_match: {
    category: 'matching_tasks',
    subjectKind: 'task',
    formatTitle: (name, notification) =>
      `${name} posted a task that matches ${formatMatchedTags(notification)}`,
  },
  question_asked: {
    category: 'tasks',
    subjectKind: 'question',
    formatTitle: (name) => `${name} asked a question about your task`,
  },
  question_answered: {
    category: 'tasks',
    subjectKind: 'question',
    formatTitle: (name) => `${name} answered your question`,
    isShownOnTask: true,
  },
  message: {
    category: 'messages',
    subjectKind: 'conversation',
    formatTitle: (name, { eventCount }) =>
      `${name} sent you ${eventCount === 1 ? 'a message' : `${eventCount} messages`}`,
  },
  similar_idea_match: {
    category: 'similar_ideas',
    subjectKind: 'conversation',
    formatTitle: (name) => `${name} has a similar idea`,
  },
  confirmation_needed: {
    category: 'collaborations',
    subjectKind: 'collaboration',
    formatTitle: (name) => `${name} is waiting for you to confirm completion`,
  },
  collaboration_completed: {
    category: 'collaborations',
    subjectKind: 'collaboration',
    formatTitle: (name) => `${name} confirmed too: your collaboration is complete`,
  },
  collaboration_cancelled: {
    category: 'collaborations',
    subjectKind: 'collaboration',
    formatTitle: () => 'Your collaboration was cancelled',
  },
  amendment_proposed: {
    category: 'collaborations',
    subjectKind: 'collaboration',
    formatTitle: (name) => `${name} proposes a change to your agreement`,
  },
  amendment_accepted: {
    category: 'collaborations',
    subjectKind: 'collaboration',
    formatTitle: (name) => `${name} agreed to your change`,
  },
  amendment_declined: {
    category: 'collaborations',
    subjectKind: 'collaboration',
    formatTitle: (name) => `${name} declined your change`,
  },
  collaboration_escalated: {
    category: 'moderation',
    subjectKind: 'collaboration',
    formatTitle: () => 'Your collaborator asked Etal staff to step in: you have 7 days to answer',
  },
  collaboration_delivered: {
    category: 'moderation',
    subjectKind: 'collaboration',
    formatTitle: () => 'Etal staff closed your collaboration as delivered',
  },
  escalation_dismissed: {
    category: 'moderation',
    subjectKind: 'collaboration',
    formatTitle: () => 'Etal staff looked at your collaboration and left it as it is',
  },
  partner_suspended: {
    category: 'collaborations',
    subjectKind: 'collaboration',
    formatTitle: () => 'Your partner was suspended: you can cancel the collaboration',
  },
  partner_reinstated: {
    category: 'collaborations',
    subjectKind: 'collaboration',
    formatTitle: () => 'Your partner’s account is active again',
  },
  review_due: {
    category: 'reviews',
    subjectKind: 'collaboration',
    formatTitle: () => 'Write your review before reviewing closes',
    getTarget: ({ refId }) => createTarget(`collaborations/${refId}/review`),
  },
  review_released: {
    category: 'reviews',
    subjectKind: 'collaboration',
    formatTitle: () => 'Your partner’s review is ready to read',
  },
  review_replied: {
    category: 'reviews',
    subjectKind: 'collaboration',
    formatTitle: () => 'Your partner replied to your review',
  },
  connection_request: {
    category: 'network',
    subjectKind: 'connection',
    formatTitle: (name) => `${name} wants to connect`,
    getTarget: ({ actor }) =>
      createTargetIfVisible(actor?.isListed ?? false, 'network?segment=requests', 'request'),
  },
  connection_accepted: {
    category: 'network',
    subjectKind: 'connection',
    formatTitle: (name) => `${name} accepted your connection request`,
  },
  report_received: {
    category: 'moderation',
    subjectKind: 'report',
    formatTitle: (_name, notification) => {
      const noun = getContentNoun(notification);
      return `${/^[aeiou]/.test(noun) ? 'An' : 'A'} ${noun} was reported`;
    },
    getTarget: () => createTarget('staff'),
  },
  report_actioned: {
    category: 'moderation',
    subjectKind: 'report',
    formatTitle: () => 'Etal staff acted on your report',
    formatExplanation: (notification) =>
      `We looked at the ${getContentNoun(notification)} you reported and found that it breaks Etal’s rules. Thank you for telling us.`,
  },
  report_dismissed: {
    category: 'moderation',
    subjectKind: 'report',
    formatTitle: () => 'Etal staff reviewed your report',
    formatExplanation: (notification) =>
      `We looked at the ${getContentNoun(notification)} you reported and found that it does not break Etal’s rules. You can block anyone you would rather not hear from.`,
  },
  content_hidden: {
    category: 'moderation',
    subjectKind: 'moderationAction',
    formatTitle: (_name, notification) => `Etal staff hid your ${getContentNoun(notification)}`,
    formatExplanation: (notification) =>
      `It was hidden from other researchers for this reason: ${notification.subject?.reason}`,
  },
  photo_removed: {
    category: 'moderation',
    subjectKind: 'moderationAction',
    formatTitle: () => 'Etal staff removed your photo',
    formatExplanation: (notification) =>
      `It was removed from your profile for this reason: ${notification.subject?.reason}`,
  },
  content_restored: {
    category: 'moderation',
    subjectKind: 'moderationAction',
    formatTitle: (_name, notification) =>
      `Etal staff restored your ${getContentNoun(notification)}`,
    formatExplanation: () => 'We looked at it again and made it visible to other researchers.',
  },
} satisfies Record<string, TypeDefinition>;

export type NotificationType = keyof typeof DEFINITIONS;

/** The wording and the target of each type, shared by the app's list, its alerts and the emails. */
export const NOTIFICATION_TYPES: Record<NotificationType, TypeDefinition> = DEFINITIONS;

export const NOTIFICATION_TYPE_NAMES = Object.keys(DEFINITIONS).filter(
  (name): name is NotificationType => name in DEFINITIONS,
);
