import type { Schemas } from './types';
import { usePagedList, type PagedList } from './usePagedList';

export type Review = Schemas['Review'];

/** The released reviews about a user, newest first. */
export function useUserReviews(userId: string): PagedList<Review> {
  return usePagedList('/users/{id}/reviews', { path: { id: userId } });
}
