import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Proposal } from '@/api/proposals';
import { Chip } from '@/ui/Chip';

const APPEARANCES = {
  pending: { hue: 'amber', icon: 'hourglass_top' },
  accepted: { hue: 'mint', icon: 'handshake' },
  declined: { hue: 'gray', icon: 'cancel' },
  withdrawn: { hue: 'gray', icon: 'undo' },
} as const;

export function ProposalStatusChip({ status }: Pick<Proposal, 'status'>): ReactElement {
  const { t } = useTranslation('proposals');
  return <Chip label={t(`statuses.${status}`)} {...APPEARANCES[status]} />;
}
