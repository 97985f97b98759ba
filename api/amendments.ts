import { useServices } from '@/services';

import { updateQueryData } from './cache/updates';
import { client, readData } from './client';
import { fetchCollaboration, type Collaboration } from './collaborations';
import type { Schemas } from './types';
import { usePagedList, type PagedList } from './usePagedList';
import { useWrite, type Write } from './useWrite';

export type Agreement = Schemas['Agreement'];
export type Amendment = Schemas['Amendment'];

/** Newest first. */
export function useAmendments(collaborationId: string): PagedList<Amendment> {
  return usePagedList('/collaborations/{id}/amendments', { path: { id: collaborationId } });
}

function setCachedPendingAmendment(amendment: Amendment): void {
  updateQueryData(
    '/collaborations/{id}',
    { path: { id: amendment.collaborationId } },
    (cached) => ({
      ...cached,
      ...(amendment.status === 'accepted' && applyAmendment(amendment)),
      pendingAmendment: amendment.status === 'pending' ? amendment : null,
    }),
  );
}

/** Returns the agreement that `amendment` proposes. */
export function applyAmendment({ previous, ...amendment }: Amendment): Agreement {
  return {
    terms: amendment.terms ?? previous.terms,
    deliverables: amendment.deliverables ?? previous.deliverables,
    dueDate: amendment.dueDate ?? previous.dueDate,
    contributionRoles: amendment.contributionRoles ?? previous.contributionRoles,
  };
}

export function useProposeAmendment(id: string): Write<Schemas['NewAmendment'], Amendment> {
  return useWrite(
    (body: Schemas['NewAmendment'], headers) =>
      client.POST('/collaborations/{id}/amendments', { params: { path: { id } }, body, headers }),
    { action: 'proposeChange', changes: ['collaboration'], updateCache: setCachedPendingAmendment },
  );
}

export function useResolveAmendment(
  id: string,
  action: 'accept' | 'decline' | 'withdraw',
): Write<void, Amendment> {
  return useWrite(
    (_: void, headers) =>
      client.POST(`/amendments/{id}/${action}`, { params: { path: { id } }, headers }),
    { action, changes: ['collaboration'], updateCache: setCachedPendingAmendment },
  );
}

async function fetchAllAmendments(id: string, cursor?: string): Promise<Amendment[]> {
  const { items, nextCursor } = await readData(
    client.GET('/collaborations/{id}/amendments', { params: { path: { id }, query: { cursor } } }),
  );
  return nextCursor === null ? items : [...items, ...(await fetchAllAmendments(id, nextCursor))];
}

/** Shares the text that `formatText` makes of the current agreement and all of its amendments. */
export function useShareAgreement(
  id: string,
  formatText: (collaboration: Collaboration, amendments: Amendment[]) => string,
): Write {
  const { sharing } = useServices();
  return useWrite(
    async () => {
      const text = formatText(await fetchCollaboration(id), await fetchAllAmendments(id));
      return { data: await sharing.shareText(text) };
    },
    { action: 'share', changes: [] },
  );
}
