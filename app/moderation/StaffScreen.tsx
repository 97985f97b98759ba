import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api';
import { enumValues } from '@/api/generated/limits';
import { useModerationCases } from '@/api/moderation';
import type { ScreenProps } from '@/app/navigation/types';
import { PagedListView } from '@/components/common/PagedListView';
import { StackScreen } from '@/components/common/StackScreen';
import { CaseCard } from '@/components/moderation/CaseCard';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { CardSeparator } from '@/ui/Layout';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { CardsSkeleton } from '@/ui/Skeleton';

export function StaffScreen({ navigation }: ScreenProps<'Staff'>): ReactElement {
  const { t } = useTranslation('moderation');
  const [status, setStatus] = useState<Schemas['ReportStatus']>('open');
  const list = useModerationCases(status);
  const otherStatus = status === 'open' ? 'resolved' : 'open';

  return (
    <StackScreen
      title={t('staff.title')}
      actions={
        <Button
          size="small"
          variant="outlined"
          icon="history"
          label={t('audit.title')}
          onPress={() => navigation.navigate('AuditLog')}
        />
      }
      toolbar={
        <SegmentedControl
          accessibilityLabel={t('staff.statusLabel')}
          options={enumValues.ReportStatus.map((value) => ({ value, label: t(`staff.${value}`) }))}
          value={status}
          onChange={setStatus}
        />
      }
    >
      <PagedListView
        key={status}
        list={list}
        renderItem={({ item }) => <CaseCard summary={item} />}
        ItemSeparatorComponent={CardSeparator}
        skeleton={<CardsSkeleton count={3} />}
        empty={
          <EmptyState
            icon="shield"
            title={t(`staff.empty.${status}.title`)}
            message={t(`staff.empty.${status}.message`)}
            action={{
              label: t(`staff.empty.${status}.action`),
              variant: 'secondary',
              onPress: () => setStatus(otherStatus),
            }}
          />
        }
      />
    </StackScreen>
  );
}
