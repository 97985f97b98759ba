import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import {
  amendments,
  blocks,
  collaborations,
  detailGrants,
  invitations,
  messages,
  offerings,
  proposals,
  questions,
  reports,
  reviewReplies,
  reviews,
  taskAttachments,
  tasks,
  users,
} from './schema/index.ts';

// What a viewer may see. Every read filters with these conditions and repeats none of them.

/** A literal user id, a column or a placeholder. */
export type UserIdExpression = string | SQLWrapper;

// Drizzle drops the table name from the top-level columns of a select-list expression, which makes
// a correlated subquery compare the wrong columns. It leaves nested expressions alone.
function wrapCondition(condition: SQL): SQL<boolean> {
  return sql<boolean>`(${condition})`;
}

/** Neither user has blocked the other. */
export function isUnblocked(viewerId: UserIdExpression, userId: UserIdExpression): SQL<boolean> {
  return wrapCondition(sql`
    not exists (select from ${blocks} where ${blocks.blockerId} = ${viewerId} and ${blocks.blockedId} = ${userId})
    and not exists (select from ${blocks} where ${blocks.blockedId} = ${viewerId} and ${blocks.blockerId} = ${userId})`);
}

/** The user has a complete profile and is not hidden, suspended, deleted or blocked. */
export function isUserListed(viewerId: UserIdExpression, userId: UserIdExpression): SQL<boolean> {
  // Unlisted users are few, so excluding them is cheaper than joining the listed ones.
  return wrapCondition(sql`
    not exists (select from ${users} unlisted where unlisted.id = ${userId} and not unlisted.is_listed)
    and ${isUnblocked(viewerId, userId)}`);
}

export function isUserVisible(viewerId: UserIdExpression, userId: UserIdExpression): SQL<boolean> {
  return wrapCondition(sql`${userId}::uuid = ${viewerId} or ${isUserListed(viewerId, userId)}`);
}

/**
 * The name that the viewer may read of a user who is not visible to them, or null. A blocker keeps the
 * name that they blocked, unless staff have hidden the profile.
 */
export function selectBlockedName(viewerId: UserIdExpression): SQL<string | null> {
  const query = sql`
    select own_block.blocked_name from ${blocks} own_block
    where own_block.blocker_id = ${viewerId} and own_block.blocked_id = ${users.id} and ${users.hiddenAt} is null`;
  return sql`(${query})`;
}

/**
 * The viewer may read the profile, though not act on it. A moderator can also read that of a hidden
 * or suspended user with a case, and a block does not keep a reported profile from them.
 */
export function isProfileVisible(viewerId: UserIdExpression): SQL<boolean> {
  return wrapCondition(sql`
    ${isUserVisible(viewerId, users.id)} or (
      ${users.deletedAt} is null and ${users.profileCompletedAt} is not null
      and exists (select from ${users} moderator where moderator.id = ${viewerId} and moderator.is_moderator)
      and exists (
        select from ${reports}
        where ${reports.targetUserId} = ${users.id}
          and (${reports.targetType} = 'user' or ${isUnblocked(viewerId, users.id)})))`);
}

/** An invited-only task exists only for its owner, its invitees and its proposers. */
function isInTaskAudience(viewerId: UserIdExpression): SQL<boolean> {
  // The planner charges an `array(…)` once. It charges `in` or `exists` for each task that a join
  // looks up, and then prefers to read every task.
  return wrapCondition(sql`
    ${tasks.visibility} <> 'invited' or ${tasks.ownerId} = ${viewerId}
    or ${tasks.id} = any(array(select invited.task_id from ${invitations} invited where invited.user_id = ${viewerId}))
    or ${tasks.id} = any(array(select sent.task_id from ${proposals} sent where sent.proposer_id = ${viewerId}))`);
}

/** The task may appear in the feed, in search and on a profile. Its status is not considered. */
export function isTaskListed(viewerId: UserIdExpression): SQL<boolean> {
  return wrapCondition(sql`
    ${tasks.hiddenAt} is null and ${tasks.deletedAt} is null
    and ${isInTaskAudience(viewerId)} and ${isUserListed(viewerId, tasks.ownerId)}`);
}

function isOwnTask(viewerId: UserIdExpression): SQL<boolean> {
  return wrapCondition(sql`${tasks.ownerId} = ${viewerId} and ${tasks.deletedAt} is null`);
}

/** An owner can also open their hidden task, to read the reason. */
export function isTaskVisible(viewerId: UserIdExpression): SQL<boolean> {
  return wrapCondition(sql`${isOwnTask(viewerId)} or ${isTaskListed(viewerId)}`);
}

/** The task's title may appear on profiles and reviews, whoever reads them. */
export function isTaskTitlePublic(): SQL<boolean> {
  return wrapCondition(sql`
    ${tasks.hiddenAt} is null and ${tasks.deletedAt} is null and ${tasks.visibility} <> 'invited'`);
}

/** The viewer may read the task's private details and private files. */
export function canReadPrivateDetails(viewerId: UserIdExpression): SQL<boolean> {
  return wrapCondition(sql`
    ${isOwnTask(viewerId)} or (
      exists (select from ${detailGrants} granted where granted.task_id = ${tasks.id} and granted.user_id = ${viewerId})
      and ${isTaskListed(viewerId)}
    )`);
}

/** The query must join `tasks` and `taskAttachments`. */
export function isTaskFileVisible(viewerId: UserIdExpression): SQL<boolean> {
  return wrapCondition(sql`
    case when ${taskAttachments.isPrivate} then ${canReadPrivateDetails(viewerId)} else ${isTaskVisible(viewerId)} end`);
}

