import { createUserStore } from './userStores';

interface ReviewDraft {
  /** 0 until the user chooses a rating. */
  rating: number;
  comment: string;
  idempotencyKey: string;
  /** The review deadline, after which the draft can no longer be sent. */
  expiresAt: string | null;
}

interface ReviewDraftsState {
  /** Keyed by collaboration id. */
  drafts: Record<string, ReviewDraft>;
}

function isUnexpired({ expiresAt }: ReviewDraft): boolean {
  return expiresAt === null || new Date(expiresAt) > new Date();
}

export const useReviewDraftsStore = createUserStore<ReviewDraftsState>({
  name: 'reviewDrafts',
  initialState: { drafts: {} },
  hasUnsentWork: ({ drafts }) => Object.values(drafts).some(isUnexpired),
});

export function saveReviewDraft(collaborationId: string, draft: ReviewDraft): void {
  useReviewDraftsStore.setState(({ drafts }) => ({
    drafts: { ...drafts, [collaborationId]: draft },
  }));
}

export function deleteReviewDraft(collaborationId: string): void {
  useReviewDraftsStore.setState(({ drafts }) => ({
    drafts: Object.fromEntries(Object.entries(drafts).filter(([id]) => id !== collaborationId)),
  }));
}
