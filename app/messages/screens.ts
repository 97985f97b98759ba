import type { ScreenRegistry } from '@/app/navigation/types';

export const messagesScreens = {} satisfies Partial<ScreenRegistry>;
