import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Profile } from '@/api/users';

export interface ProfileFigure {
  name: 'reviews' | 'completed' | 'publications' | 'followers';
  value: string;
  label: string;
  isRating: boolean;
  /** The figure as a phrase, such as "61 publications". */
  summary: string;
  onPress: (() => void) | undefined;
}

/** Returns the figures of a profile that are above zero. */
export function useProfileFigures(profile: Profile): ProfileFigure[] {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const userId = profile.id;
  const isOwn = profile.allowedActions.includes('edit');
  const counts = [
    {
      name: 'reviews',
      count: profile.reviewCount,
      onPress: () => navigation.navigate('ProfileReviews', { userId }),
    },
    {
      name: 'completed',
      count: profile.completedCount,
      onPress: () => navigation.navigate('ProfileCollaborations', { userId }),
    },
    {
      name: 'publications',
      count: profile.publicationCount,
      onPress: () => navigation.navigate('Publications', { userId }),
    },
    {
      name: 'followers',
      count: profile.followerCount,
      onPress: isOwn ? () => navigation.navigate('Network', { segment: 'followers' }) : undefined,
    },
  ] as const;

  return counts
    .filter(({ count }) => count > 0)
    .map(({ name, count, onPress }) => {
      const rating = name === 'reviews' ? profile.ratingAvg?.toFixed(1) : undefined;
      const value = rating ?? count.toLocaleString('en');
      const label = t(`stats.${name}`, { count });
      const summary = `${value} ${label.toLowerCase()}`;
      return { name, value, label, isRating: rating !== undefined, summary, onPress };
    });
}
