import type { ScreenRegistry } from '@/app/navigation/types';

export const moderationScreens = {} satisfies Partial<ScreenRegistry>;
