import type { ComponentType } from 'react';

import { authScreens } from '@/app/auth/screens';
import { collaborationsScreens } from '@/app/collaborations/screens';
import { feedScreens } from '@/app/feed/screens';
import { matchingScreens } from '@/app/matching/screens';
import { messagesScreens } from '@/app/messages/screens';
import { moderationScreens } from '@/app/moderation/screens';
import { networkScreens } from '@/app/network/screens';
import { notificationsScreens } from '@/app/notifications/screens';
import { profileScreens } from '@/app/profile/screens';
import { proposalsScreens } from '@/app/proposals/screens';
import { publicationsScreens } from '@/app/publications/screens';
import { questionsScreens } from '@/app/questions/screens';
import { searchScreens } from '@/app/search/screens';
import { settingsScreens } from '@/app/settings/screens';
import { tasksScreens } from '@/app/tasks/screens';
import { UnavailableScreen } from '@/components/common/UnavailableScreen';

import type { ScreenName, ScreenRegistry } from './types';

const screens: Partial<ScreenRegistry> = {
  ...authScreens,
  ...collaborationsScreens,
  ...feedScreens,
  ...matchingScreens,
  ...messagesScreens,
  ...moderationScreens,
  ...networkScreens,
  ...notificationsScreens,
  ...profileScreens,
  ...proposalsScreens,
  ...publicationsScreens,
  ...questionsScreens,
  ...searchScreens,
  ...settingsScreens,
  ...tasksScreens,
};

export function getScreenComponent(name: ScreenName): ComponentType {
  // ScreenRegistry has checked each component's props against its route.
  return (screens[name] ?? UnavailableScreen) as ComponentType;
}
