import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCollaboration, type Collaboration } from '@/api/collaborations';
import type { ScreenProps } from '@/app/navigation/types';
import {
  canWriteReview,
  getReviewUnavailableReason,
} from '@/components/collaborations/describeCollaboration';
import { ReviewForm } from '@/components/collaborations/ReviewForm';
import { QueryScreen } from '@/components/common/QueryScreen';
import { StackScrollScreen } from '@/components/common/StackScreen';
import { EmptyState } from '@/ui/EmptyState';

interface ReviewFormGateProps {
  collaboration: Collaboration;
  onOpenCollaboration(): void;
}

function ReviewFormGate({ collaboration, onOpenCollaboration }: ReviewFormGateProps): ReactElement {
  const { t } = useTranslation('collaborations');
  // A form that has been shown stays, so that its text remains if reviewing closes meanwhile.
  const [isFormShown, setIsFormShown] = useState(false);
  if (!isFormShown && canWriteReview(collaboration)) setIsFormShown(true);
  if (isFormShown) return <ReviewForm collaboration={collaboration} />;

  const reason = getReviewUnavailableReason(collaboration);
  return (
    <StackScrollScreen modal>
      <EmptyState
        icon="rate_review"
        title={t(`reviewForm.unavailable.${reason}.title`)}
        message={t(`reviewForm.unavailable.${reason}.message`)}
        action={{ label: t('reviewForm.openCollaboration'), onPress: onOpenCollaboration }}
      />
    </StackScrollScreen>
  );
}

export function ReviewFormScreen({ route, navigation }: ScreenProps<'ReviewForm'>): ReactElement {
  const { t } = useTranslation('collaborations');
  const { collaborationId } = route.params;
  const query = useCollaboration(collaborationId);
  return (
    <QueryScreen modal query={query} unavailableTitle={t('detail.unavailable')}>
      {(collaboration) => (
        <ReviewFormGate
          key={collaboration.id}
          collaboration={collaboration}
          onOpenCollaboration={() => navigation.popTo('Collaboration', { collaborationId })}
        />
      )}
    </QueryScreen>
  );
}
