import { useNavigation } from '@react-navigation/native';

import type { Schemas } from '@/api';
import { useCreateConversation } from '@/api/conversations';

/** Returns a function that opens the conversation with a person or about a proposal. */
export function useOpenConversation(): (
  recipient: Schemas['OpenConversationRequest'],
) => Promise<boolean> {
  const navigation = useNavigation();
  const creation = useCreateConversation();
  return (recipient) =>
    creation.run(recipient, {
      onSuccess: ({ id }) => navigation.navigate('Conversation', { conversationId: id }),
    });
}
