import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAmendments, type Agreement } from '@/api/amendments';
import { useCollaboration, type Collaboration } from '@/api/collaborations';
import type { ScreenProps } from '@/app/navigation/types';
import { AgreementCard } from '@/components/collaborations/amendments/AgreementCard';
import { AmendmentHistoryCard } from '@/components/collaborations/amendments/AmendmentHistoryCard';
import { useAgreementSharing } from '@/components/collaborations/amendments/useAgreementSharing';
import { PagedListView } from '@/components/common/PagedListView';
import { QueryScreen } from '@/components/common/QueryScreen';
import { StackScreen } from '@/components/common/StackScreen';
import { IconButton } from '@/ui/IconButton';
import { IconLine } from '@/ui/IconLine';
import { CardSeparator, Column } from '@/ui/Layout';
import { Section } from '@/ui/Section';
import { TextCardsSkeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';
import { formatLongDate } from '@/utils/dates';

function OriginalAgreement({
  agreement,
  agreedAt,
}: {
  agreement: Agreement;
  agreedAt: string;
}): ReactElement {
  const { t } = useTranslation('collaborations');
  return (
    <Section label={t('history.original')}>
      <AgreementCard agreement={agreement}>
        <IconLine icon="handshake">
          {t('agreement.agreed', { date: formatLongDate(agreedAt) })}
        </IconLine>
      </AgreementCard>
    </Section>
  );
}

function AgreementHistory({ collaboration }: { collaboration: Collaboration }): ReactElement {
  const { t } = useTranslation('collaborations');
  const { id, title, partner, createdAt } = collaboration;
  const list = useAmendments(id);
  const sharing = useAgreementSharing(id);
  const oldestId = list.data?.nextCursor === null ? list.data.items.at(-1)?.id : undefined;
  return (
    <StackScreen
      title={t('history.title')}
      subtitle={title}
      actions={
        <IconButton
          icon="ios_share"
          accessibilityLabel={t('agreement.share')}
          onPress={() => sharing.run()}
        />
      }
    >
      <PagedListView
        list={list}
        extraData={oldestId}
        renderItem={({ item }) => (
          <Column>
            <AmendmentHistoryCard amendment={item} partnerName={partner.displayName} />
            {item.id === oldestId && (
              <OriginalAgreement agreement={item.previous} agreedAt={createdAt} />
            )}
          </Column>
        )}
        ItemSeparatorComponent={CardSeparator}
        skeleton={<TextCardsSkeleton count={2} />}
        empty={
          <Column>
            <OriginalAgreement agreement={collaboration} agreedAt={createdAt} />
            <Text variant="secondary">{t('history.empty')}</Text>
          </Column>
        }
      />
    </StackScreen>
  );
}

export function AgreementHistoryScreen({ route }: ScreenProps<'AgreementHistory'>): ReactElement {
  const { t } = useTranslation('collaborations');
  const query = useCollaboration(route.params.collaborationId);
  return (
    <QueryScreen query={query} unavailableTitle={t('detail.unavailable')}>
      {(collaboration) => <AgreementHistory collaboration={collaboration} />}
    </QueryScreen>
  );
}
