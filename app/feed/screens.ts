import type { ScreenRegistry } from '@/app/navigation/types';

import { ForYouScreen } from './ForYouScreen';

export const feedScreens = { ForYou: ForYouScreen } satisfies Partial<ScreenRegistry>;
