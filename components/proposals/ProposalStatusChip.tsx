import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Proposal } from '@/api/proposals';
import { Chip } from '@/ui/Chip';

import { getChipStatus } from './proposalState';

const APPEARANCES = {
  pending: { hue: 'amber', icon: 'hourglass_top' },
  onHold: { hue: 'gray', icon: 'hourglass_top' },
  accepted: { hue: 'mint', icon: 'handshake' },
  declined: { hue: 'gray', icon: 'cancel' },
  withdrawn: { hue: 'gray', icon: 'undo' },
  cancelled: { hue: 'gray', icon: 'block' },
  delivered: { hue: 'sky', icon: 'fact_check' },
} as const;

export function ProposalStatusChip({ proposal }: { proposal: Proposal }): ReactElement {
  const { t } = useTranslation('proposals');
  const status = getChipStatus(proposal);
  return <Chip label={t(`statuses.${status}`)} {...APPEARANCES[status]} />;
}
