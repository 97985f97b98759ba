import { client } from './client';
import type { Schemas } from './types';
import { usePagedList, type PagedList } from './usePagedList';
import { useWrite, type Write } from './useWrite';

export type CustomTag = Schemas['CustomTag'];
export type AlertCandidate = Schemas['AlertCandidate'];
export type TagAction = 'merge_tag' | 'rename_tag' | 'remove_tag';

type OverviewList = ReturnType<typeof usePagedList<'/moderation/overview'>>;

export type Overview = NonNullable<OverviewList['data']>;

/** The items are the tasks that wait for a proposal. */
export function useOverview(): OverviewList {
  return usePagedList('/moderation/overview', {});
}

export function useAlertCandidates(taskId: string): PagedList<AlertCandidate> {
  return usePagedList('/moderation/tasks/{id}/researchers', { path: { id: taskId } });
}

export function useSendStaffAlerts(taskId: string): Write<string[], Schemas['AlertResult']> {
  return useWrite(
    (userIds: string[], headers) =>
      client.POST('/moderation/tasks/{id}/alerts', {
        params: { path: { id: taskId } },
        body: { userIds },
        headers,
      }),
    { action: 'alert', changes: ['moderation'] },
  );
}

export function useCustomTags(q: string): PagedList<CustomTag> {
  return usePagedList('/moderation/tags', { query: { q } }, { keepPreviousData: true });
}

/** A removal ignores `label`. */
export function useChangeCustomTag(
  id: number,
  action: TagAction,
): Write<Schemas['TagChangeInput']> {
  const params = { path: { id } };
  return useWrite(
    (body: Schemas['TagChangeInput'], headers) => {
      switch (action) {
        case 'merge_tag':
          return client.POST('/moderation/tags/{id}/merge', { params, body, headers });
        case 'rename_tag':
          return client.POST('/moderation/tags/{id}/rename', { params, body, headers });
        case 'remove_tag':
          return client.POST('/moderation/tags/{id}/remove', {
            params,
            body: { reason: body.reason },
            headers,
          });
      }
    },
    { action: 'save', changes: ['moderation', 'user'] },
  );
}
