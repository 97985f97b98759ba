import { setWeeklyEmailOfferOpen } from '@/stores/notificationPrompts';

/** Returns a function to call when Profile setup is saved. The offer then opens above the tabs. */
export function useWeeklyEmailOffer(): () => void {
  return () => setWeeklyEmailOfferOpen(true);
}
