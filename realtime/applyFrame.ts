import { invalidate, type Schemas } from '@/api';
import type { PathPattern } from '@/api/cache/updates';

import { applyMessage, applyReadSequence, insertConversation } from './conversationCache';
import type { FrameOfType, ServerFrame } from './frames';
import { removeOutboxEntry } from './outbox';

/** Whether a conversation is read-only depends on connections, proposals, blocks and accounts. */
const CONVERSATION_STATE_PATHS: PathPattern[] = ['/conversations', '/conversations/{id}'];

type Resource = FrameOfType<'resource.changed'>['resource'];

const PATHS_BY_RESOURCE: Record<Resource, PathPattern[]> = {
  task: ['/tasks*', '/feed', '/me/*', '/proposals*', '/users/{id}/tasks'],
  proposal: ['/proposals*', '/tasks*', '/me/*', ...CONVERSATION_STATE_PATHS],
  collaboration: ['/collaborations*', '/users/{id}/collaborations'],
  conversation: ['/conversations*', '/attachments*'],
  connection: ['/connections*', '/users/{id}', '/me/*', ...CONVERSATION_STATE_PATHS],
  account: ['/me', '/me/sessions', '/notification-preferences'],
  moderation: ['/moderation*'],
  notification: ['/notifications*'],
  user: ['/me*', '/users*', '/connections*', ...CONVERSATION_STATE_PATHS],
};

/** What has changed when a notification arrives. A message has a frame of its own. */
const RESOURCES_BY_NOTIFICATION_TYPE: Record<Schemas['Notification']['type'], Resource[]> = {
  proposal_received: ['proposal'],
  proposal_declined: ['proposal'],
  proposal_accepted: ['collaboration', 'proposal', 'task'],
  confirmation_needed: ['collaboration'],
  collaboration_completed: ['collaboration', 'proposal', 'task'],
  collaboration_cancelled: ['collaboration', 'proposal', 'task'],
  partner_suspended: ['collaboration', 'user'],
  review_due: ['collaboration'],
  review_released: ['collaboration', 'user'],
  task_edited: ['task'],
  task_closed: ['proposal', 'task'],
  task_overdue: ['task'],
  task_expired: ['task'],
  task_reopened: ['task'],
  invitation: ['task'],
  question_asked: ['task'],
  question_answered: ['task'],
  message: [],
  similar_idea_match: ['task'],
  connection_request: ['connection'],
  connection_accepted: ['connection'],
  report_received: ['moderation'],
  report_actioned: ['moderation'],
  report_dismissed: ['moderation'],
  content_hidden: ['task', 'proposal', 'collaboration', 'conversation', 'user'],
  content_restored: ['task', 'proposal', 'collaboration', 'conversation', 'user'],
};

// A newer server can name a resource or a notification type that this version of the app lacks.
function invalidateResources(resources: Resource[]): void {
  void invalidate(...resources.flatMap((resource) => PATHS_BY_RESOURCE[resource] ?? []));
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
      invalidateResources([
        'notification',
        ...(RESOURCES_BY_NOTIFICATION_TYPE[frame.notification.type] ?? []),
      ]);
      break;
    case 'resource.changed':
      invalidateResources([frame.resource]);
      break;
  }
}
