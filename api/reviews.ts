import { updateListItem, updateQueryData } from './cache/updates';
import { client } from './client';
import type { SaveInput, Schemas } from './types';
import { usePagedList, type PagedList } from './usePagedList';
import { useWrite, type Write } from './useWrite';

export type Review = Schemas['Review'];

/** The released reviews about a user, newest first. */
export function useUserReviews(userId: string): PagedList<Review> {
  return usePagedList('/users/{id}/reviews', { path: { id: userId } });
}

type ReviewInput = SaveInput<Schemas['NewReview']>;

/** Edits the review `id`, or submits one if it is undefined. */
export function useSaveReview(
  collaborationId: string,
  id: string | undefined,
): Write<ReviewInput, Review> {
  const params = { path: { id: collaborationId } };
  return useWrite(
    ({ values, changes }: ReviewInput, headers) =>
      id
        ? client.PATCH('/reviews/{id}', { params: { path: { id } }, body: changes })
        : client.POST('/collaborations/{id}/reviews', { params, body: values, headers }),
    {
      action: 'sendReview',
      changes: ['collaboration', 'user'],
      updateCache: (viewerReview) =>
        updateQueryData('/collaborations/{id}', params, (cached) => ({ ...cached, viewerReview })),
    },
  );
}

export function useReplyToReview(id: string): Write<Schemas['NewReviewReply'], Review> {
  return useWrite(
    (body: Schemas['NewReviewReply'], headers) =>
      client.POST('/reviews/{id}/reply', { params: { path: { id } }, body, headers }),
    {
      action: 'sendReply',
      changes: ['collaboration', 'user'],
      updateCache: (partnerReview) => {
        const params = { path: { id: partnerReview.collaborationId } };
        updateQueryData('/collaborations/{id}', params, (cached) => ({ ...cached, partnerReview }));
        updateListItem(['/users/{id}/reviews'], id, partnerReview);
      },
    },
  );
}
