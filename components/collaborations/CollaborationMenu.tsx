import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Collaboration } from '@/api/collaborations';
import { useBlockUser } from '@/components/moderation/useBlockUser';
import { useStaffActions } from '@/components/moderation/useStaffActions';
import { useActionMenu } from '@/ui/ActionMenu';
import { IconButton } from '@/ui/IconButton';
import { formatNameAsObject } from '@/utils/formatNameAsObject';

import { useAgreementSharing } from './amendments/useAgreementSharing';
import { CancellationSheet } from './CancellationSheet';

export function CollaborationMenu({
  collaboration,
}: {
  collaboration: Collaboration;
}): ReactElement {
  const { t } = useTranslation(['collaborations', 'ui']);
  const navigation = useNavigation();
  const menu = useActionMenu();
  const blockUser = useBlockUser();
  const listStaffActions = useStaffActions();
  const [isCancelling, setIsCancelling] = useState(false);
  const sharing = useAgreementSharing(collaboration.id);
  const { id: collaborationId, taskId, proposalId, allowedActions } = collaboration;
  const { id: partnerId, displayName: name } = collaboration.partner;

  const actions: Parameters<typeof menu.show>[0]['actions'] = [
    allowedActions.includes('amend') && {
      label: t('amendments.propose'),
      icon: 'edit_note',
      onPress: () => navigation.navigate('AmendmentForm', { collaborationId }),
    },
    { label: t('agreement.share'), icon: 'ios_share', onPress: () => void sharing.run() },
    collaboration.isTaskVisible && {
      label: t('detail.viewTask'),
      icon: 'description',
      onPress: () => navigation.navigate('Task', { taskId }),
    },
    (collaboration.viewerRole === 'collaborator' || collaboration.isPartnerVisible) && {
      label: t('detail.viewProposal'),
      icon: 'send',
      onPress: () => navigation.navigate('Proposal', { proposalId }),
    },
    partnerId !== null && {
      label: t('detail.report', { name: formatNameAsObject(name) }),
      icon: 'flag',
      onPress: () => navigation.navigate('Report', { targetType: 'user', targetId: partnerId }),
    },
    partnerId !== null &&
      collaboration.isPartnerVisible && {
        label: t('detail.block', { name }),
        icon: 'block',
        onPress: () => blockUser({ id: partnerId, displayName: name }),
      },
    ...(partnerId !== null && collaboration.isPartnerVisible
      ? listStaffActions({
          targetType: 'user',
          targetId: partnerId,
          authorId: partnerId,
          authorName: name,
        })
      : []),
    allowedActions.includes('cancel') && {
      label: t('cancellation.action'),
      icon: 'cancel',
      destructive: true,
      onPress: () => setIsCancelling(true),
    },
  ];

  return (
    <>
      <IconButton
        icon="more_horiz"
        accessibilityLabel={t('detail.more')}
        onPress={() => menu.show({ actions, cancelLabel: t('ui:close') })}
      />
      {isCancelling && (
        <CancellationSheet collaboration={collaboration} onClose={() => setIsCancelling(false)} />
      )}
    </>
  );
}
