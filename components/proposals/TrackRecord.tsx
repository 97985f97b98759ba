import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Proposal } from '@/api/proposals';
import { IconLine } from '@/ui/IconLine';

/** The proposer's publication and completed collaboration counts, where they are above zero. */
export function TrackRecord({ proposal }: { proposal: Proposal }): ReactElement {
  const { t } = useTranslation('proposals');
  const { proposerPublicationCount, proposerCompletedCount } = proposal;
  return (
    <>
      {proposerPublicationCount > 0 && (
        <IconLine icon="menu_book">
          {t('publicationCount', { count: proposerPublicationCount })}
        </IconLine>
      )}
      {proposerCompletedCount > 0 && (
        <IconLine icon="task_alt">
          {t('completedCount', { count: proposerCompletedCount })}
        </IconLine>
      )}
    </>
  );
}
