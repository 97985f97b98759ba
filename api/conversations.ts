import { useEffect } from 'react';

import { createCacheKey, readCacheData, type CachedList } from './cache/entries';
import { commitCacheData, findListItem, seedQueryData, setQueryData } from './cache/updates';
import { client, readData } from './client';
import type { Page, QueryParams, Schemas } from './types';
import type { Query } from './useCachedRequest';
import { usePagedList, type PagedList } from './usePagedList';
import { useQuery } from './useQuery';
import { useWrite, type Write } from './useWrite';

type Conversation = Schemas['Conversation'];
type Message = Schemas['Message'];

export const MESSAGE_PAGE_SIZE = 40;

export function useConversations(kind?: Conversation['kind']): PagedList<Conversation> {
  return usePagedList('/conversations', { query: { kind } });
}

/** Returns the list's copy until the conversation has loaded, so that a thread opens at once. */
export function useConversation(id: string): Query<Conversation> {
  const query = useQuery('/conversations/{id}', { path: { id } });
  if (query.data || query.error?.isUnavailable) return query;
  return { ...query, data: findListItem(['/conversations'], id) };
}

export function seedConversation(conversation: Conversation): void {
  seedQueryData('/conversations/{id}', { path: { id: conversation.id } }, conversation);
}

export function useUnreadMessageCount(): number {
  return useQuery('/conversations/unread-count', {}).data?.unreadCount ?? 0;
}

/** Finds or creates the direct conversation with a connection or about a proposal. */
export function useCreateConversation(): Write<Schemas['OpenConversationRequest'], Conversation> {
  return useWrite(
    (body: Schemas['OpenConversationRequest'], headers) =>
      client.POST('/conversations', { body, headers }),
    {
      action: 'openChat',
      changes: ['conversation'],
      updateCache: (conversation) =>
        setQueryData('/conversations/{id}', { path: { id: conversation.id } }, conversation),
    },
  );
}

export function getMessageListParams(id: string): QueryParams<'/conversations/{id}/messages'> {
  return { path: { id }, query: { limit: MESSAGE_PAGE_SIZE } };
}

/** Requests the newest page of the messages whose sequence is greater than `afterSequence`. */
export function fetchMessagesAfter(id: string, afterSequence: number): Promise<Page<Message>> {
  return readData(
    client.GET('/conversations/{id}/messages', {
      params: { path: { id }, query: { afterSequence, limit: MESSAGE_PAGE_SIZE } },
    }),
  );
}

/** Keeps the newest page in the cache. The list has no cursor until it is revalidated. */
function truncateThread(id: string): void {
  const key = createCacheKey('list', '/conversations/{id}/messages', getMessageListParams(id));
  const list = readCacheData<CachedList>(key);
  if (!list || list.items.length <= MESSAGE_PAGE_SIZE) return;
  const items = list.items.slice(0, MESSAGE_PAGE_SIZE);
  commitCacheData(key, { items, nextCursor: null, pageCount: 1 });
}

/**
 * The messages are newest first. A revalidation refetches every loaded page, because any message
 * can have been hidden or erased. Unmounting drops the older pages, so reopening takes one request.
 */
export function useMessages(conversationId: string): PagedList<Message> {
  const list = usePagedList('/conversations/{id}/messages', getMessageListParams(conversationId));
  const { refresh } = list;
  useEffect(
    () => () => {
      truncateThread(conversationId);
      // Without a subscriber this sends no request, and makes the next mount revalidate.
      void refresh();
    },
    [conversationId, refresh],
  );
  return list;
}
