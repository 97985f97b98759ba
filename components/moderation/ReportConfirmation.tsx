import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api';
import { PersonAvatar } from '@/components/common/PersonAvatar';
import { StackScrollScreen } from '@/components/common/StackScreen';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { ListRow } from '@/ui/ListRow';
import { formatNameAsObject } from '@/utils/formatNameAsObject';

import { useBlockUser } from './useBlockUser';

interface ReportConfirmationProps {
  blockableUser: Schemas['Report']['blockableUser'];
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
            leading={<PersonAvatar person={blockableUser} />}
          />
          <Button
            size="small"
            variant="destructive"
            icon="block"
            label={t('block.confirm')}
            accessibilityLabel={t('block.action', {
              name: formatNameAsObject(blockableUser.displayName),
            })}
            onPress={() => blockUser(blockableUser, goBack)}
          />
        </Card>
      )}
    </StackScrollScreen>
  );
}
