import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '@/api';
import type { Review } from '@/api/reviews';
import { PersonRow } from '@/components/common/PersonRow';
import { HiddenNotice } from '@/components/moderation/HiddenNotice';
import { ReportButton } from '@/components/moderation/ReportButton';
import { Card } from '@/ui/Card';
import { IconLine } from '@/ui/IconLine';
import { StarRating } from '@/ui/StarRating';
import { Text } from '@/ui/Text';
import { formatDate } from '@/utils/dates';

import { ReviewReply } from './ReviewReply';

interface ReviewCardProps {
  review: Review;
  /** The name of the person who was reviewed, which signs their reply. */
  subjectName: string;
  hidesTaskTitle?: boolean;
}

export function ReviewCard({
  review,
  subjectName,
  hidesTaskTitle = false,
}: ReviewCardProps): ReactElement {
  const { t } = useTranslation('collaborations');
  const isOwn = useMe().id === review.author.id;
  const date = formatDate(review.releasedAt ?? review.submittedAt);
  const reportButton = (
    <ReportButton
      variant="text"
      label={t('reviews.report', { name: review.author.displayName })}
      target={{
        targetType: 'review',
        targetId: review.id,
        authorId: review.author.id,
        authorName: review.author.displayName,
        otherPartyId: review.subjectId,
      }}
    />
  );
  return (
    <Card>
      <PersonRow
        compact
        person={review.author}
        avatarSize={36}
        subtitle={isOwn ? `${t('reviews.yours')} · ${date}` : date}
        actions={
          <>
            {!isOwn && reportButton}
            <StarRating rating={review.rating} />
          </>
        }
      />
      <Text>{review.comment}</Text>
      {!hidesTaskTitle && review.taskTitle !== null && (
        <IconLine icon="handshake" numberOfLines={2}>
          {review.taskTitle}
        </IconLine>
      )}
      {review.releasedAt === null && (
        <IconLine icon="visibility_off">{t('reviews.unreleased')}</IconLine>
      )}
      {review.hiddenReason !== null && <HiddenNotice reason={review.hiddenReason} />}
      <ReviewReply key={review.id} review={review} subjectName={subjectName} />
    </Card>
  );
}
