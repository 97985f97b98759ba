import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Task } from '@/api/tasks';
import { HiddenNotice } from '@/components/moderation/HiddenNotice';
import { getDisplayStatus } from '@/components/proposals/proposalState';
import { SimilarIdeaStatus } from '@/components/similarIdea/SimilarIdeaStatus';
import { IconAvatar } from '@/ui/Avatar';
import { Card } from '@/ui/Card';
import { Icon, type IconName } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { useTheme, type Hue } from '@/ui/theme';
import { getToday } from '@/utils/dates';

import { formatProposalCount } from '../formatTask';

const PROPOSAL_ICONS = {
  pending: 'send',
  accepted: 'handshake',
  declined: 'cancel',
  withdrawn: 'undo',
  cancelled: 'block',
} as const;

interface LinkCardProps {
  icon: IconName;
  title: string;
  subtitle: string;
  hue?: Hue;
  onPress: () => void;
}

function LinkCard({ icon, title, subtitle, hue = 'mint', onPress }: LinkCardProps): ReactElement {
  const { hues } = useTheme();
  return (
    <Card hue={hue} accessibilityLabel={`${title}, ${subtitle}`} onPress={onPress}>
      <ListRow
        compact
        hue={hue}
        title={title}
        subtitle={subtitle}
        leading={<IconAvatar icon={icon} hue={hue} />}
        trailing={<Icon name="chevron_right" color={hues[hue].icon} />}
      />
    </Card>
  );
}

export function OwnerNotices({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  const takesProposals = task.status === 'open' && task.hiddenReason === null;
  const hasProposals = takesProposals && task.proposalCount > 0;
  const openSubtitle = t(hasProposals ? 'detail.proposalsWaiting' : 'detail.proposalsEmpty');
  return (
    <>
      {task.hiddenReason !== null && <HiddenNotice reason={task.hiddenReason} />}
      {task.allowedActions.includes('edit') && task.dueDate < getToday() && (
        <Notice icon="hourglass_top" hue="amber">
          {t('detail.overdue')}
        </Notice>
      )}
      <LinkCard
        icon="description"
        hue={hasProposals ? 'amber' : 'mint'}
        title={
          takesProposals ? formatProposalCount(task.proposalCount) : t('detail.proposalsTitle')
        }
        subtitle={takesProposals ? openSubtitle : t('detail.proposalsPast')}
        onPress={() => navigation.navigate('Proposals', { taskId: task.id })}
      />
    </>
  );
}

export function VisitorNotices({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  const { status, viewerProposal: proposal } = task;
  const proposalState = proposal && getDisplayStatus(proposal);
  return (
    <>
      {status !== 'open' && proposalState !== 'accepted' && (
        <Notice icon="lock" hue="gray">
          {t(`detail.notOpen.${status}`)}
        </Notice>
      )}
      {proposal && proposalState && (
        <LinkCard
          icon={PROPOSAL_ICONS[proposalState]}
          hue={proposalState === 'cancelled' ? 'gray' : undefined}
          title={t(`detail.proposalStatuses.${proposalState}`)}
          subtitle={t('detail.viewProposal')}
          onPress={() => navigation.navigate('Proposal', { proposalId: proposal.id })}
        />
      )}
      <SimilarIdeaStatus task={task} />
    </>
  );
}
