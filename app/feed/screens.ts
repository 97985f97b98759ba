import type { ScreenRegistry } from '@/app/navigation/types';

export const feedScreens = {} satisfies Partial<ScreenRegistry>;
