import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Proposal } from '@/api/proposals';
import { DetailGrantButton } from '@/components/tasks/access/DetailGrantButton';
import { IconAvatar } from '@/ui/Avatar';
import { Card } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';

import { getResendTarget } from './proposalState';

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

/** Tells a declined proposer that the task was posted again. */
export function NextTaskNotice({ proposal }: { proposal: Proposal }): ReactElement | null {
  const { t } = useTranslation('taskAccess');
  const navigation = useNavigation();
  const nextTask = getResendTarget(proposal);
  if (!nextTask) return null;
  const action = {
    label: t('resend.view'),
    onPress: () => navigation.navigate('Task', { taskId: nextTask.id }),
  };
  return (
    <Notice icon="group_add" hue="amber" title={t('resend.title')} action={action}>
      {t('resend.message')}
    </Notice>
  );
}
