import { removeListItem, setQueryData, updateListItem, updateQueryData } from './cache/updates';
import { client, readData } from './client';
import { setToggle } from './toggle';
import type { SaveInput, Schemas } from './types';
import { usePagedList, type PagedList } from './usePagedList';
import { useQuery, type Query } from './useQuery';
import { useWrite, type Write, type WriteOptions } from './useWrite';

export type Collaboration = Schemas['Collaboration'];
export type CollaborationSummary = Schemas['CollaborationSummary'];
export type Milestone = Schemas['Milestone'];

export function useCollaborations(): PagedList<CollaborationSummary> {
  return usePagedList('/collaborations', {});
}

export function useCollaboration(id: string): Query<Collaboration> {
  return useQuery(
    '/collaborations/{id}',
    { path: { id } },
    {
      onFetched: (collaboration) => updateListItem(['/collaborations'], id, collaboration),
      onUnavailable: () => removeListItem(['/collaborations'], id),
    },
  );
}

export function fetchCollaboration(id: string): Promise<Collaboration> {
  return readData(client.GET('/collaborations/{id}', { params: { path: { id } } }));
}

/** The completed and delivered collaborations on a profile. */
export function useUserCollaborations(userId: string): PagedList<Schemas['PublicCollaboration']> {
  return usePagedList('/users/{id}/collaborations', { path: { id: userId } });
}

export function setCachedCollaboration(collaboration: Collaboration): void {
  setQueryData('/collaborations/{id}', { path: { id: collaboration.id } }, collaboration);
  updateListItem(['/collaborations'], collaboration.id, collaboration);
}

/** Completing or cancelling also changes the task and the members' records. */
const STATUS_CHANGE: Omit<WriteOptions<unknown, Collaboration>, 'action'> = {
  changes: ['collaboration', 'task', 'user'],
  updateCache: setCachedCollaboration,
};

type Confirmation = Schemas['ConfirmationRequest'];

export function useConfirmCollaboration(id: string): Write<Confirmation, Collaboration> {
  return useWrite(
    (body: Confirmation, headers) =>
      client.POST('/collaborations/{id}/confirm', { params: { path: { id } }, body, headers }),
    { ...STATUS_CHANGE, action: 'confirm' },
  );
}

export function useWithdrawConfirmation(id: string): Write<void, Collaboration> {
  return useWrite(
    () => client.DELETE('/collaborations/{id}/confirm', { params: { path: { id } } }),
    {
      action: 'withdraw',
      changes: ['collaboration'],
      updateCache: setCachedCollaboration,
    },
  );
}

type Cancellation = Schemas['CancellationRequest'] & { id: string };

export function useCancelCollaboration(): Write<Cancellation, Collaboration> {
  return useWrite(
    ({ id, ...body }: Cancellation, headers) =>
      client.POST('/collaborations/{id}/cancel', { params: { path: { id } }, body, headers }),
    { ...STATUS_CHANGE, action: 'cancel' },
  );
}

type Statement = Schemas['StatementInput'];

export function useEscalateCollaboration(id: string): Write<Statement> {
  return useWrite(
    (body: Statement, headers) =>
      client.POST('/collaborations/{id}/escalate', { params: { path: { id } }, body, headers }),
    { action: 'sendRequest', changes: ['collaboration'] },
  );
}

export function useGiveStatement(id: string): Write<Statement> {
  return useWrite(
    (body: Statement, headers) =>
      client.POST('/collaborations/{id}/statement', { params: { path: { id } }, body, headers }),
    { action: 'sendStatement', changes: ['collaboration'], updateCache: setCachedCollaboration },
  );
}

function updateMilestones(id: string, update: (milestones: Milestone[]) => Milestone[]): void {
  updateQueryData('/collaborations/{id}', { path: { id } }, (collaboration) => ({
    ...collaboration,
    milestones: update(collaboration.milestones),
  }));
}

function setCachedMilestone(collaborationId: string, milestone: Milestone): void {
  updateMilestones(collaborationId, (items) =>
    (items.some(({ id }) => id === milestone.id)
      ? items.map((item) => (item.id === milestone.id ? milestone : item))
      : [...items, milestone]
    ).sort((left, right) => left.position - right.position),
  );
}

type MilestoneInput = SaveInput<Schemas['NewMilestone']>;

/** Edits the milestone `id`, or adds one if it is undefined. */
export function useSaveMilestone(
  collaborationId: string,
  id: string | undefined,
): Write<MilestoneInput, Milestone> {
  return useWrite(
    ({ values, changes }: MilestoneInput, headers) =>
      id
        ? client.PATCH('/milestones/{id}', { params: { path: { id } }, body: changes })
        : client.POST('/collaborations/{id}/milestones', {
            params: { path: { id: collaborationId } },
            body: values,
            headers,
          }),
    {
      action: 'save',
      changes: ['collaboration'],
      updateCache: (milestone) => setCachedMilestone(collaborationId, milestone),
    },
  );
}

export function setMilestoneDone(
  collaborationId: string,
  id: string,
  value: boolean,
): Promise<boolean> {
  return setToggle({
    key: `milestoneDone:${id}`,
    value,
    apply: (done) =>
      updateMilestones(collaborationId, (items) =>
        items.map((item) => (item.id === id ? { ...item, done } : item)),
      ),
    send: (done) => client.PATCH('/milestones/{id}', { params: { path: { id } }, body: { done } }),
    action: 'save',
    changes: ['collaboration'],
  });
}

/** A `value` of false undoes the deletion. */
export function setMilestoneDeleted(
  collaborationId: string,
  milestone: Milestone,
  value: boolean,
): Promise<boolean> {
  const { id } = milestone;
  return setToggle({
    key: `milestoneDeleted:${id}`,
    value,
    apply: (isDeleted) =>
      isDeleted
        ? updateMilestones(collaborationId, (items) => items.filter((item) => item.id !== id))
        : setCachedMilestone(collaborationId, milestone),
    send: (isDeleted) =>
      isDeleted
        ? client.DELETE('/milestones/{id}', { params: { path: { id } } })
        : client.POST('/collaborations/{id}/milestones', {
            params: { path: { id: collaborationId } },
            body: milestone,
          }),
    action: 'save',
    changes: ['collaboration'],
  });
}
