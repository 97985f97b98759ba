import type { ScreenRegistry } from '@/app/navigation/types';

export const publicationsScreens = {} satisfies Partial<ScreenRegistry>;
