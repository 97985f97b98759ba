import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Task } from '@/api/tasks';
import { SimilarIdeaButton } from '@/components/similarIdea/SimilarIdeaButton';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/Layout';
import { useIsLargeText, useIsNarrowScreen } from '@/ui/theme';

export function VisitorActions({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  const isPending = task.viewerProposal?.status === 'pending';
  const hasProposalButton = isPending || task.allowedActions.includes('propose');
  const isNarrow = useIsNarrowScreen();
  const isLargeText = useIsLargeText();
  // The pending label is too long to share the row with the full lightbulb label.
  const isCompact = hasProposalButton && (isNarrow || isLargeText || isPending);

  function openProposalForm(): void {
    navigation.navigate('ProposalForm', {
      taskId: task.id,
      prefillProposalId: task.viewerProposal?.id,
    });
  }

  return (
    <Row>
      <SimilarIdeaButton task={task} variant={isCompact ? 'compactFooter' : 'footer'} />
      {hasProposalButton && (
        <Button
          grow
          label={t(isPending ? 'detail.proposalPending' : 'detail.sendProposal')}
          disabled={isPending}
          onPress={openProposalForm}
        />
      )}
    </Row>
  );
}
