import { createUserStore } from './userStores';

/** Set from the moment that a deletion is requested until it is known to have failed. */
export const useAccountDeletionStore = createUserStore<{ requestedAtMs: number | null }>({
  name: 'accountDeletion',
  initialState: { requestedAtMs: null },
});
