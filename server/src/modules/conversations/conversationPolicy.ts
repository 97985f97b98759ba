import { PROFILE_HIDDEN_MESSAGE } from '../../errors.ts';
import type { Policy } from '../../policy.ts';
import type { ReadOnlyReason } from './readOnlyReason.ts';

interface ConversationState {
  id: string;
  readOnlyReason: ReadOnlyReason | null;
}

const USER_MESSAGES: Record<ReadOnlyReason, string> = {
  account_deleted: 'This researcher has left Etal',
  blocked: 'Unblock this researcher to message them',
  profile_hidden: PROFILE_HIDDEN_MESSAGE,
  unavailable: 'This researcher can’t receive your messages',
  not_connected: 'Connect to message',
  proposal_ended: 'This proposal has ended. Connect to keep talking.',
};

/** A response carries `readOnlyReason` itself, which says more than `allowedActions` would. */
export const conversationPolicy: Policy<ConversationState, 'send'> = {
  actions: ['send'],
  findRefusal: ({ readOnlyReason }) =>
    readOnlyReason === null
      ? undefined
      : {
          code: readOnlyReason === 'profile_hidden' ? 'profile_hidden' : 'forbidden',
          userMessage: USER_MESSAGES[readOnlyReason],
        },
  describeState: ({ id, readOnlyReason }) =>
    `conversation ${id} with readOnlyReason "${readOnlyReason}"`,
};
