import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '@/api';
import type { Review } from '@/api/reviews';
import { HiddenNotice } from '@/components/moderation/HiddenNotice';
import { ReportButton } from '@/components/moderation/ReportButton';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Column, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { formatDate } from '@/utils/dates';

import { ReviewReplySheet } from './ReviewReplySheet';

interface ReviewReplyProps {
  review: Review;
  subjectName: string;
}

/** The reply under a review, or the offer to write it. */
export function ReviewReply({ review, subjectName }: ReviewReplyProps): ReactElement {
  const { t } = useTranslation('collaborations');
  const [isReplying, setIsReplying] = useState(false);
  const { id, subjectId, reply, replyHiddenReason, replyDeadline, allowedActions } = review;
  const isOwn = useMe().id === subjectId;
  return (
    <>
      {reply && (
        <Card variant="filled">
          <Row>
            <Column grow gap="none">
              <Text weight="semibold">
                {isOwn ? t('reply.yours') : t('reply.by', { name: subjectName })}
              </Text>
              <Text variant="secondary">{formatDate(reply.createdAt)}</Text>
            </Column>
            {!isOwn && (
              <ReportButton
                variant="text"
                label={t('reply.report', { name: subjectName })}
                target={{
                  targetType: 'review_reply',
                  targetId: id,
                  authorId: subjectId,
                  authorName: subjectName,
                  otherPartyId: review.author.id,
                }}
              />
            )}
          </Row>
          <Text>{reply.body}</Text>
        </Card>
      )}
      {replyHiddenReason !== null && <HiddenNotice reason={replyHiddenReason} />}
      {allowedActions.includes('reply') && replyDeadline !== null && (
        <Row justify="space-between">
          <Text variant="secondary" grow>
            {t('reply.deadline', { date: formatDate(replyDeadline) })}
          </Text>
          <Button
            size="small"
            variant="secondary"
            icon="reply"
            label={t('reply.action')}
            onPress={() => setIsReplying(true)}
          />
        </Row>
      )}
      {isReplying && <ReviewReplySheet review={review} onClose={() => setIsReplying(false)} />}
    </>
  );
}
