import { createUserStore } from './userStores';

interface MessageDraftState {
  /** The composer's text by conversation id. An empty draft has no entry. */
  drafts: Record<string, string>;
  hasSeenPatientDataNotice: boolean;
}

export const useMessageDraftStore = createUserStore<MessageDraftState>({
  name: 'messageDrafts',
  initialState: { drafts: {}, hasSeenPatientDataNotice: false },
  hasUnsentWork: ({ drafts }) => Object.values(drafts).some((draft) => draft.trim() !== ''),
});

export function useMessageDraft(conversationId: string): string {
  return useMessageDraftStore(({ drafts }) => drafts[conversationId] ?? '');
}

export function saveMessageDraft(conversationId: string, text: string): void {
  const drafts = { ...useMessageDraftStore.getState().drafts, [conversationId]: text };
  if (text === '') delete drafts[conversationId];
  useMessageDraftStore.setState({ drafts });
}
