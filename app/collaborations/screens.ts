import type { ScreenRegistry } from '@/app/navigation/types';

import { CollaborationScreen } from './CollaborationScreen';
import { CollaborationsScreen } from './CollaborationsScreen';
import { ReviewFormScreen } from './ReviewFormScreen';

export const collaborationsScreens = {
  Collaborations: CollaborationsScreen,
  Collaboration: CollaborationScreen,
  ReviewForm: ReviewFormScreen,
} satisfies Partial<ScreenRegistry>;
