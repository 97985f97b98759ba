import { removeListItem, seedQueryData, setQueryData, updateListItem } from './cache/updates';
import { client, readData } from './client';
import type { QueryData, SaveInput, Schemas } from './types';
import { usePagedList, type PagedList } from './usePagedList';
import { useQuery, type Query } from './useQuery';
import { useWrite, type Write } from './useWrite';

export type Offering = Schemas['Offering'];
export type OfferingList = PagedList<Offering, QueryData<'/users/{id}/offerings'>>;

type OfferingInput = SaveInput<Schemas['OfferingInput']>;

const LIST_PATHS = ['/users/{id}/offerings', '/search', '/tasks/{id}/suggested-offerings'] as const;

/** The server sends `resource.changed` only to the owner, so other viewers poll. */
export const REFRESH_INTERVAL_MS = 15_000;

export function useUserOfferings(userId: string): OfferingList {
  return usePagedList('/users/{id}/offerings', { path: { id: userId } });
}

export function useSuggestedOfferings(taskId: string): PagedList<Schemas['SuggestedOffering']> {
  return usePagedList('/tasks/{id}/suggested-offerings', { path: { id: taskId } });
}

export function useOffering(id: string): Query<Offering> {
  return useQuery(
    '/offerings/{id}',
    { path: { id } },
    {
      refreshInterval: REFRESH_INTERVAL_MS,
      onFetched: (offering) => updateListItem(LIST_PATHS, id, offering),
      onUnavailable: () => removeListItem(LIST_PATHS, id),
    },
  );
}

/** Bypasses the cache. */
export function fetchOffering(id: string): Promise<Offering> {
  return readData(client.GET('/offerings/{id}', { params: { path: { id } } }));
}

export function seedOffering(offering: Offering): void {
  seedQueryData('/offerings/{id}', { path: { id: offering.id } }, offering);
}

/** Edits the offering `id`, or adds one if it is undefined. */
export function useSaveOffering(id: string | undefined): Write<OfferingInput, Offering> {
  return useWrite(
    ({ values, changes }: OfferingInput, headers) =>
      id
        ? client.PATCH('/me/offerings/{id}', { params: { path: { id } }, body: changes })
        : client.POST('/me/offerings', { body: values, headers }),
    {
      action: 'save',
      changes: ['user'],
      updateCache: (saved) => {
        setQueryData('/offerings/{id}', { path: { id: saved.id } }, saved);
        updateListItem(LIST_PATHS, saved.id, saved);
      },
    },
  );
}

export function useDeleteOffering(id: string): Write {
  return useWrite(() => client.DELETE('/me/offerings/{id}', { params: { path: { id } } }), {
    action: 'delete',
    changes: ['user'],
    updateCache: () => removeListItem(LIST_PATHS, id),
  });
}
