import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '@/api';
import type { Collaboration } from '@/api/collaborations';
import { Notice } from '@/ui/Notice';
import { Section } from '@/ui/Section';
import { formatLongDate } from '@/utils/dates';

import { canWriteReview } from './describeCollaboration';
import { ReviewCard } from './ReviewCard';

const NOTICE_PROPS = {
  pending: { icon: 'hourglass_top' },
  submitted: { icon: 'visibility_off', hue: 'amber' },
  scheduled: { icon: 'visibility_off' },
  removed: { icon: 'shield', hue: 'gray' },
  missed: { icon: 'schedule', hue: 'gray' },
  deleted: { icon: 'person_off', hue: 'gray' },
} as const;

/** Explains why there is no review by the partner to show. */
function getNoticeKey(collaboration: Collaboration): keyof typeof NOTICE_PROPS {
  const { partnerReviewStatus, partner } = collaboration;
  if (partnerReviewStatus === 'removed') return 'removed';
  if (partnerReviewStatus === 'submitted') {
    return canWriteReview(collaboration) ? 'submitted' : 'scheduled';
  }
  if (partner.id === null) return 'deleted';
  return canWriteReview(collaboration) ? 'pending' : 'missed';
}

export function ReviewsSection({
  collaboration,
}: {
  collaboration: Collaboration;
}): ReactElement | null {
  const { t } = useTranslation('collaborations');
  const me = useMe();
  const { reviewDeadline, reviewReleaseAt, viewerReview, partnerReview, partner } = collaboration;
  if (reviewDeadline === null || reviewReleaseAt === null) return null;

  const noticeKey = getNoticeKey(collaboration);
  return (
    <Section label={t('reviews.label')}>
      {partnerReview ? (
        <ReviewCard review={partnerReview} subjectName={me.displayName} hidesTaskTitle />
      ) : (
        <Notice {...NOTICE_PROPS[noticeKey]}>
          {t(`reviews.partner.${noticeKey}`, {
            name: partner.displayName,
            date: formatLongDate(reviewDeadline),
            releaseDate: formatLongDate(reviewReleaseAt),
          })}
        </Notice>
      )}
      {viewerReview && (
        <ReviewCard review={viewerReview} subjectName={partner.displayName} hidesTaskTitle />
      )}
    </Section>
  );
}
