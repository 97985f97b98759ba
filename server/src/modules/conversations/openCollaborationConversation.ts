import { eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { conversations } from '../../db/schema/index.ts';
import { publishChanges } from '../../realtime/events.ts';
import { buildDirectKey, createConversation } from './createConversation.ts';

/**
 * Returns the id of a new collaboration's conversation: the one about its proposal if it exists, with
 * its messages and files, and otherwise a new one. Both members must be locked.
 */
export async function openCollaborationConversation(
  context: Context,
  memberIds: [string, string],
  taskId: string,
): Promise<string> {
  // Clearing `directKey` lets a later proposal for the same task have its own conversation.
  const [converted] = await context.db
    .update(conversations)
    .set({ kind: 'collaboration', directKey: null })
    .where(eq(conversations.directKey, buildDirectKey(memberIds, taskId)))
    .returning({ id: conversations.id });
  if (!converted) {
    return createConversation(context, { kind: 'collaboration', memberIds, taskId });
  }
  await publishChanges(context, [
    { resource: 'conversation', id: converted.id, userIds: memberIds },
  ]);
  return converted.id;
}
