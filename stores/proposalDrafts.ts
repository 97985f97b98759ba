import { randomUUID } from 'expo-crypto';

import { saveFormDraft, type FormDraft, type FormDraftsState } from './formDrafts';
import { createUserStore } from './userStores';

export interface ProposalValues {
  approach: string;
  terms: string;
  /** Empty until the user picks a date. */
  estimatedDate: string;
}

interface ProposalDraft extends FormDraft<ProposalValues> {
  taskTitle: string;
}

/** Keyed by task id. */
export const useProposalDraftsStore = createUserStore<FormDraftsState<ProposalDraft>>({
  name: 'proposalDrafts',
  initialState: { drafts: {} },
  hasUnsentWork: ({ drafts }) => Object.keys(drafts).length > 0,
});

/**
 * A draft outlives a request whose response was lost. Once that proposal is withdrawn, the draft
 * needs a new Idempotency-Key, or sending it would return the withdrawn proposal.
 */
export function renewProposalDraftKey(taskId: string): void {
  const draft = useProposalDraftsStore.getState().drafts[taskId];
  if (!draft) return;
  saveFormDraft(useProposalDraftsStore, taskId, { ...draft, idempotencyKey: randomUUID() });
}
