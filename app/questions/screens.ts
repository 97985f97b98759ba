import type { ScreenRegistry } from '@/app/navigation/types';

import { QuestionsScreen } from './QuestionsScreen';

export const questionsScreens = { Questions: QuestionsScreen } satisfies Partial<ScreenRegistry>;
