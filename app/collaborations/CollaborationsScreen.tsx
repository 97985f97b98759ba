import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { CollaborationList } from '@/components/collaborations/CollaborationList';
import { TabScreen } from '@/components/common/TabScreen';
import { MyProposalsList } from '@/components/proposals/MyProposalsList';
import { MyTasksList } from '@/components/tasks/MyTasksList';
import { SegmentedControl } from '@/ui/SegmentedControl';

const SEGMENTS = ['projects', 'tasks', 'proposals'] as const;

export function CollaborationsScreen({
  route,
  navigation,
}: ScreenProps<'Collaborations'>): ReactElement {
  const { t } = useTranslation('collaborations');
  // A deep link can carry any value.
  const segment = SEGMENTS.find((value) => value === route.params?.segment) ?? 'projects';
  return (
    <TabScreen
      title={t('tab.title')}
      toolbar={
        <SegmentedControl
          accessibilityLabel={t('tab.segments')}
          options={SEGMENTS.map((value) => ({ value, label: t(`tab.${value}`) }))}
          value={segment}
          onChange={(value) => navigation.setParams({ segment: value })}
        />
      }
    >
      {segment === 'projects' && <CollaborationList />}
      {segment === 'tasks' && <MyTasksList />}
      {segment === 'proposals' && <MyProposalsList />}
    </TabScreen>
  );
}
