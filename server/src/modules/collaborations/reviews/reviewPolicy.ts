import type { ReviewRow } from '../../../db/schema/index.ts';
import type { Policy, Refusal } from '../../../policy.ts';
import { addMilliseconds, DAY_MS } from '../../../utils/time.ts';

// Writing and editing a review are actions of its collaboration.

const REPLY_WINDOW_MS = 28 * DAY_MS;

export const REVIEW_ACTIONS = ['reply'] as const;

export interface ReviewState {
  review: ReviewRow;
  /** True for a hidden reply too. */
  hasReply: boolean;
  viewerId: string;
  now: Date;
}

export function getReplyDeadline({ releasedAt }: ReviewRow): Date | null {
  return releasedAt && addMilliseconds(releasedAt, REPLY_WINDOW_MS);
}

function findReplyRefusal({ review, hasReply, viewerId, now }: ReviewState): Refusal | undefined {
  if (review.subjectId !== viewerId) {
    return { code: 'forbidden', userMessage: 'Only the person who was reviewed can reply' };
  }
  if (hasReply) {
    return { code: 'conflict', userMessage: 'You have already replied to this review' };
  }
  const deadline = getReplyDeadline(review);
  return deadline && now < deadline
    ? undefined
    : { code: 'conflict', userMessage: 'Replies close 28 days after a review appears' };
}

export const reviewPolicy: Policy<ReviewState, (typeof REVIEW_ACTIONS)[number]> = {
  actions: REVIEW_ACTIONS,
  findRefusal: findReplyRefusal,
  describeState: ({ review }) => `review ${review.id}`,
};
