import { useNavigation } from '@react-navigation/native';

import { setQueryData, useWrite, type Schemas } from '@/api';

/** Returns a function that opens the direct conversation with a connection or about a proposal. */
export function useOpenConversation(): (
  recipient: Schemas['OpenConversationRequest'],
) => Promise<boolean> {
  const navigation = useNavigation();
  const opening = useWrite(
    (api, body: Schemas['OpenConversationRequest']) => api.post('/conversations', { body }),
    {
      invalidates: ['/conversations'],
      onSuccess(conversation) {
        setQueryData('/conversations/{id}', { path: { id: conversation.id } }, conversation);
        navigation.navigate('Conversation', { conversationId: conversation.id });
      },
    },
  );
  return opening.run;
}
