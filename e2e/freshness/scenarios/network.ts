import { createConversation } from '../../../server/src/modules/conversations/createConversation';
import { markConversationRead } from '../../../server/src/modules/conversations/markConversationRead';
import { createConnection } from '../../../server/test/factories';
import { createFileMessage } from '../../../server/test/moderationFactories';
import type { Scenario } from '../types';

const ADA = 'users/:ada';
const BEN = 'users/:ben';
const REQUESTS = 'network?segment=requests';
const FOLLOWERS = 'network?segment=followers';
const CHAT = 'conversations/:chat';
const BLOCKED_USERS = 'settings > Blocked';

export const network: Scenario = {
  cases: [
    { by: 'ada', write: 'PUT /users/:ben/follow', ada: [BEN], ben: [BEN, FOLLOWERS] },
    { by: 'ada', write: 'DELETE /users/:ben/follow', ada: [BEN], ben: [BEN, FOLLOWERS] },
    {
      by: 'ada',
      write: 'POST /connections',
      body: { addresseeId: ':ben' },
      creates: 'request',
      ada: [BEN],
      ben: [REQUESTS, 'notifications'],
    },
    {
      by: 'ada',
      write: 'POST /connections/:request/withdraw',
      ada: [BEN],
      ben: [REQUESTS, 'notifications'],
    },
    {
      by: 'cleo',
      write: 'POST /connections',
      body: { addresseeId: ':ben' },
      creates: 'request',
      ben: [REQUESTS],
    },
    { by: 'ben', write: 'POST /connections/:request/decline', ben: [REQUESTS] },
    { by: 'ben', write: 'POST /connections', body: { addresseeId: ':ada' }, creates: 'request' },
    { by: 'ada', write: 'POST /connections/:request/accept', ada: [BEN, 'network'], ben: [ADA] },
    {
      by: 'ada',
      write: 'POST /conversations',
      body: { userId: ':ben' },
      creates: 'chat',
      ada: ['messages'],
    },
    { by: 'ada', write: 'DELETE /connections/:request', ada: [CHAT, 'network'], ben: [ADA] },
  ],
};

export const conversations: Scenario = {
  setUp: async ({ context }, { ada, ben }) => {
    await createConnection(context, ada, ben);
    const chat = await createConversation(context, {
      kind: 'similar_idea',
      memberIds: [ada.id, ben.id],
    });
    const { attachmentId } = await createFileMessage(context, chat, ada, 'samples.txt');
    // An open thread keeps its "New" divider, which a later load would lack.
    await markConversationRead(context, ben.id, chat, 1);
    return { chat, file: attachmentId };
  },
  cases: [
    { by: 'ada', write: 'DELETE /attachments/:file', ada: [CHAT], ben: [CHAT] },
    { by: 'ada', write: 'PUT /users/:ben/block', ada: [CHAT, BLOCKED_USERS] },
    // A block is silent, so Ben's chat learns of it when it is next opened.
    {
      by: 'ada',
      write: 'DELETE /users/:ben/block',
      ada: [CHAT, BLOCKED_USERS],
      ben: ['messages > This file was deleted'],
    },
    { by: 'ben', write: 'DELETE /me', ada: [CHAT, 'messages'] },
  ],
};
