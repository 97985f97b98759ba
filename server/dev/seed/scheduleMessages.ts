import { randomUUID } from 'node:crypto';
import type { Context } from '../../src/context.ts';
import { uploadAttachment } from '../../src/modules/conversations/attachments/uploadAttachment.ts';
import { markConversationRead } from '../../src/modules/conversations/markConversationRead.ts';
import { getMemberIds } from '../../src/modules/conversations/membership.ts';
import { sendMessage } from '../../src/modules/conversations/sendMessage.ts';
import type { SeedMessage } from './data/types.ts';
import type { Timeline } from './Timeline.ts';

async function replayMessage(
  context: Context,
  senderId: string,
  conversationId: string,
  { body, attachment, isUnread }: SeedMessage,
): Promise<void> {
  const attachmentId =
    attachment && (await uploadAttachment(context, senderId, { ...attachment, conversationId }));
  const message = { clientId: randomUUID(), conversationId, body, attachmentId };
  const { sequence } = await sendMessage(context, senderId, message);

  const readerIds = isUnread ? [senderId] : await getMemberIds(context, conversationId);
  for (const readerId of readerIds) {
    await markConversationRead(context, readerId, conversationId, sequence);
  }
}

/** `resolveConversationId` runs at the first message, so it can also create the conversation. */
export function scheduleMessages(
  timeline: Timeline,
  messages: SeedMessage[] | undefined,
  resolveConversationId: (context: Context) => Promise<string>,
): void {
  let conversationId: string | undefined;
  for (const message of messages ?? []) {
    timeline.schedule(message.daysAgo, async (context) => {
      conversationId ??= await resolveConversationId(context);
      await replayMessage(context, timeline.getUser(message.sender).id, conversationId, message);
    });
  }
}
