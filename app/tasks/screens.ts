import type { ScreenRegistry } from '@/app/navigation/types';

export const tasksScreens = {} satisfies Partial<ScreenRegistry>;
