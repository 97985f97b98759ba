import { create } from 'zustand';

interface SessionState {
  token: string | null;
  /** Null while signed out. */
  userId: string | null;
  /** True after a 401 ended the session, until the next sign-in. */
  hasExpired: boolean;
}

/** Only api/session.ts writes to this store. */
export const useSessionStore = create<SessionState>(() => ({
  token: null,
  userId: null,
  hasExpired: false,
}));
