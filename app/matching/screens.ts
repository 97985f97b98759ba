import type { ScreenRegistry } from '@/app/navigation/types';

import { SuggestedResearchersScreen } from './SuggestedResearchersScreen';

export const matchingScreens = {
  SuggestedResearchers: SuggestedResearchersScreen,
} satisfies Partial<ScreenRegistry>;
