import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Collaboration } from '@/api/collaborations';
import { useAcceptProposal, type Proposal } from '@/api/proposals';
import { Avatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/Layout';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { playHeavyHaptic } from '@/ui/theme';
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
  const { t } = useTranslation('proposals');
  const navigation = useNavigation();
  const acceptance = useAcceptProposal();
  const { id, version, proposer } = proposal;
  const title = t('accept.title', { name: proposer.displayName });
  const hasUnreadEdits = unreadEdits.changes.length > 0;

  function openCollaboration({ id: collaborationId }: Collaboration): void {
    playHeavyHaptic();
    showToast(t('accept.done', { name: proposer.displayName }));
    onClose();
    // No proposal is pending any more, so Back must skip the comparison.
    navigation.dispatch((state) => {
      const routes = state.routes.filter((route) => route.name !== 'CompareProposals');
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
    navigation.navigate('Collaboration', { collaborationId });
  }

  return (
    <Sheet isOpen hidesTitle title={title} onClose={onClose}>
      <Row>
        <Avatar id={proposer.id} name={proposer.displayName} size={52} />
        <Text variant="heading" grow>
          {title}
        </Text>
      </Row>
      {hasUnreadEdits ? (
        <UnreadEditsNotice proposal={proposal} unreadEdits={unreadEdits} />
      ) : (
        <>
          <ProposedAgreement proposal={proposal} />
          <OutdatedDeliverablesNotice proposal={proposal} />
          <Text variant="secondary">{t('accept.message')}</Text>
        </>
      )}
      <Column>
        <Button
          label={t('accept.confirm')}
          busy={acceptance.isPending}
          disabled={hasUnreadEdits}
          onPress={() => void acceptance.run({ id, version }, { onSuccess: openCollaboration })}
        />
        <Button variant="outlined" label={t('accept.cancel')} onPress={onClose} />
      </Column>
    </Sheet>
  );
}
