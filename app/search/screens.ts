import type { ScreenRegistry } from '@/app/navigation/types';

import { SearchScreen } from './SearchScreen';

export const searchScreens = { Search: SearchScreen } satisfies Partial<ScreenRegistry>;
