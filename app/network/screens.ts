import type { ScreenRegistry } from '@/app/navigation/types';

export const networkScreens = {} satisfies Partial<ScreenRegistry>;
