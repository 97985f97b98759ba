import { createUserStore } from './userStores';

export interface ProposalValues {
  approach: string;
  terms: string;
  /** Empty until the user picks a date. */
  estimatedDate: string;
}

interface ProposalDraft {
  taskTitle: string;
  values: ProposalValues;
  idempotencyKey: string;
}

interface ProposalDraftsState {
  /** Keyed by task id. */
  drafts: Record<string, ProposalDraft>;
}

export const useProposalDraftsStore = createUserStore<ProposalDraftsState>({
  name: 'proposalDrafts',
  initialState: { drafts: {} },
  hasUnsentWork: ({ drafts }) => Object.keys(drafts).length > 0,
});

export function saveProposalDraft(taskId: string, draft: ProposalDraft): void {
  useProposalDraftsStore.setState(({ drafts }) => ({ drafts: { ...drafts, [taskId]: draft } }));
}

export function deleteProposalDraft(taskId: string): void {
  useProposalDraftsStore.setState(({ drafts }) => ({
    drafts: Object.fromEntries(Object.entries(drafts).filter(([id]) => id !== taskId)),
  }));
}
