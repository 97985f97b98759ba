import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Proposal } from '@/api/proposals';
import { DetailGrantButton } from '@/components/tasks/access/DetailGrantButton';
import { IconAvatar } from '@/ui/Avatar';
import { Card } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';

/** Lets the owner share the task's private details with the proposer, or revoke them. */
export function DetailGrantCard({ proposal }: { proposal: Proposal }): ReactElement | null {
  const { t } = useTranslation('taskAccess');
  const { task, taskId, proposer, hasDetailGrant } = proposal;
  if (!task?.hasPrivateDetails) return null;
  return (
    <Card>
      <ListRow
        compact
        title={t('details.label')}
        subtitle={t(hasDetailGrant ? 'details.shared' : 'details.notShared')}
        leading={<IconAvatar icon={hasDetailGrant ? 'visibility' : 'lock'} />}
        actions={
          <DetailGrantButton taskId={taskId} user={proposer} hasDetailGrant={hasDetailGrant} />
        }
      />
    </Card>
  );
}
