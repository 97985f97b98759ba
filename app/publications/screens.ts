import type { ScreenRegistry } from '@/app/navigation/types';

import { ImportPublicationsScreen } from './ImportPublicationsScreen';
import { PublicationFormScreen } from './PublicationFormScreen';
import { PublicationsScreen } from './PublicationsScreen';

export const publicationsScreens = {
  ImportPublications: ImportPublicationsScreen,
  PublicationForm: PublicationFormScreen,
  Publications: PublicationsScreen,
} satisfies Partial<ScreenRegistry>;
