import type { ScreenRegistry } from '@/app/navigation/types';

export const profileScreens = {} satisfies Partial<ScreenRegistry>;
