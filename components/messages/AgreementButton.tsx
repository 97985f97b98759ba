import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api';
import { IconButton } from '@/ui/IconButton';

/** Opens the collaboration or the proposal that a conversation is about, if there is one. */
export function AgreementButton({
  conversation: { collaborationId, proposalId },
}: {
  conversation: Schemas['Conversation'];
}): ReactElement | null {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  if (collaborationId !== null) {
    return (
      <IconButton
        icon="handshake"
        accessibilityLabel={t('actions.openAgreement')}
        onPress={() => navigation.navigate('Collaboration', { collaborationId })}
      />
    );
  }
  if (proposalId === null) return null;
  return (
    <IconButton
      icon="description"
      accessibilityLabel={t('actions.openProposal')}
      onPress={() => navigation.navigate('Proposal', { proposalId })}
    />
  );
}
