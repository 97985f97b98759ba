import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Proposal } from '@/api/proposals';
import { useOpenConversation } from '@/components/messages/useOpenConversation';
import { useActionMenu } from '@/ui/ActionMenu';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';

export function ProposalHeaderActions({
  proposal: { id, allowedActions },
}: {
  proposal: Proposal;
}): ReactElement {
  const { t } = useTranslation('proposals');
  const navigation = useNavigation();
  const actionMenu = useActionMenu();
  const openConversation = useOpenConversation();

  function showMenu(): void {
    actionMenu.show({
      actions: [
        {
          label: t('detail.report'),
          icon: 'flag',
          onPress: () => navigation.navigate('Report', { targetType: 'proposal', targetId: id }),
        },
      ],
    });
  }

  return (
    <>
      {allowedActions.includes('message') && (
        <Button
          size="small"
          variant="secondary"
          icon="forum"
          label={t('detail.message')}
          onPress={() => void openConversation({ proposalId: id })}
        />
      )}
      {allowedActions.includes('report') && (
        <IconButton icon="more_horiz" accessibilityLabel={t('detail.more')} onPress={showMenu} />
      )}
    </>
  );
}
