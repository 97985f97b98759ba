import { invalidate } from '@/api/cache/updates';
import { invalidateResources } from '@/api/resources';

import { applyMessage, applyReadSequence, insertConversation } from './conversationCache';
import type { ServerFrame } from './frames';
import { removeOutboxEntry } from './outbox';

/** Updates the cache and the outbox, so that open screens change without a refresh. */
export function applyFrame(frame: ServerFrame, viewerId: string): void {
  switch (frame.type) {
    case 'message.ack':
    case 'message.new':
      applyMessage(frame.message, viewerId);
      if (frame.message.senderId === viewerId) removeOutboxEntry(frame.message.clientId);
      break;
    case 'message.error':
      if (frame.error.code === 'forbidden') void invalidateResources(['conversation']);
      break;
    case 'conversation.new':
      insertConversation(frame.conversation);
      void invalidate('/conversations', '/conversations/unread-count');
      break;
    case 'conversation.read':
      applyReadSequence(frame, viewerId);
      break;
    case 'notification.new':
      void invalidateResources(['notification']);
      break;
    case 'resource.changed':
      void invalidateResources([frame.resource]);
      break;
  }
}
