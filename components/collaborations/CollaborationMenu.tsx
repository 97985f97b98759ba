import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Collaboration } from '@/api/collaborations';
import { useBlockUser } from '@/components/moderation/useBlockUser';
import { useActionMenu } from '@/ui/ActionMenu';
import { IconButton } from '@/ui/IconButton';

import { CancellationSheet } from './CancellationSheet';

export function CollaborationMenu({
  collaboration,
}: {
  collaboration: Collaboration;
}): ReactElement | null {
  const { t } = useTranslation('collaborations');
  const navigation = useNavigation();
  const menu = useActionMenu();
  const blockUser = useBlockUser();
  const [isCancelling, setIsCancelling] = useState(false);
  const { taskId, allowedActions } = collaboration;
  const { id: partnerId, displayName: name } = collaboration.partner;

  const actions: Parameters<typeof menu.show>[0]['actions'] = [
    collaboration.isTaskVisible && {
      label: t('detail.viewTask'),
      icon: 'description',
      onPress: () => navigation.navigate('Task', { taskId }),
    },
    partnerId !== null && {
      label: t('detail.report', { name }),
      icon: 'flag',
      onPress: () => navigation.navigate('Report', { targetType: 'user', targetId: partnerId }),
    },
    partnerId !== null &&
      collaboration.isPartnerVisible && {
        label: t('detail.block', { name }),
        icon: 'block',
        onPress: () => blockUser({ id: partnerId, displayName: name }),
      },
    allowedActions.includes('cancel') && {
      label: t('cancellation.action'),
      icon: 'cancel',
      destructive: true,
      onPress: () => setIsCancelling(true),
    },
  ];
  if (!actions.some(Boolean)) return null;

  return (
    <>
      <IconButton
        icon="more_horiz"
        accessibilityLabel={t('detail.more')}
        onPress={() => menu.show({ actions })}
      />
      {isCancelling && (
        <CancellationSheet collaboration={collaboration} onClose={() => setIsCancelling(false)} />
      )}
    </>
  );
}
