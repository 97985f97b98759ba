import { useNavigation } from '@react-navigation/native';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api';
import type { Collaboration } from '@/api/collaborations';
import { useSaveReview } from '@/api/reviews';
import { useSubmit, type Submission } from '@/components/forms/useSubmit';
import { deleteFormDraft, useDraftForm } from '@/stores/formDrafts';
import { useReviewDraftsStore } from '@/stores/reviewDrafts';
import { playHeavyHaptic } from '@/ui/theme';
import { showToast } from '@/ui/Toast';

export type ReviewValues = Schemas['NewReview'];

interface ReviewFormState {
  form: UseFormReturn<ReviewValues>;
  submission: Submission;
  hasDraft: boolean;
  discardDraft(): void;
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
  const hasDraft = useReviewDraftsStore(({ drafts }) => id in drafts);
  const { form, idempotencyKey } = useDraftForm(
    useReviewDraftsStore,
    id,
    pickValues(viewerReview),
    { expiresAt: reviewDeadline },
  );

  const submission = useSubmit(form, useSaveReview(id, viewerReview?.id), {
    buildInput: (values) => ({ values, changes: values }),
    idempotencyKey,
    onSuccess: (review) => {
      deleteFormDraft(useReviewDraftsStore, id);
      playHeavyHaptic();
      showToast(review.releasedAt ? t('reviewForm.released') : t('reviewForm.submitted'));
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  function discardDraft(): void {
    form.reset(pickValues(viewerReview));
    deleteFormDraft(useReviewDraftsStore, id);
  }

  return { form, submission, hasDraft, discardDraft };
}
