import type { ScreenRegistry } from '@/app/navigation/types';

import { EditProfileScreen } from './EditProfileScreen';
import { ProfileCollaborationsScreen } from './ProfileCollaborationsScreen';
import { ProfileReviewsScreen } from './ProfileReviewsScreen';
import { ProfileScreen } from './ProfileScreen';
import { ProfileSetupScreen } from './ProfileSetupScreen';
import { ProfileTasksScreen } from './ProfileTasksScreen';

export const profileScreens = {
  EditProfile: EditProfileScreen,
  ProfileCollaborations: ProfileCollaborationsScreen,
  ProfileReviews: ProfileReviewsScreen,
  Profile: ProfileScreen,
  ProfileSetup: ProfileSetupScreen,
  ProfileTasks: ProfileTasksScreen,
} satisfies Partial<ScreenRegistry>;
