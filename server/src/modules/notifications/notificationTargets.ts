import type { NotificationRow } from './notificationRows.ts';
import type { Notification } from './schemas.ts';

/** What a tap on a notification opens. */
export type Target = Pick<Notification, 'link' | 'explanation'>;

export function createTarget(link: string): Target {
  return { link, explanation: null };
}

function createTargetIfVisible(isVisible: boolean, link: string, noun: string): Target {
  return isVisible
    ? createTarget(link)
    : {
        link: null,
        explanation: `This ${noun} is no longer available. It was removed, or its author is no longer on Etal.`,
      };
}

export function getTaskTarget(row: NotificationRow): Target {
  return createTargetIfVisible(row.isTaskVisible, `tasks/${row.refId}`, 'task');
}

export function getProposalTarget(row: NotificationRow): Target {
  return createTargetIfVisible(row.isProposalVisible, `proposals/${row.refId}`, 'proposal');
}

export function getQuestionTarget(row: NotificationRow): Target {
  return createTargetIfVisible(row.isQuestionVisible, `tasks/${row.taskId}/questions`, 'question');
}

export function getRequestTarget({ actor }: NotificationRow): Target {
  return createTargetIfVisible(actor?.isListed ?? false, 'network?segment=requests', 'request');
}

export function getActorTarget({ actor }: NotificationRow): Target {
  return createTargetIfVisible(actor?.isListed ?? false, `users/${actor?.id}`, 'profile');
}

export function getCollaborationTarget(row: NotificationRow): Target {
  return createTarget(`collaborations/${row.refId}`);
}

export function getConversationTarget(row: NotificationRow): Target {
  return createTarget(`conversations/${row.refId}`);
}

/** Returns null for content that has no screen of its own. */
export function getModeratedContentLink({ moderation }: NotificationRow): string | null {
  switch (moderation?.targetType) {
    case 'task':
      return `tasks/${moderation.targetId}`;
    case 'proposal':
      return `proposals/${moderation.targetId}`;
    case 'user':
      return `users/${moderation.targetId}`;
    default:
      return null;
  }
}
