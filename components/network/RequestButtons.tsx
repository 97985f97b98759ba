import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/ui/Button';
import { Row } from '@/ui/Layout';

import { useConnectionActions, type NetworkUser } from './useConnectionActions';

interface RequestButtonsProps {
  user: NetworkUser;
  connectionId: string;
}

/** Decline and Accept for an incoming request. */
export function RequestButtons({ user, connectionId }: RequestButtonsProps): ReactElement {
  const { t } = useTranslation('network');
  const { accept, end } = useConnectionActions(user);
  const name = user.displayName;
  return (
    <Row>
      <Button
        grow
        size="small"
        variant="outlined"
        label={t('actions.decline')}
        accessibilityLabel={t('actions.declineLabel', { name })}
        busy={end.isPending}
        disabled={accept.isPending}
        onPress={() => end.run({ id: connectionId, action: 'decline' })}
      />
      <Button
        grow
        size="small"
        label={t('actions.accept')}
        accessibilityLabel={t('actions.acceptLabel', { name })}
        busy={accept.isPending}
        disabled={end.isPending}
        onPress={() => accept.run(connectionId)}
      />
    </Row>
  );
}
