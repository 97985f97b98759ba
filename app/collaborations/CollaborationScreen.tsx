import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Query } from '@/api';
import { useCollaboration, type Collaboration } from '@/api/collaborations';
import type { ScreenProps } from '@/app/navigation/types';
import { ContributionStatement } from '@/components/agreement/ContributionStatement';
import { AgreementSection, ApproachSection } from '@/components/collaborations/AgreementSections';
import { PendingAmendmentCard } from '@/components/collaborations/amendments/PendingAmendmentCard';
import {
  CollaborationFooter,
  CompletionHint,
  hasFooterAction,
} from '@/components/collaborations/CollaborationFooter';
import { CollaborationHeader } from '@/components/collaborations/CollaborationHeader';
import { CollaborationMenu } from '@/components/collaborations/CollaborationMenu';
import { EscalationNotice } from '@/components/collaborations/EscalationNotice';
import { MilestonesSection } from '@/components/collaborations/MilestonesSection';
import { ObsoleteDrafts } from '@/components/collaborations/ObsoleteDrafts';
import { ReviewsSection } from '@/components/collaborations/ReviewsSection';
import { StatusNotices } from '@/components/collaborations/StatusNotices';
import { useMilestones } from '@/components/collaborations/useMilestones';
import { QueryScreen } from '@/components/common/QueryScreen';
import { StackScrollScreen } from '@/components/common/StackScreen';
import { ConversationFilesSection } from '@/components/messages/ConversationFilesSection';

interface CollaborationDetailProps {
  collaboration: Collaboration;
  query: Query<Collaboration>;
}

function CollaborationDetail({ collaboration, query }: CollaborationDetailProps): ReactElement {
  const milestoneControls = useMilestones(collaboration);
  const openMilestoneCount = milestoneControls.milestones.filter(({ done }) => !done).length;
  const { pendingAmendment } = collaboration;
  const footer = hasFooterAction(collaboration) && (
    <CollaborationFooter collaboration={collaboration} openMilestoneCount={openMilestoneCount} />
  );
  return (
    <StackScrollScreen
      query={query}
      actions={<CollaborationMenu collaboration={collaboration} />}
      footer={footer}
    >
      <CollaborationHeader collaboration={collaboration} />
      <StatusNotices collaboration={collaboration} />
      <EscalationNotice collaboration={collaboration} />
      <ObsoleteDrafts collaboration={collaboration} />
      {pendingAmendment && (
        <>
          <PendingAmendmentCard
            key={pendingAmendment.id}
            collaboration={collaboration}
            amendment={pendingAmendment}
          />
          <AgreementSection collaboration={collaboration} />
        </>
      )}
      <ReviewsSection collaboration={collaboration} />
      <MilestonesSection collaboration={collaboration} controls={milestoneControls} />
      <CompletionHint collaboration={collaboration} />
      {!pendingAmendment && <AgreementSection collaboration={collaboration} />}
      <ContributionStatement collaboration={collaboration} />
      <ApproachSection collaboration={collaboration} />
      <ConversationFilesSection conversationId={collaboration.conversationId} />
    </StackScrollScreen>
  );
}

export function CollaborationScreen({ route }: ScreenProps<'Collaboration'>): ReactElement {
  const { t } = useTranslation('collaborations');
  const query = useCollaboration(route.params.collaborationId);
  return (
    <QueryScreen query={query} unavailableTitle={t('detail.unavailable')}>
      {(collaboration) => (
        <CollaborationDetail key={collaboration.id} collaboration={collaboration} query={query} />
      )}
    </QueryScreen>
  );
}
