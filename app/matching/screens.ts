import type { ScreenRegistry } from '@/app/navigation/types';

export const matchingScreens = {} satisfies Partial<ScreenRegistry>;
