import { findListItem } from './cache/updates';
import type { QueryParams, Schemas } from './types';
import type { Query } from './useCachedRequest';
import { usePagedList, type PagedList } from './usePagedList';
import { useQuery } from './useQuery';

type Conversation = Schemas['Conversation'];

const MESSAGE_PAGE_SIZE = 40;

export function useConversations(kind?: Conversation['kind']): PagedList<Conversation> {
  return usePagedList('/conversations', { query: { kind } });
}

/** Returns the list's copy until the conversation has loaded, so that a thread opens at once. */
export function useConversation(id: string): Query<Conversation> {
  const query = useQuery('/conversations/{id}', { path: { id } });
  if (query.data || query.error?.isUnavailable) return query;
  return { ...query, data: findListItem(['/conversations'], id) };
}

export function getMessageListParams(id: string): QueryParams<'/conversations/{id}/messages'> {
  return { path: { id }, query: { limit: MESSAGE_PAGE_SIZE } };
}

/** The messages are newest first. */
export function useMessages(conversationId: string): PagedList<Schemas['Message']> {
  return usePagedList('/conversations/{id}/messages', getMessageListParams(conversationId));
}
