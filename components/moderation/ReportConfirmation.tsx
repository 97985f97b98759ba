import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScrollScreen } from '@/components/common/StackScreen';
import { Avatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { ListRow } from '@/ui/ListRow';

import { useBlockUser, type BlockableUser } from './useBlockUser';

interface ReportConfirmationProps {
  blockableUser: BlockableUser | null;
}

export function ReportConfirmation({ blockableUser }: ReportConfirmationProps): ReactElement {
  const { t } = useTranslation(['moderation', 'common']);
  const navigation = useNavigation();
  const blockUser = useBlockUser();

  function goBack(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <StackScrollScreen modal footer={<Button label={t('common:actions.done')} onPress={goBack} />}>
      <EmptyState icon="task_alt" title={t('report.sentTitle')} message={t('report.sentMessage')} />
      {blockableUser && (
        <Card>
          <ListRow
            compact
            title={blockableUser.displayName}
            subtitle={t('report.blockOffer')}
            subtitleLines={3}
            leading={<Avatar id={blockableUser.id} name={blockableUser.displayName} />}
          />
          <Button
            size="small"
            variant="destructive"
            icon="block"
            label={t('block.confirm')}
            accessibilityLabel={t('block.action', { name: blockableUser.displayName })}
            onPress={() => blockUser(blockableUser, goBack)}
          />
        </Card>
      )}
    </StackScrollScreen>
  );
}
