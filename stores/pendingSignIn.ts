import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** As long as the server accepts a code. */
const CODE_LIFETIME_MS = 10 * 60_000;

interface PendingSignIn {
  email: string;
  sentAtMs: number;
  /** True if a code was submitted and no response arrived, so the server can have used it up. */
  hasUnansweredAttempt: boolean;
}

/** The address that awaits a code. No user owns the device yet, so this is not a user store. */
export const usePendingSignInStore = create<{ signIn: PendingSignIn | null }>()(
  persist((): { signIn: PendingSignIn | null } => ({ signIn: null }), {
    name: 'pendingSignIn',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function startPendingSignIn(email: string): void {
  usePendingSignInStore.setState({
    signIn: { email, sentAtMs: Date.now(), hasUnansweredAttempt: false },
  });
}

export function setHasUnansweredAttempt(hasUnansweredAttempt: boolean): void {
  usePendingSignInStore.setState(({ signIn }) => ({
    signIn: signIn && { ...signIn, hasUnansweredAttempt },
  }));
}

export function clearPendingSignIn(): void {
  usePendingSignInStore.setState({ signIn: null });
}

/** Loads the stored sign-in, and deletes it if its code has expired. */
export async function loadPendingSignIn(): Promise<void> {
  await usePendingSignInStore.persist.rehydrate();
  const { signIn } = usePendingSignInStore.getState();
  if (signIn && Date.now() - signIn.sentAtMs > CODE_LIFETIME_MS) clearPendingSignIn();
}
