import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { limits } from '@/api/generated/limits';
import { useReplyToReview, type Review } from '@/api/reviews';
import { DraftNotices } from '@/components/forms/DraftNotices';
import { FormTextField } from '@/components/forms/FormTextField';
import { HiddenProfileNotice } from '@/components/forms/HiddenProfileNotice';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { useDraftForm } from '@/components/forms/useDraftForm';
import { useSubmit } from '@/components/forms/useSubmit';
import { Card } from '@/ui/Card';
import { Sheet } from '@/ui/Sheet';
import { StarRating } from '@/ui/StarRating';
import { Text } from '@/ui/Text';
import { showToast } from '@/ui/Toast';

interface ReviewReplySheetProps {
  review: Review;
  onClose(): void;
}

export function ReviewReplySheet({ review, onClose }: ReviewReplySheetProps): ReactElement {
  const { t } = useTranslation('collaborations');
  const form = useDraftForm(
    `reviewReply:${review.id}`,
    { body: '' },
    { expiresAt: review.replyDeadline },
  );
  const submission = useSubmit(form, useReplyToReview(review.id), {
    buildInput: (values) => values,
    create: { sentMessage: t('reply.wentThrough'), onRecognized: onClose },
    onSuccess: () => {
      showToast(t('reply.published'));
      onClose();
    },
  });

  return (
    <Sheet isOpen onClose={onClose} title={t('reply.title', { name: review.author.displayName })}>
      <Card variant="filled">
        <StarRating rating={review.rating} />
        <Text>{review.comment}</Text>
      </Card>
      <HiddenProfileNotice />
      <DraftNotices form={form} />
      <FormTextField
        control={form.control}
        name="body"
        label={t('reply.yours')}
        placeholder={t('reply.placeholder')}
        hint={t('reply.hint')}
        limits={limits.NewReviewReply.body}
        multiline
        minLines={4}
      />
      <SubmitButton submission={submission} label={t('reply.submit')} />
    </Sheet>
  );
}
