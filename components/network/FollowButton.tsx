import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { setFollowing } from '@/api/network';
import { Button } from '@/ui/Button';
import { playLightHaptic } from '@/ui/theme';

import type { NetworkUser } from './useConnectionActions';

interface FollowButtonProps {
  user: NetworkUser;
  isFollowing: boolean;
  grow?: boolean;
  /** Applies while not following. */
  variant?: 'secondary' | 'outlined';
}

export function FollowButton({
  user,
  isFollowing,
  grow,
  variant = 'secondary',
}: FollowButtonProps): ReactElement {
  const { t } = useTranslation('network');
  const labelKey = isFollowing ? 'unfollow' : 'follow';

  function toggleFollow(): void {
    playLightHaptic();
    void setFollowing(user.id, !isFollowing);
  }

  return (
    <Button
      grow={grow}
      size="small"
      variant={isFollowing ? 'outlined' : variant}
      label={t(`actions.${labelKey}`)}
      accessibilityLabel={t(`actions.${labelKey}Label`, { name: user.displayName })}
      onPress={toggleFollow}
    />
  );
}
