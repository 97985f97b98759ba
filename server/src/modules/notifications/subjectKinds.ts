import { sql, type SQL } from 'drizzle-orm';
import {
  collaborations,
  moderationActions,
  proposals,
  questions,
  reports,
  tasks,
  users,
} from '../../db/schema/index.ts';
import {
  agreementTextColumns,
  isProposalVisible,
  isQuestionVisible,
  isTaskVisible,
  type UserIdExpression,
} from '../../db/visibility.ts';
import { selectTagLabels } from '../tags/tagLabels.ts';
import { selectMatchedTagIds } from '../users/matchedTags.ts';
import type { NotificationRow } from './notificationRows.ts';

/** What a tap on a notification opens. */
export interface Target {
  link: string | null;
  explanation: string | null;
}

/** What the wording of a notification needs to know about the row that `refId` identifies. */
export interface SubjectDetails {
  /** Replaces the title of the notification's task. */
  taskTitle?: string | null;
  /** The task's tags that the recipient is matched by: methods, instruments, then fields. */
  matchedTags?: string[];
  targetType?: string;
  targetId?: string;
  targetUserId?: string;
  reason?: string;
}

export interface LoadedNotification extends NotificationRow {
  /** Undefined if the subject is gone, the recipient may not see it, or its kind has no query. */
  subject: SubjectDetails | undefined;
}

interface SubjectKind {
  /** Selects `id` and a JSON object of `SubjectDetails` for each subject that the viewer may see. */
  buildQuery?(viewerId: UserIdExpression): SQL;
  getTarget(notification: LoadedNotification): Target;
}

const NO_DETAILS = sql`'{}'::json`;

export function createTarget(link: string | null, explanation: string | null = null): Target {
  return { link, explanation };
}

export function createTargetIfVisible(isVisible: boolean, link: string, noun: string): Target {
  const explanation = `This ${noun} is no longer available. It was removed, or its author is no longer on Etal.`;
  return isVisible ? createTarget(link) : createTarget(null, explanation);
}

/** Returns null for content that has no screen of its own. */
function getModeratedContentLink(subject: SubjectDetails | undefined): string | null {
  switch (subject?.targetType) {
    case 'task':
      return `tasks/${subject.targetId}`;
    case 'proposal':
      return `proposals/${subject.targetId}`;
    case 'user':
    case 'offering':
      return `users/${subject.targetUserId}`;
    default:
      return null;
  }
}

function selectMatchedTagLabels(): SQL<string[]> {
  const tagIds = selectMatchedTagIds();
  return selectTagLabels(
    sql`((${tasks.techniqueIds} & ${tagIds}) || (${tasks.instrumentIds} & ${tagIds}) || (${tasks.fieldIds} & ${tagIds}))`,
  );
}

const KINDS = {
  task: {
    buildQuery: (viewerId) => sql`
      select ${tasks.id}, json_build_object('matchedTags', ${selectMatchedTagLabels()})
      from ${tasks} join ${users} on ${users.id} = ${viewerId}
      where ${isTaskVisible(viewerId)}`,
    getTarget: ({ subject, refId }) =>
      createTargetIfVisible(subject !== undefined, `tasks/${refId}`, 'task'),
  },
  proposal: {
    buildQuery: (viewerId) => sql`
      select ${proposals.id}, ${NO_DETAILS}
      from ${proposals} join ${tasks} on ${tasks.id} = ${proposals.taskId}
      where ${isProposalVisible(viewerId)}`,
    getTarget: ({ subject, refId }) =>
      createTargetIfVisible(subject !== undefined, `proposals/${refId}`, 'proposal'),
  },
  question: {
    buildQuery: (viewerId) => sql`
      select ${questions.id}, ${NO_DETAILS}
      from ${questions} join ${tasks} on ${tasks.id} = ${questions.taskId}
      where ${isQuestionVisible(viewerId)}`,
    getTarget: ({ subject, taskId }) =>
      createTargetIfVisible(subject !== undefined, `tasks/${taskId}/questions`, 'question'),
  },
  collaboration: {
    // The members keep the title when they can no longer see the task.
    buildQuery: () => sql`
      select ${collaborations.id}, json_build_object('taskTitle', ${agreementTextColumns.title})
      from ${collaborations}`,
    getTarget: ({ refId }) => createTarget(`collaborations/${refId}`),
  },
  conversation: {
    getTarget: ({ refId }) => createTarget(`conversations/${refId}`),
  },
  connection: {
    getTarget: ({ actor }) =>
      createTargetIfVisible(actor?.isListed ?? false, `users/${actor?.id}`, 'profile'),
  },
  report: {
    buildQuery: () =>
      sql`select id, json_build_object('targetType', ${reports.targetType}) from ${reports}`,
    getTarget: () => createTarget(null),
  },
  moderationAction: {
    buildQuery: () => sql`
      select id, json_build_object(
        'targetType', ${moderationActions.targetType},
        'targetId', ${moderationActions.targetId},
        'targetUserId', ${moderationActions.targetUserId},
        'reason', ${moderationActions.reason})
      from ${moderationActions}`,
    getTarget: ({ subject }) => createTarget(getModeratedContentLink(subject)),
  },
} satisfies Record<string, SubjectKind>;

export type SubjectKindName = keyof typeof KINDS;

/** The kinds of row that a notification's `refId` can identify. */
export const SUBJECT_KINDS: Record<SubjectKindName, SubjectKind> = KINDS;
