import type { ScreenRegistry } from '@/app/navigation/types';

export const notificationsScreens = {} satisfies Partial<ScreenRegistry>;
