import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWrite, type Api } from '@/api';
import { FOLLOW_DEPENDENT_PATHS, setCachedFollow } from '@/api/network';
import { Button } from '@/ui/Button';
import { playLightHaptic } from '@/ui/theme';

import type { NetworkUser } from './useConnectionActions';

interface FollowButtonProps {
  user: NetworkUser;
  isFollowing: boolean;
  grow?: boolean;
}

/** Shows the new state at once, and restores the previous one if the request fails. */
async function saveFollow(api: Api, id: string, isFollowing: boolean): Promise<void> {
  playLightHaptic();
  setCachedFollow(id, isFollowing);
  try {
    if (isFollowing) await api.put('/users/{id}/follow', { path: { id } });
    else await api.delete('/users/{id}/follow', { path: { id } });
  } catch (error) {
    setCachedFollow(id, !isFollowing);
    throw error;
  }
}

export function FollowButton({ user, isFollowing, grow }: FollowButtonProps): ReactElement {
  const { t } = useTranslation('network');
  const follow = useWrite(saveFollow, { invalidates: FOLLOW_DEPENDENT_PATHS });
  const labelKey = isFollowing ? 'unfollow' : 'follow';
  return (
    <Button
      grow={grow}
      size="small"
      variant={isFollowing ? 'outlined' : 'secondary'}
      label={t(`actions.${labelKey}`)}
      accessibilityLabel={t(`actions.${labelKey}Label`, { name: user.displayName })}
      onPress={() => void follow.run(user.id, !isFollowing)}
    />
  );
}
