import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api';
import { useAcceptProposal, type Proposal } from '@/api/proposals';
import { PersonAvatar } from '@/components/common/PersonAvatar';
import { Button } from '@/ui/Button';
import { Checkbox } from '@/ui/Checkbox';
import { IconLine } from '@/ui/IconLine';
import { Column, Row } from '@/ui/Layout';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { playHeavyHaptic, useIsLargeText, useIsNarrowScreen } from '@/ui/theme';
import { showToast } from '@/ui/Toast';

import { OutdatedDeliverablesNotice, UnreadEditsNotice } from './ProposalNotices';
import { ProposedAgreement } from './ProposedAgreement';
import type { UnreadChanges } from './useUnreadChanges';

interface AcceptSheetProps {
  proposal: Proposal;
  /** Acceptance is disabled until the owner has marked these read. */
  unreadEdits: UnreadChanges;
  onClose(): void;
}

export function AcceptSheet({ proposal, unreadEdits, onClose }: AcceptSheetProps): ReactElement {
  const { t } = useTranslation(['proposals', 'taskAccess']);
  const navigation = useNavigation();
  const acceptance = useAcceptProposal();
  const [shouldRepublishTask, setShouldRepublishTask] = useState(false);
  // On a small phone the terms fill the sheet, so its buttons are pinned below them.
  const isNarrow = useIsNarrowScreen();
  const isLargeText = useIsLargeText();
  const { id, version, proposer, task } = proposal;
  const name = proposer.displayName;
  const otherProposerCount = Math.max((task?.proposalCount ?? 0) - 1, 0);
  const title = t('accept.title', { name });
  const hasUnreadEdits = unreadEdits.changes.length > 0;

  function openCollaboration({ id: collaborationId, nextTaskId }: Schemas['Acceptance']): void {
    playHeavyHaptic();
    showToast(t(nextTaskId ? 'taskAccess:accept.republished' : 'accept.done', { name }));
    onClose();
    // No proposal is pending any more, so Back must skip the comparison.
    navigation.dispatch((state) => {
      const routes = state.routes.filter((route) => route.name !== 'CompareProposals');
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
    navigation.navigate('Collaboration', { collaborationId });
  }

  const acceptButton = (
    <Button
      grow={isNarrow}
      label={t('accept.confirm')}
      busy={acceptance.isPending}
      disabled={hasUnreadEdits}
      onPress={() =>
        void acceptance.run({ id, version, shouldRepublishTask }, { onSuccess: openCollaboration })
      }
    />
  );
  const cancelButton = (
    <Button grow={isNarrow} variant="outlined" label={t('accept.cancel')} onPress={onClose} />
  );

  return (
    <Sheet
      isOpen
      hidesTitle
      title={title}
      onClose={onClose}
      fullHeight={isNarrow}
      footer={
        isNarrow && (
          <Row>
            {cancelButton}
            {acceptButton}
          </Row>
        )
      }
    >
      <Row>
        <PersonAvatar person={proposer} size={52} />
        <Text variant={isNarrow && !isLargeText ? 'cardTitle' : 'heading'} role="heading" grow>
          {title}
        </Text>
      </Row>
      {hasUnreadEdits ? (
        <UnreadEditsNotice proposal={proposal} unreadEdits={unreadEdits} />
      ) : (
        <>
          <OutdatedDeliverablesNotice proposal={proposal} />
          <ProposedAgreement proposal={proposal} />
          {task?.hasPrivateDetails && !proposal.hasDetailGrant && (
            <IconLine icon="lock">{t('taskAccess:accept.detailsNote', { name })}</IconLine>
          )}
          <Text variant="secondary">{t('accept.message')}</Text>
          <Checkbox
            label={t('taskAccess:accept.republish')}
            description={t('taskAccess:accept.republishDescription', { count: otherProposerCount })}
            checked={shouldRepublishTask}
            onChange={setShouldRepublishTask}
          />
        </>
      )}
      {!isNarrow && (
        <Column>
          {acceptButton}
          {cancelButton}
        </Column>
      )}
    </Sheet>
  );
}
