import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIncomingRequestCount } from '@/api/network';
import type { ScreenProps } from '@/app/navigation/types';
import { StackScreen } from '@/components/common/StackScreen';
import { ConnectionList } from '@/components/network/ConnectionList';
import { FollowList } from '@/components/network/FollowList';
import { RequestList } from '@/components/network/RequestList';
import { useInviteColleague } from '@/components/network/useInviteColleague';
import { IconButton } from '@/ui/IconButton';
import { SegmentedControl } from '@/ui/SegmentedControl';

const SEGMENTS = ['connections', 'requests', 'followers', 'following'] as const;

export function NetworkScreen({ route, navigation }: ScreenProps<'Network'>): ReactElement {
  const { t } = useTranslation('network');
  const requestCount = useIncomingRequestCount();
  const inviteColleague = useInviteColleague();
  // A deep link can carry any value.
  const segment = SEGMENTS.find((value) => value === route.params?.segment) ?? 'connections';
  const options = SEGMENTS.map((value) => ({
    value,
    label: t(`segments.${value}`),
    badgeCount: value === 'requests' ? requestCount : 0,
  }));

  return (
    <StackScreen
      title={t('title')}
      actions={
        <IconButton
          icon={inviteColleague.icon}
          accessibilityLabel={inviteColleague.label}
          onPress={inviteColleague.onPress}
        />
      }
      toolbar={
        <SegmentedControl
          accessibilityLabel={t('title')}
          options={options}
          value={segment}
          onChange={(value) => navigation.setParams({ segment: value })}
        />
      }
    >
      {segment === 'connections' && <ConnectionList />}
      {segment === 'requests' && <RequestList />}
      {segment === 'followers' && <FollowList direction="followers" />}
      {segment === 'following' && <FollowList direction="following" />}
    </StackScreen>
  );
}
