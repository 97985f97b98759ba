import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';

import type { Collaboration } from '@/api/collaborations';
import { limits } from '@/api/generated/limits';
import { DetailTitle } from '@/components/common/DetailTitle';
import { PersonAvatar } from '@/components/common/PersonAvatar';
import { StackFormScreen } from '@/components/common/StackScreen';
import { AttemptNotice, DiscardDraftButton } from '@/components/forms/DraftNotices';
import { FormTextField } from '@/components/forms/FormTextField';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { IconLine } from '@/ui/IconLine';
import { Column, Row } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import { Strong } from '@/ui/Text';
import { formatLongDate } from '@/utils/dates';

import { canWriteReview, getReviewUnavailableReason } from './describeCollaboration';
import { RatingField } from './RatingField';
import { useReviewForm } from './useReviewForm';

function ReleaseNotice({ collaboration }: { collaboration: Collaboration }): ReactElement {
  const { t } = useTranslation('collaborations');
  const { partner, partnerReviewStatus, reviewReleaseAt } = collaboration;
  if (!canWriteReview(collaboration)) {
    const reason = getReviewUnavailableReason(collaboration);
    return (
      <Notice icon="lock" hue="amber">
        <Strong>{t(`reviewForm.unavailable.${reason}.title`)}</Strong>
        {`\n${t(`reviewForm.unavailable.${reason}.message`)}`}
      </Notice>
    );
  }
  if (partnerReviewStatus !== 'none') {
    return (
      <Notice icon="visibility" hue="amber">
        {t('reviewForm.immediate', { name: partner.displayName })}
      </Notice>
    );
  }
  return (
    <Notice icon="visibility_off" variant="outlined">
      <Trans
        t={t}
        i18nKey="reviewForm.hidden"
        values={{ date: reviewReleaseAt && formatLongDate(reviewReleaseAt) }}
        components={{ strong: <Strong /> }}
      />
    </Notice>
  );
}

export function ReviewForm({ collaboration }: { collaboration: Collaboration }): ReactElement {
  const { t } = useTranslation('collaborations');
  const { partner, viewerReview, partnerReviewStatus } = collaboration;
  const { form, submission } = useReviewForm(collaboration);
  const notice = <ReleaseNotice collaboration={collaboration} />;
  // A warning goes above the comment, because on a small screen the footer covers what is below it.
  const isNoticeWarning = partnerReviewStatus !== 'none' || !canWriteReview(collaboration);

  return (
    <StackFormScreen
      modal
      actions={form.hasDraft && <DiscardDraftButton onDiscard={form.discardDraft} />}
      footer={
        canWriteReview(collaboration) && (
          <SubmitButton
            submission={submission}
            label={viewerReview ? t('reviewForm.save') : t('reviewForm.submit')}
          />
        )
      }
    >
      <AttemptNotice draftId={form.draftId} />
      <Column align="center">
        <PersonAvatar person={partner} size={72} />
        <DetailTitle align="center">
          {t('reviewForm.title', { name: partner.displayName })}
        </DetailTitle>
        <RatingField control={form.control} />
      </Column>
      <Column gap="lg">
        {isNoticeWarning && notice}
        <FormTextField
          control={form.control}
          name="comment"
          label={t('reviewForm.comment')}
          hidesLabel
          placeholder={t('reviewForm.placeholder')}
          limits={limits.NewReview.comment}
          multiline
          minLines={5}
          alwaysShowsCounter
        />
        {!isNoticeWarning && notice}
        {form.hasDraft && (
          <Row justify="center">
            <IconLine icon="draft">{t('reviewForm.draftSaved')}</IconLine>
          </Row>
        )}
      </Column>
    </StackFormScreen>
  );
}
