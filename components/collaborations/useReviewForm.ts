import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { patchEntity, type Schemas } from '@/api';
import { COLLABORATION_DEPENDENT_PATHS, type Collaboration } from '@/api/collaborations';
import { useSubmit, type Submission } from '@/components/forms/useSubmit';
import { deleteReviewDraft, saveReviewDraft, useReviewDraftsStore } from '@/stores/reviewDrafts';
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
  const [initialDraft] = useState(() => useReviewDraftsStore.getState().drafts[id]);
  const [idempotencyKey] = useState(() => initialDraft?.idempotencyKey ?? randomUUID());
  const form = useForm({
    mode: 'onTouched',
    defaultValues: pickValues(initialDraft ?? viewerReview),
  });

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, type }) => {
          if (type !== 'change') return;
          saveReviewDraft(id, { ...values, idempotencyKey, expiresAt: reviewDeadline });
        },
      }),
    [subscribe, id, idempotencyKey, reviewDeadline],
  );

  const submission = useSubmit(
    form,
    (api, body) =>
      viewerReview
        ? api.patch('/reviews/{id}', { path: { id: viewerReview.id }, body })
        : api.post('/collaborations/{id}/reviews', { path: { id }, body }),
    {
      idempotencyKey,
      updateCreated: (api, reviewId, body) =>
        api.patch('/reviews/{id}', { path: { id: reviewId }, body }),
      invalidates: COLLABORATION_DEPENDENT_PATHS,
      onSuccess: (review) => {
        deleteReviewDraft(id);
        patchEntity<Collaboration>(id, { viewerReview: review });
        playHeavyHaptic();
        showToast(review.releasedAt ? t('reviewForm.released') : t('reviewForm.submitted'));
        if (navigation.isFocused()) navigation.goBack();
      },
    },
  );

  function discardDraft(): void {
    form.reset(pickValues(viewerReview));
    deleteReviewDraft(id);
  }

  return { form, submission, hasDraft, discardDraft };
}
