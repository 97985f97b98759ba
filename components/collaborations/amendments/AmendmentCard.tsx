import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Amendment } from '@/api/amendments';
import { AgreementChangeRow } from '@/components/agreement/AgreementRow';
import { SelectableText } from '@/components/common/SelectableText';
import { HiddenNotice } from '@/components/moderation/HiddenNotice';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { useTheme, type Hue } from '@/ui/theme';
import { formatShortTimestamp } from '@/utils/dates';

import { listAmendmentChanges } from './describeAgreement';

export const HUE_BY_STATUS: Record<Amendment['status'], Hue> = {
  pending: 'amber',
  accepted: 'mint',
  declined: 'gray',
  withdrawn: 'gray',
  lapsed: 'gray',
};

interface AmendmentCardProps {
  amendment: Amendment;
  partnerName: string;
  /** The answer buttons or the outcome. */
  children: ReactNode;
}

/** Who proposed which change and why, with each old value above the new one. */
export function AmendmentCard({
  amendment,
  partnerName,
  children,
}: AmendmentCardProps): ReactElement {
  const { t } = useTranslation('collaborations');
  const { hues } = useTheme();
  const { status, isByViewer, note, createdAt, hiddenReason } = amendment;
  const hue = HUE_BY_STATUS[status];
  const partnerTitle =
    status === 'pending' ? 'amendments.partnerProposes' : 'amendments.partnerProposed';
  return (
    <Card hue={hue}>
      <Row gap="sm">
        <Icon name="edit_note" size={24} color={hues[hue].icon} />
        <Text variant="rowTitle" hue={hue} role="heading" grow>
          {isByViewer ? t('amendments.viewerProposed') : t(partnerTitle, { name: partnerName })}
        </Text>
        <Text variant="secondary" hue={hue}>
          {formatShortTimestamp(createdAt)}
        </Text>
      </Row>
      {note !== null && <SelectableText hue={hue}>{t('amendments.note', { note })}</SelectableText>}
      {listAmendmentChanges(amendment).map((change) => (
        <AgreementChangeRow key={change.label} {...change} hue={hue} />
      ))}
      {hiddenReason !== null && <HiddenNotice reason={hiddenReason} />}
      {children}
    </Card>
  );
}
