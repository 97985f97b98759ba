import { invalidate } from '@/api/cache/revalidation';
import { invalidateResources, type Resource } from '@/api/resources';

import { applyMessage, applyReadSequence, insertConversation } from './conversationCache';
import type { ServerFrame } from './frames';
import { removeOutboxEntry } from './outbox';

/** One write sends several frames, whose resources share queries. */
const CHANGE_BATCH_MS = 50;

const changedResources = new Set<Resource>();

function refetchChangedResources(): void {
  void invalidateResources([...changedResources]);
  changedResources.clear();
}

function recordChange(resource: Resource): void {
  if (changedResources.size === 0) setTimeout(refetchChangedResources, CHANGE_BATCH_MS);
  changedResources.add(resource);
}

/** Updates the cache and the outbox, so that open screens change without a refresh. */
export function applyFrame(frame: ServerFrame, viewerId: string): void {
  switch (frame.type) {
    case 'message.ack':
    case 'message.new':
      applyMessage(frame.message, viewerId);
      if (frame.message.senderId === viewerId) removeOutboxEntry(frame.message.clientId);
      break;
    case 'message.error':
      if (frame.error.code === 'forbidden') recordChange('conversation');
      break;
    case 'conversation.new':
      insertConversation(frame.conversation);
      void invalidate('/conversations', '/conversations/unread-count');
      break;
    case 'conversation.read':
      applyReadSequence(frame, viewerId);
      break;
    case 'notification.new':
      recordChange('notification');
      break;
    case 'resource.changed':
      recordChange(frame.resource);
      break;
  }
}
