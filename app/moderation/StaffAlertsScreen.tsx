import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAlertCandidates, useSendStaffAlerts, type AlertCandidate } from '@/api/staff';
import type { ScreenProps } from '@/app/navigation/types';
import { PagedListView } from '@/components/common/PagedListView';
import { PersonRow } from '@/components/common/PersonRow';
import { StackScreen } from '@/components/common/StackScreen';
import { useInviteColleague } from '@/components/network/useInviteColleague';
import { Button, type ButtonProps } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { EmptyState } from '@/ui/EmptyState';
import { Column } from '@/ui/Layout';
import { RowsSkeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';
import { showToast } from '@/ui/Toast';

const MAX_ALERTS_PER_REQUEST = 50;

interface AlertButtonProps extends Pick<
  ButtonProps,
  'label' | 'accessibilityLabel' | 'size' | 'variant'
> {
  taskId: string;
  userIds: string[];
}

function AlertButton({ taskId, userIds, ...buttonProps }: AlertButtonProps): ReactElement {
  const { t } = useTranslation('moderation');
  const alerts = useSendStaffAlerts(taskId);

  function sendAlerts(): void {
    void alerts.run(userIds, {
      onSuccess: ({ alertedCount: count }) =>
        showToast(t('alerts.done', { count }), count === 0 ? { tone: 'info' } : undefined),
    });
  }

  return <Button {...buttonProps} busy={alerts.isPending} onPress={sendAlerts} />;
}

function CandidateRow({
  taskId,
  candidate,
}: {
  taskId: string;
  candidate: AlertCandidate;
}): ReactElement {
  const { t } = useTranslation('moderation');
  const { id, displayName, sharedTags, alertState } = candidate;
  return (
    <PersonRow
      person={candidate}
      subtitle={sharedTags.join(', ')}
      subtitleLines={2}
      actions={
        alertState === 'alertable' ? (
          <AlertButton
            key={id}
            taskId={taskId}
            userIds={[id]}
            size="small"
            variant="secondary"
            label={t('alerts.alert')}
            accessibilityLabel={t('alerts.alertPerson', { name: displayName })}
          />
        ) : (
          <Chip
            label={t(`alerts.${alertState}`)}
            icon={alertState === 'alerted' ? 'check' : undefined}
          />
        )
      }
    />
  );
}

export function StaffAlertsScreen({ route, navigation }: ScreenProps<'StaffAlerts'>): ReactElement {
  const { t } = useTranslation('moderation');
  const inviteColleague = useInviteColleague();
  const { taskId, title } = route.params;
  const list = useAlertCandidates(taskId);
  const candidates = list.data?.items ?? [];
  const alertableIds = candidates
    .filter((candidate) => candidate.alertState === 'alertable')
    .map((candidate) => candidate.id)
    .slice(0, MAX_ALERTS_PER_REQUEST);

  return (
    <StackScreen
      title={t('alerts.title')}
      actions={
        <Button
          size="small"
          variant="outlined"
          label={t('alerts.viewTask')}
          onPress={() => navigation.navigate('Task', { taskId })}
        />
      }
      footer={
        alertableIds.length > 0 && (
          <AlertButton
            taskId={taskId}
            userIds={alertableIds}
            label={t('alerts.alertAll', { count: alertableIds.length })}
          />
        )
      }
    >
      <PagedListView
        list={list}
        header={
          <Column gap="xs" style={styles.header}>
            <Text variant="rowTitle">{title}</Text>
            {candidates.length > 0 && <Text variant="secondary">{t('alerts.hint')}</Text>}
          </Column>
        }
        renderItem={({ item }) => <CandidateRow taskId={taskId} candidate={item} />}
        skeleton={<RowsSkeleton count={5} />}
        empty={
          <EmptyState
            icon="person_search"
            title={t('alerts.emptyTitle')}
            message={t('alerts.emptyMessage')}
            action={inviteColleague}
          />
        }
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.md } });
