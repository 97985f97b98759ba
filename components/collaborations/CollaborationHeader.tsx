import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Collaboration } from '@/api/collaborations';
import { DetailTitle } from '@/components/common/DetailTitle';
import { PersonRow } from '@/components/common/PersonRow';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { IconLine } from '@/ui/IconLine';
import { Row } from '@/ui/Layout';
import { formatDate } from '@/utils/dates';

import { formatStatusDate } from './describeCollaboration';

const CHIP_PROPS_BY_STATUS = {
  active: { selected: true },
  completed: { hue: 'mint', icon: 'task_alt' },
  cancelled: { hue: 'gray' },
  delivered: { hue: 'sky', icon: 'fact_check' },
} as const;

export function CollaborationHeader({
  collaboration,
}: {
  collaboration: Collaboration;
}): ReactElement {
  const { t } = useTranslation('collaborations');
  const navigation = useNavigation();
  const { conversationId, deliveredAt } = collaboration;
  const status = deliveredAt ? 'delivered' : collaboration.status;
  const endedAt = deliveredAt ?? collaboration.completedAt ?? collaboration.cancelledAt;
  const partnerRole = collaboration.viewerRole === 'owner' ? 'collaborator' : 'owner';
  return (
    <>
      <Row wrap>
        <Chip label={t(`status.${status}`)} {...CHIP_PROPS_BY_STATUS[status]} />
        <IconLine icon="event">
          {endedAt ? formatDate(endedAt) : formatStatusDate(collaboration)}
        </IconLine>
      </Row>
      <DetailTitle>{collaboration.title}</DetailTitle>
      <PersonRow
        compact
        person={collaboration.partner}
        subtitle={t(`detail.roles.${partnerRole}`)}
        onPress={collaboration.isPartnerVisible ? undefined : null}
        actions={
          <Button
            label={t('detail.chat')}
            icon="forum"
            variant="secondary"
            size="small"
            onPress={() => navigation.navigate('Conversation', { conversationId })}
          />
        }
      />
    </>
  );
}
