import type { Context } from '../context.ts';
import { getConversation } from '../modules/conversations/getConversations.ts';
import { buildMessage, findMessageRow } from '../modules/conversations/getMessages.ts';
import { getNotification } from '../modules/notifications/getNotification.ts';
import type { ServerEvent } from './events.ts';
import type { ServerFrame } from './frames.ts';

/** Reads what `event` refers to as `userId` may see it. Returns undefined if it no longer exists. */
export async function loadEventFrame(
  context: Context,
  event: Exclude<ServerEvent, { type: 'sockets.close' }>,
  userId: string,
): Promise<ServerFrame | undefined> {
  switch (event.type) {
    case 'message.new': {
      const row = await findMessageRow(context, event.messageId);
      return row && { type: event.type, message: buildMessage(row, userId) };
    }
    case 'conversation.new':
      return {
        type: event.type,
        conversation: await getConversation(context, userId, event.conversationId),
      };
    case 'notification.new': {
      const notification = await getNotification(context, userId, event.notificationId);
      return notification && { type: event.type, notification };
    }
    case 'conversation.read':
    case 'resource.changed': {
      const { userIds, ...frame } = event;
      return frame;
    }
  }
}
