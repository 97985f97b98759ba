import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import type { ComponentProps, ReactElement } from 'react';

import type { Schemas } from '@/api';
import { ListRow } from '@/ui/ListRow';
import { StarRating } from '@/ui/StarRating';
import { Text } from '@/ui/Text';
import { useIsLargeText, useIsNarrowScreen } from '@/ui/theme';

import { PersonAvatar } from './PersonAvatar';

/** A `UserSummary` or a `Participant`, whose id is null once the account is deleted. */
export type Person = Pick<
  Schemas['Me'],
  | 'displayName'
  | 'photoId'
  | 'careerStage'
  | 'affiliation'
  | 'emailDomain'
  | 'ratingAvg'
  | 'reviewCount'
> & { id: string | null };

/** "Postdoc · example.edu". The affiliation is used when there is no email domain. */
export function formatPersonDetails({ careerStage, emailDomain, affiliation }: Person): string {
  return [careerStage && t(`common:careerStages.${careerStage}`), emailDomain ?? affiliation]
    .filter(Boolean)
    .join(' · ');
}

function describeRating({ ratingAvg, reviewCount }: Person): string {
  if (ratingAvg === null) return t('common:person.noReviews');
  return t('common:person.rating', { rating: ratingAvg.toFixed(1), count: reviewCount });
}

/** "★ 4.9 (7)" or "No reviews yet". A deleted user has no rating. */
export function PersonRating({ person }: { person: Person }): ReactElement | null {
  if (person.id === null) return null;
  if (person.ratingAvg === null) return <Text variant="secondary">{describeRating(person)}</Text>;
  return <StarRating rating={person.ratingAvg} count={person.reviewCount} />;
}

interface PersonRowProps extends Omit<
  ComponentProps<typeof ListRow>,
  'title' | 'leading' | 'onPress'
> {
  person: Person;
  showsRating?: boolean;
  avatarSize?: number;
  /** Defaults to opening the profile. Null makes the row inert, as inside a pressable card. */
  onPress?: (() => void) | null;
}

export function PersonRow({
  person,
  showsRating = false,
  avatarSize,
  subtitle = formatPersonDetails(person),
  onPress,
  ...rowProps
}: PersonRowProps): ReactElement {
  const navigation = useNavigation();
  const { id: userId, displayName } = person;
  const openProfile = userId ? () => navigation.navigate('Profile', { userId }) : undefined;
  const labelParts = [displayName, subtitle, showsRating && describeRating(person)];
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrowScreen();
  const isRatingBelow = isLargeText || isNarrow;
  const rating = showsRating && <PersonRating person={person} />;
  return (
    <ListRow
      title={displayName}
      subtitle={subtitle}
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      leading={<PersonAvatar person={person} size={avatarSize} />}
      details={isRatingBelow && rating}
      trailing={!isRatingBelow && rating}
      onPress={onPress === null ? undefined : (onPress ?? openProfile)}
      {...rowProps}
    />
  );
}
