import { useDraft, type DraftId } from '@/stores/drafts';
import type { StoredFile } from '@/stores/storedFiles';

export interface MessageDraft {
  text: string;
  file: StoredFile | null;
}

export const EMPTY_MESSAGE_DRAFT: MessageDraft = { text: '', file: null };

export function getMessageDraftId(conversationId: string): DraftId {
  return `message:${conversationId}`;
}

export function useMessageDraft(conversationId: string): MessageDraft {
  return { ...EMPTY_MESSAGE_DRAFT, ...useDraft(getMessageDraftId(conversationId))?.values };
}
