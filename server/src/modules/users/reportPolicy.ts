import type { Policy } from '../../policy.ts';

interface ContentState {
  viewerId: string;
  /** Null once the author's account is deleted. */
  authorId: string | null;
}

/** Covers every kind of content. The policies that list "report" delegate to this one. */
export const reportPolicy: Policy<ContentState, 'report'> = {
  actions: ['report'],
  findRefusal: ({ viewerId, authorId }) =>
    authorId === viewerId
      ? { code: 'forbidden', userMessage: 'You can’t report your own content' }
      : undefined,
  describeState: ({ authorId }) => `content of user ${authorId}`,
};
