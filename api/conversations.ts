import {
  findListItem,
  removeListItem,
  seedQueryData,
  setQueryData,
  updateListItem,
} from './cache/updates';
import { client, readData } from './client';
import type { Page, QueryParams, Schemas } from './types';
import { usePagedList, type PagedList } from './usePagedList';
import { useQuery, type Query } from './useQuery';
import { useWrite, type Write } from './useWrite';

type Conversation = Schemas['Conversation'];
type Message = Schemas['Message'];

export const MESSAGE_PAGE_SIZE = 40;

export function useConversations(
  kind: Conversation['kind'] | undefined,
  text: string,
): PagedList<Conversation> {
  const query = { kind, q: text || undefined };
  return usePagedList('/conversations', { query }, { keepPreviousData: text !== '' });
}

/** Returns the list's copy until the conversation has loaded, so that a thread opens at once. */
export function useConversation(id: string): Query<Conversation> {
  const query = useQuery(
    '/conversations/{id}',
    { path: { id } },
    {
      onFetched: (conversation) => updateListItem(['/conversations'], id, conversation),
      onUnavailable: () => removeListItem(['/conversations'], id),
    },
  );
  if (query.data || query.error?.isUnavailable) return query;
  return { ...query, data: findListItem('/conversations', id) };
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

/** The messages are newest first. */
export function useMessages(conversationId: string): PagedList<Message> {
  return usePagedList('/conversations/{id}/messages', getMessageListParams(conversationId));
}
