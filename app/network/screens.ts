import type { ScreenRegistry } from '@/app/navigation/types';

import { NetworkScreen } from './NetworkScreen';

export const networkScreens = {
  Network: NetworkScreen,
} satisfies Partial<ScreenRegistry>;
