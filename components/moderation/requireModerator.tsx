import type { ComponentType, ReactElement } from 'react';

import { useMe } from '@/api';
import { UnavailableScreen } from '@/components/common/UnavailableScreen';

/** Keeps a staff screen, and what it has cached, from a user without the moderator role. */
export function requireModerator<Props extends object>(
  Screen: ComponentType<Props>,
): ComponentType<Props> {
  return function ModeratorScreen(props: Props): ReactElement {
    return useMe().isModerator ? <Screen {...props} /> : <UnavailableScreen />;
  };
}
