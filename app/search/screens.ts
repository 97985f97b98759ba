import type { ScreenRegistry } from '@/app/navigation/types';

export const searchScreens = {} satisfies Partial<ScreenRegistry>;
