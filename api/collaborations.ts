import { getQueryData, setQueryData, type PathPattern } from './cache/updates';
import type { Schemas } from './types';
import type { Query } from './useCachedRequest';
import { usePagedList, type PagedList } from './usePagedList';
import { useQuery } from './useQuery';

export type Collaboration = Schemas['Collaboration'];
export type CollaborationSummary = Schemas['CollaborationSummary'];
export type Milestone = Schemas['Milestone'];

/** What a completion, a cancellation or a review can change. */
export const COLLABORATION_DEPENDENT_PATHS: PathPattern[] = [
  '/collaborations*',
  '/tasks*',
  '/proposals*',
  '/users*',
  '/me*',
];

export function useCollaborations(): PagedList<CollaborationSummary> {
  return usePagedList('/collaborations', {});
}

export function useCollaboration(id: string): Query<Collaboration> {
  return useQuery('/collaborations/{id}', { path: { id } });
}

/** The completed collaborations on a profile. */
export function useUserCollaborations(userId: string): PagedList<Schemas['PublicCollaboration']> {
  return usePagedList('/users/{id}/collaborations', { path: { id: userId } });
}

export function setCachedCollaboration(collaboration: Collaboration): void {
  setQueryData('/collaborations/{id}', { path: { id: collaboration.id } }, collaboration);
}

export function updateCachedMilestones(
  collaborationId: string,
  update: (milestones: Milestone[]) => Milestone[],
): void {
  const cached = getQueryData('/collaborations/{id}', { path: { id: collaborationId } });
  if (cached) setCachedCollaboration({ ...cached, milestones: update(cached.milestones) });
}

/** Returns `milestones` with `milestone` inserted at its position, or replacing its earlier version. */
export function upsertMilestone(milestones: Milestone[], milestone: Milestone): Milestone[] {
  const updated = milestones.some(({ id }) => id === milestone.id)
    ? milestones.map((other) => (other.id === milestone.id ? milestone : other))
    : [...milestones, milestone];
  return updated.sort((a, b) => a.position - b.position);
}
