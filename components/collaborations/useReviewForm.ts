import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api';
import type { Collaboration } from '@/api/collaborations';
import { useSaveReview } from '@/api/reviews';
import { pickChanges } from '@/components/forms/formValues';
import { useDraftForm, type DraftForm } from '@/components/forms/useDraftForm';
import { useSubmit, type Submission } from '@/components/forms/useSubmit';
import { playHeavyHaptic } from '@/ui/theme';
import { showToast } from '@/ui/Toast';

import { getReviewDraftId } from './collaborationDrafts';

export type ReviewValues = Schemas['NewReview'];

interface ReviewFormState {
  form: DraftForm<ReviewValues>;
  submission: Submission;
}

function pickValues(source: ReviewValues | null): ReviewValues {
  return { rating: source?.rating ?? 0, comment: source?.comment ?? '' };
}

/** Writes or edits the user's review, and stores every change as a draft until it is sent. */
export function useReviewForm({
  id,
  viewerReview,
  reviewDeadline,
}: Collaboration): ReviewFormState {
  const { t } = useTranslation('collaborations');
  const navigation = useNavigation();
  const form = useDraftForm(getReviewDraftId(id), pickValues(viewerReview), {
    expiresAt: reviewDeadline,
  });

  function closeScreen(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  const submission = useSubmit(form, useSaveReview(id, viewerReview?.id), {
    buildInput: (values, savedValues) => ({ values, changes: pickChanges(savedValues, values) }),
    // Also with a `viewerReview`, which can be the result of a request whose response was lost.
    create: { sentMessage: t('reviewForm.wentThrough'), onRecognized: closeScreen },
    onSuccess: (review) => {
      playHeavyHaptic();
      showToast(review.releasedAt ? t('reviewForm.released') : t('reviewForm.submitted'));
      closeScreen();
    },
  });

  return { form, submission };
}
