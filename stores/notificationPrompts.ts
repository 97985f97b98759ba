import { createUserStore } from './userStores';

interface NotificationPromptsState {
  pushPrompt: 'unasked' | 'open' | 'answered';
  isWeeklyEmailOfferOpen: boolean;
}

/** A prompt outlives the screen that opens it, which closes as soon as its form is saved. */
export const useNotificationPromptsStore = createUserStore<NotificationPromptsState>({
  name: 'notificationPrompts',
  initialState: { pushPrompt: 'unasked', isWeeklyEmailOfferOpen: false },
});

/** Has no effect once the user has answered. */
export function openPushPrompt(): void {
  if (useNotificationPromptsStore.getState().pushPrompt === 'unasked') {
    useNotificationPromptsStore.setState({ pushPrompt: 'open' });
  }
}

export function closePushPrompt(): void {
  useNotificationPromptsStore.setState({ pushPrompt: 'answered' });
}

export function setWeeklyEmailOfferOpen(isWeeklyEmailOfferOpen: boolean): void {
  useNotificationPromptsStore.setState({ isWeeklyEmailOfferOpen });
}
