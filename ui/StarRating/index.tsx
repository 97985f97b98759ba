import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Layout';
import { PressableScale } from '@/ui/PressableScale';
import { Text } from '@/ui/Text';
import { playLightHaptic, spacing, useTheme } from '@/ui/theme';

const RATINGS = [1, 2, 3, 4, 5];

interface StarRatingProps {
  rating: number;
  /** The number of ratings. With it, `rating` is an average and has one decimal. */
  count?: number;
}

/** One star and a figure: "5", or "4.9 (7)". */
export function StarRating({ rating, count }: StarRatingProps): ReactElement {
  const { t } = useTranslation('ui');
  const { colors } = useTheme();
  const figure = count === undefined && Number.isInteger(rating) ? `${rating}` : rating.toFixed(1);
  return (
    <Row accessible role="img" aria-label={t('rating', { rating: figure })} gap="xs">
      <Icon name="star-fill" size={16} color={colors.star} />
      <Text variant="secondary" tone="default" weight="semibold">
        {count === undefined ? figure : `${figure} (${count})`}
      </Text>
    </Row>
  );
}

interface StarRatingInputProps {
  accessibilityLabel: string;
  value: number | null;
  onChange: (rating: number) => void;
}

export function StarRatingInput({
  accessibilityLabel,
  value,
  onChange,
}: StarRatingInputProps): ReactElement {
  const { t } = useTranslation('ui');
  const { colors, hues } = useTheme();
  return (
    <Row role="radiogroup" aria-label={accessibilityLabel} gap="none" justify="center">
      {RATINGS.map((rating) => (
        <PressableScale
          key={rating}
          role="radio"
          accessibilityLabel={t('stars', { count: rating })}
          aria-checked={rating === value}
          onPress={() => {
            playLightHaptic();
            onChange(rating);
          }}
          style={styles.star}
        >
          {rating <= (value ?? 0) ? (
            <Icon name="star-fill" size={44} color={colors.star} />
          ) : (
            <Icon name="star" size={44} color={hues.amber.icon} />
          )}
        </PressableScale>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ star: { padding: spacing.xs } });
