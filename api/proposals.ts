import { patchEntity, setQueryData, type PathPattern } from './cache/updates';
import type { Schemas } from './types';
import type { Query } from './useCachedRequest';
import { usePagedList, type PagedList } from './usePagedList';
import { useQuery } from './useQuery';

export type Proposal = Schemas['Proposal'];

/** What a change to a proposal can affect. */
export const PROPOSAL_DEPENDENT_PATHS: PathPattern[] = [
  '/proposals*',
  '/tasks*',
  '/me/proposals',
  '/me/tasks',
  '/me/saved-tasks',
  '/users/{id}/tasks',
  '/feed',
  '/search',
  '/conversations*',
];

/** An undefined `proposalId` disables the request. */
export function useProposal(proposalId: string | undefined): Query<Proposal> {
  return useQuery(
    '/proposals/{id}',
    proposalId === undefined ? null : { path: { id: proposalId } },
  );
}

export function useTaskProposals(taskId: string): PagedList<Proposal> {
  return usePagedList('/tasks/{id}/proposals', { path: { id: taskId } });
}

export function useOwnProposals(): PagedList<Proposal> {
  return usePagedList('/me/proposals', {});
}

/** Stores a list item or a response as the proposal's detail, and updates it in every list. */
export function cacheProposal(proposal: Proposal): void {
  setQueryData('/proposals/{id}', { path: { id: proposal.id } }, proposal);
  patchEntity<Proposal>(proposal.id, proposal);
}
