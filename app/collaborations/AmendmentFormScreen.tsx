import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCollaboration } from '@/api/collaborations';
import type { ScreenProps } from '@/app/navigation/types';
import { AmendmentForm } from '@/components/collaborations/amendments/AmendmentForm';
import { QueryScreen } from '@/components/common/QueryScreen';

export function AmendmentFormScreen({ route }: ScreenProps<'AmendmentForm'>): ReactElement {
  const { t } = useTranslation('collaborations');
  const query = useCollaboration(route.params.collaborationId);
  return (
    <QueryScreen modal query={query} unavailableTitle={t('detail.unavailable')}>
      {(collaboration) => <AmendmentForm key={collaboration.id} collaboration={collaboration} />}
    </QueryScreen>
  );
}
