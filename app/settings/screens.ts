import type { ScreenRegistry } from '@/app/navigation/types';

export const settingsScreens = {} satisfies Partial<ScreenRegistry>;
