import type { ScreenRegistry } from '@/app/navigation/types';

export const proposalsScreens = {} satisfies Partial<ScreenRegistry>;
