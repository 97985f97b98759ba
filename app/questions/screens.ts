import type { ScreenRegistry } from '@/app/navigation/types';

export const questionsScreens = {} satisfies Partial<ScreenRegistry>;
