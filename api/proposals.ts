import { removeListItem, seedQueryData, setQueryData, updateListItem } from './cache/updates';
import { client, readData } from './client';
import { setCachedCollaboration } from './collaborations';
import { updateCachedTask } from './tasks';
import type { RequestBody, Schemas } from './types';
import { usePagedList, type PagedList } from './usePagedList';
import { useQuery, type Query } from './useQuery';
import { useWrite, type Write } from './useWrite';

export type Proposal = Schemas['Proposal'];
type ProposalInput = RequestBody<'post', '/tasks/{id}/proposals'>;
type AcceptInput = Pick<Proposal, 'id'> & Schemas['AcceptRequest'];

const PROPOSAL_LIST_PATHS = ['/me/proposals', '/tasks/{id}/proposals'] as const;

/** An undefined `proposalId` disables the request. */
export function useProposal(proposalId: string | undefined): Query<Proposal> {
  return useQuery(
    '/proposals/{id}',
    proposalId === undefined ? null : { path: { id: proposalId } },
    {
      onFetched: updateProposalCards,
      onUnavailable: () => proposalId && removeListItem(PROPOSAL_LIST_PATHS, proposalId),
    },
  );
}

/** Bypasses the cache. */
export function fetchProposal(id: string): Promise<Proposal> {
  return readData(client.GET('/proposals/{id}', { params: { path: { id } } }));
}

export function useTaskProposals(taskId: string, status?: Proposal['status']): PagedList<Proposal> {
  return usePagedList('/tasks/{id}/proposals', { path: { id: taskId }, query: { status } });
}

export function useOwnProposals(): PagedList<Proposal> {
  return usePagedList('/me/proposals', {});
}

export function seedProposal(proposal: Proposal): void {
  seedQueryData('/proposals/{id}', { path: { id: proposal.id } }, proposal);
}

function updateProposalCards(proposal: Proposal): void {
  updateListItem(PROPOSAL_LIST_PATHS, proposal.id, proposal);
}

function setCachedProposal(proposal: Proposal): void {
  setQueryData('/proposals/{id}', { path: { id: proposal.id } }, proposal);
  updateProposalCards(proposal);
}

export function useSendProposal(taskId: string): Write<ProposalInput, Proposal> {
  return useWrite(
    (body: ProposalInput, headers) =>
      client.POST('/tasks/{id}/proposals', { params: { path: { id: taskId } }, body, headers }),
    {
      action: 'sendProposal',
      changes: ['proposal'],
      updateCache: (proposal) => {
        const { id, status, declineCause, collaborationStatus, isDelivered } = proposal;
        setCachedProposal(proposal);
        updateCachedTask(taskId, {
          viewerProposal: { id, status, declineCause, collaborationStatus, isDelivered },
          hasApplied: true,
        });
      },
    },
  );
}

export function useEditProposal(id: string): Write<Partial<ProposalInput>, Proposal> {
  return useWrite(
    (body: Partial<ProposalInput>) =>
      client.PATCH('/proposals/{id}', { params: { path: { id } }, body }),
    { action: 'save', changes: ['proposal'], updateCache: setCachedProposal },
  );
}

export function useAcceptProposal(): Write<AcceptInput, Schemas['Acceptance']> {
  return useWrite(
    ({ id, ...body }: AcceptInput, headers) =>
      client.POST('/proposals/{id}/accept', {
        params: { path: { id } },
        body,
        headers,
      }),
    {
      action: 'accept',
      changes: ['proposal', 'task', 'collaboration'],
      updateCache: setCachedCollaboration,
    },
  );
}

export function useEndProposal(action: 'decline' | 'withdraw'): Write<string, Proposal> {
  return useWrite(
    (id: string, headers) =>
      client.POST(`/proposals/{id}/${action}`, { params: { path: { id } }, headers }),
    { action, changes: ['proposal'], updateCache: setCachedProposal },
  );
}
