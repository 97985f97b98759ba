import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Profile } from '@/api/users';
import { useOpenConversation } from '@/components/messages/useOpenConversation';
import { FollowButton } from '@/components/network/FollowButton';
import { RequestButtons } from '@/components/network/RequestButtons';
import { useConnectionActions } from '@/components/network/useConnectionActions';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { useDialog } from '@/ui/Dialog';
import { Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { showToast } from '@/ui/Toast';

/** Connect, Follow and Message on another user's profile. */
export function VisitorActions({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation(['profile', 'network']);
  const dialog = useDialog();
  const openConversation = useOpenConversation();
  const { request, confirmEnd } = useConnectionActions(profile);
  const { connection, displayName: name } = profile;
  const isConnected = connection?.status === 'accepted';
  const canMessage = isConnected || profile.allowedActions.includes('message');
  const isIncoming = connection?.allowedActions.includes('accept') ?? false;

  function pressMessage(): void {
    if (canMessage) {
      void openConversation({ userId: profile.id });
    } else if (connection) {
      showToast(t(isIncoming ? 'connectToMessage.incoming' : 'connectToMessage.pending'), {
        tone: 'info',
      });
    } else {
      void dialog.confirm({
        title: t('connectToMessage.title'),
        message: t('connectToMessage.message', { name }),
        confirmLabel: t('network:actions.connect'),
        onConfirm: () => request.run(),
      });
    }
  }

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
        {!connection && (
          <Button
            grow
            size="small"
            label={t('network:actions.connect')}
            icon="person_add"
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
        <FollowButton grow user={profile} isFollowing={profile.isFollowing} />
        <Button
          grow
          size="small"
          variant={isConnected ? 'primary' : 'outlined'}
          label={t('actions.message')}
          onPress={pressMessage}
        />
      </Row>
    </>
  );
}
