import type { ScreenRegistry } from '@/app/navigation/types';

export const collaborationsScreens = {} satisfies Partial<ScreenRegistry>;
