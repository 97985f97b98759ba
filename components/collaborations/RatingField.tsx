import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { limits } from '@/api/generated/limits';
import { FieldError } from '@/ui/Field';
import { Column } from '@/ui/Layout';
import { StarRatingInput } from '@/ui/StarRating';
import { Text } from '@/ui/Text';

import type { ReviewValues } from './useReviewForm';

export function RatingField({ control }: { control: Control<ReviewValues> }): ReactElement {
  const { t } = useTranslation('collaborations');
  const { field, fieldState } = useController({
    control,
    name: 'rating',
    rules: {
      min: { value: limits.NewReview.rating.minimum, message: t('reviewForm.ratingRequired') },
    },
  });
  const ratingName = t('reviewForm.ratingNames', { returnObjects: true })[field.value - 1];
  return (
    <Column gap="xs" align="center">
      <StarRatingInput
        accessibilityLabel={t('reviewForm.rating')}
        value={field.value}
        onChange={field.onChange}
      />
      {fieldState.error ? (
        <FieldError message={fieldState.error.message} />
      ) : (
        <Text variant="rowTitle" tone={ratingName ? 'default' : 'secondary'}>
          {ratingName ?? t('reviewForm.ratingPrompt')}
        </Text>
      )}
    </Column>
  );
}
