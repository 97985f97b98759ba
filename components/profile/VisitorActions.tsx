import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Profile } from '@/api/users';
import { FollowButton } from '@/components/network/FollowButton';
import { RequestButtons } from '@/components/network/RequestButtons';
import { useConnectionActions } from '@/components/network/useConnectionActions';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';

import type { ContactAction } from './useContactActions';

interface VisitorActionsProps {
  profile: Profile;
  primaryAction: ContactAction;
}

/** The primary action, Connect and Follow on another user's profile. */
export function VisitorActions({ profile, primaryAction }: VisitorActionsProps): ReactElement {
  const { t } = useTranslation(['profile', 'network']);
  const { request, confirmEnd } = useConnectionActions(profile);
  const { connection, displayName: name } = profile;
  const isConnected = connection?.status === 'accepted';
  const isIncoming = connection?.allowedActions.includes('accept') ?? false;

  return (
    <>
      {connection && isIncoming && (
        <Card variant="filled">
          <Text variant="rowTitle" align="center">
            {t('incomingRequest', { name })}
          </Text>
          <RequestButtons user={profile} connectionId={connection.id} />
        </Card>
      )}
      <Row wrap gap="sm">
        <Button
          grow
          size="small"
          variant={isIncoming ? 'secondary' : 'primary'}
          label={primaryAction.label}
          onPress={primaryAction.onPress}
        />
        {!connection && (
          <Button
            grow
            size="small"
            variant="secondary"
            label={t('network:actions.connect')}
            busy={request.isPending}
            onPress={() => request.run()}
          />
        )}
        {connection && !isIncoming && (
          <Button
            grow
            size="small"
            variant="outlined"
            label={t(isConnected ? 'network:actions.connected' : 'network:actions.requested')}
            onPress={() => confirmEnd(connection.id, isConnected ? 'remove' : 'withdraw')}
          />
        )}
        <FollowButton grow variant="outlined" user={profile} isFollowing={profile.isFollowing} />
      </Row>
    </>
  );
}
