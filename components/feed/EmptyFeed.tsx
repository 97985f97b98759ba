import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '@/api';
import { useUserTasks } from '@/api/users';
import { useInviteColleague } from '@/components/network/useInviteColleague';
import type { ButtonProps } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import type { IconName } from '@/ui/Icon';
import { Notice } from '@/ui/Notice';

interface EmptyFeedProps {
  /** Asks for methods or instruments. */
  prompt: { icon: IconName; title: string; action: ButtonProps };
}

/** Leads with posting a task. The feed omits the user's own tasks, so it can stay empty after that. */
function FirstTaskState(): ReactElement {
  const { t } = useTranslation('feed');
  const navigation = useNavigation();
  const inviteColleague = useInviteColleague();
  const hasOpenTask = Boolean(useUserTasks(useMe().id).data?.items.length);
  if (hasOpenTask) {
    return (
      <EmptyState
        icon="groups"
        title={t('onlyOwnTasks.title')}
        message={t('onlyOwnTasks.message')}
        action={inviteColleague}
      />
    );
  }
  return (
    <EmptyState
      icon="edit_note"
      title={t('firstTask.title')}
      message={t('firstTask.message')}
      action={{
        label: t('firstTask.action'),
        icon: 'add',
        onPress: () => navigation.navigate('TaskWizard', {}),
      }}
      secondaryAction={inviteColleague}
    />
  );
}

export function EmptyFeed({ prompt }: EmptyFeedProps): ReactElement {
  const { t } = useTranslation('feed');
  const { methods, instruments } = useMe();
  const inviteColleague = useInviteColleague();
  if (methods.length === 0 && instruments.length === 0) {
    return (
      <EmptyState {...prompt} message={t('prompt.noTasks')} secondaryAction={inviteColleague} />
    );
  }
  return (
    <>
      <FirstTaskState />
      <Notice {...prompt} variant="outlined" action={{ ...prompt.action, variant: 'secondary' }} />
    </>
  );
}
