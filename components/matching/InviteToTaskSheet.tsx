import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api';
import { useInvitableTasks } from '@/api/matching';
import { QueryView } from '@/components/common/QueryView';
import { ShowMoreButton } from '@/components/common/ShowMoreButton';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { RowsSkeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';
import { formatDate } from '@/utils/dates';

import { InviteButton } from './InviteButton';

interface InviteToTaskSheetProps {
  user: Schemas['UserSummary'];
  onClose: () => void;
}

/** Lists the viewer's open tasks, each with a button that invites `user`. Mount it to open it. */
export function InviteToTaskSheet({ user, onClose }: InviteToTaskSheetProps): ReactElement {
  const { t } = useTranslation('matching');
  const navigation = useNavigation();
  const list = useInvitableTasks(user.id);

  function openWizard(): void {
    onClose();
    navigation.navigate('TaskWizard', { prefill: { invitees: [user] } });
  }

  return (
    <Sheet isOpen title={t('invitation.sheetTitle', { name: user.displayName })} onClose={onClose}>
      <QueryView query={list} skeleton={<RowsSkeleton count={2} />}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="edit_note"
              title={t('invitation.emptyTitle')}
              message={t('invitation.emptyMessage')}
              action={{ label: t('invitation.postTask'), icon: 'add', onPress: openWizard }}
            />
          ) : (
            <>
              <Text variant="secondary">{t('invitation.sheetMessage')}</Text>
              {items.map((task) => (
                <Card key={task.id}>
                  <ListRow
                    compact
                    title={task.title}
                    subtitle={t('invitation.due', { date: formatDate(task.dueDate) })}
                    actions={
                      <InviteButton
                        taskId={task.id}
                        user={user}
                        state={task.invitationState}
                        hasPrivateDetails={task.hasPrivateDetails}
                        accessibilityLabel={t('invitation.inviteToLabel', { title: task.title })}
                      />
                    }
                  />
                </Card>
              ))}
            </>
          )
        }
      </QueryView>
      <ShowMoreButton list={list} />
    </Sheet>
  );
}