/** The offering takes requests, whoever may see it. */
export function isOfferingAvailable(): SQL<boolean> {
  return wrapCondition(sql`${offerings.isAvailable} and ${offerings.hiddenAt} is null`);
}

/** The offering may appear in search and among suggestions. */
export function isOfferingListed(viewerId: UserIdExpression): SQL<boolean> {
  return wrapCondition(
    sql`${isOfferingAvailable()} and ${isUserListed(viewerId, offerings.ownerId)}`,
  );
}

/** A profile also shows its unavailable offerings, and to its owner the hidden ones. */
export function isOfferingVisible(viewerId: UserIdExpression): SQL<boolean> {
  return wrapCondition(sql`
    ${offerings.ownerId} = ${viewerId}
    or (${offerings.hiddenAt} is null and ${isUserListed(viewerId, offerings.ownerId)})`);
}

/** Only the proposer and the task's owner can read a proposal. The query must join `tasks`. */
export function isProposalVisible(viewerId: UserIdExpression): SQL<boolean> {
  return wrapCondition(sql`
    ${proposals.proposerId} = ${viewerId}
    or (${isOwnTask(viewerId)} and ${proposals.hiddenAt} is null and ${isUserListed(viewerId, proposals.proposerId)})`);
}

/** A question is private to the asker and the owner until answered. The query must join `tasks`. */
export function isQuestionVisible(viewerId: UserIdExpression): SQL<boolean> {
  return wrapCondition(sql`
    ${isTaskVisible(viewerId)} and (
      ${questions.askerId} = ${viewerId}
      or (
        ${questions.hiddenAt} is null and ${isUserListed(viewerId, questions.askerId)}
        and (${questions.answeredAt} is not null or ${tasks.ownerId} = ${viewerId})
      )
    )`);
}

/** Only the task's owner can read a hidden answer. The query must select a visible question. */
export function isAnswerVisible(viewerId: UserIdExpression): SQL<boolean> {
  return wrapCondition(sql`${questions.answerHiddenAt} is null or ${tasks.ownerId} = ${viewerId}`);
}

/** The review appears on its subject's profile and counts in the average. A block changes neither. */
export function isReviewPublic(): SQL<boolean> {
  return wrapCondition(sql`${reviews.releasedAt} is not null and ${reviews.hiddenAt} is null`);
}

export function isReviewVisible(viewerId: UserIdExpression): SQL<boolean> {
  return wrapCondition(
    sql`${reviews.authorId} is not distinct from ${viewerId} or ${isReviewPublic()}`,
  );
}

/** The query must select a review that the viewer may read. */
export function isReviewReplyVisible(viewerId: UserIdExpression): SQL<boolean> {
  return wrapCondition(
    sql`${reviewReplies.hiddenAt} is null or ${reviewReplies.authorId} = ${viewerId}`,
  );
}

/** Staff have hidden the task from which the collaboration took its title and deliverables. */
export function isAgreedTaskHidden(): SQL<boolean> {
  return wrapCondition(sql`
    exists (select from ${tasks} agreed where agreed.id = ${collaborations.taskId} and agreed.hidden_at is not null)`);
}

/** Staff have hidden the proposal from which the collaboration took its approach and terms. */
export function isAgreedProposalHidden(): SQL<boolean> {
  return wrapCondition(sql`
    exists (select from ${proposals} agreed where agreed.id = ${collaborations.proposalId} and agreed.hidden_at is not null)`);
}

/** Stands in for each text of an agreement whose task or proposal is hidden, for both members. */
export const HIDDEN_TEXT_NOTICE = 'Hidden by Etal staff';

function selectTextOrNotice(text: SQLWrapper, isHidden: SQL<boolean>): SQL<string> {
  const expression = sql`case when ${isHidden} then ${HIDDEN_TEXT_NOTICE} else ${text} end`;
  return sql`(${expression})`;
}

/** The texts of a collaboration as its members read them. */
export const agreementTextColumns = {
  title: selectTextOrNotice(collaborations.title, isAgreedTaskHidden()),
  deliverables: selectTextOrNotice(collaborations.deliverables, isAgreedTaskHidden()),
  approach: selectTextOrNotice(collaborations.approach, isAgreedProposalHidden()),
  terms: selectTextOrNotice(collaborations.terms, isAgreedProposalHidden()),
};

/** The reason for a cancellation. Only its author reads one that was given during a block. */
export function selectCancellationReason(viewerId: UserIdExpression): SQL<string | null> {
  const expression = sql`case when ${collaborations.cancelledById} = ${viewerId} or not exists (
    select from ${blocks} earlier
    where (earlier.blocker_id, earlier.blocked_id) in (
        (${collaborations.ownerId}, ${collaborations.collaboratorId}),
        (${collaborations.collaboratorId}, ${collaborations.ownerId}))
      and earlier.created_at <= ${collaborations.cancelledAt}
  ) then ${collaborations.cancellationReason} end`;
  return sql`(${expression})`;
}

/** For a member of its collaboration. Hiding an accepted amendment hides only its note. */
export function isAmendmentVisible(viewerId: UserIdExpression): SQL<boolean> {
  return wrapCondition(sql`
    ${amendments.hiddenAt} is null or ${amendments.proposerId} = ${viewerId} or ${amendments.status} = 'accepted'`);
}

/** A member of the conversation may read the text and attachment; otherwise they see a placeholder. */
export function isMessageContentVisible(): SQL<boolean> {
  return wrapCondition(sql`${messages.hiddenAt} is null and ${messages.deletedAt} is null`);
}
