import type { Schemas } from '@/api/types';

import type { FormDraft, FormDraftsState } from './formDrafts';
import { createUserStore } from './userStores';

/** `values.rating` is 0 until the user chooses one. */
interface ReviewDraft extends FormDraft<Schemas['NewReview']> {
  /** The review deadline, after which the draft can no longer be sent. */
  expiresAt: string | null;
}

function isUnexpired({ expiresAt }: ReviewDraft): boolean {
  return expiresAt === null || new Date(expiresAt) > new Date();
}

/** Keyed by collaboration id. */
export const useReviewDraftsStore = createUserStore<FormDraftsState<ReviewDraft>>({
  name: 'reviewDrafts',
  initialState: { drafts: {} },
  hasUnsentWork: ({ drafts }) => Object.values(drafts).some(isUnexpired),
});
