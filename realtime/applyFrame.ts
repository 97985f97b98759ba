import { invalidate } from '@/api';
import type { PathPattern } from '@/api/cache/updates';

import { applyMessage, applyReadSequence, insertConversation } from './conversationCache';
import type { FrameOfType, ServerFrame } from './frames';
import { removeOutboxEntry } from './outbox';

/** Whether a conversation is read-only depends on connections, proposals, blocks and accounts. */
const CONVERSATION_STATE_PATHS: PathPattern[] = ['/conversations', '/conversations/{id}'];

const PATHS_BY_RESOURCE: Record<FrameOfType<'resource.changed'>['resource'], PathPattern[]> = {
  task: ['/tasks*', '/feed', '/me/*', '/proposals*', '/users/{id}/tasks'],
  proposal: ['/proposals*', '/tasks*', '/me/*', ...CONVERSATION_STATE_PATHS],
  collaboration: ['/collaborations*', '/users/{id}/collaborations'],
  conversation: ['/conversations*', '/attachments*'],
  connection: ['/connections*', '/users/{id}', '/me/*', ...CONVERSATION_STATE_PATHS],
  notification: ['/notifications*'],
  user: ['/me*', '/users*', '/connections*', ...CONVERSATION_STATE_PATHS],
};

/** Updates the cache and the outbox, so that open screens change without a refresh. */
export function applyFrame(frame: ServerFrame, viewerId: string): void {
  switch (frame.type) {
    case 'message.ack':
    case 'message.new':
      applyMessage(frame.message, viewerId);
      if (frame.message.senderId === viewerId) removeOutboxEntry(frame.message.clientId);
      break;
    case 'message.error':
      if (frame.error.code === 'forbidden') void invalidate(...CONVERSATION_STATE_PATHS);
      break;
    case 'conversation.new':
      insertConversation(frame.conversation);
      void invalidate('/conversations', '/conversations/unread-count');
      break;
    case 'conversation.read':
      applyReadSequence(frame, viewerId);
      break;
    case 'notification.new':
      void invalidate('/notifications*');
      break;
    case 'resource.changed':
      // A newer server can name a resource that this version of the app does not show.
      void invalidate(...(PATHS_BY_RESOURCE[frame.resource] ?? []));
      break;
  }
}
