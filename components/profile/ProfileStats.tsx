import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Profile } from '@/api/users';
import { Row } from '@/ui/Layout';
import { PressableScale } from '@/ui/PressableScale';
import { Text } from '@/ui/Text';
import { sizes, useIsNarrowScreen } from '@/ui/theme';

interface StatProps {
  /** Null shows a dash. */
  value: string | null;
  label: string;
  onPress?(): void;
}

function Stat({ value, label, onPress }: StatProps): ReactElement {
  const isNarrow = useIsNarrowScreen();
  const accessibilityLabel = value === null ? label : `${value}, ${label}`;
  const content = (
    <>
      <Text variant="cardTitle">{value ?? '–'}</Text>
      <Text variant={isNarrow ? 'caption' : 'secondary'} align="center">
        {label}
      </Text>
    </>
  );
  if (!onPress) {
    return (
      <View accessible aria-label={accessibilityLabel} style={styles.stat}>
        {content}
      </View>
    );
  }
  return (
    <PressableScale accessibilityLabel={accessibilityLabel} onPress={onPress} style={styles.stat}>
      {content}
    </PressableScale>
  );
}

export function ProfileStats({
  profile,
  isOwn,
}: {
  profile: Profile;
  isOwn: boolean;
}): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const navigation = useNavigation();
  const {
    id: userId,
    ratingAvg,
    reviewCount,
    completedCount,
    publicationCount,
    followerCount,
  } = profile;
  return (
    <Row wrap gap="xxs" align="flex-start">
      <Stat
        value={ratingAvg?.toFixed(1) ?? null}
        label={
          ratingAvg === null
            ? t('common:person.noReviews')
            : t('stats.reviews', { count: reviewCount })
        }
        onPress={() => navigation.navigate('ProfileReviews', { userId })}
      />
      <Stat
        value={completedCount.toLocaleString('en')}
        label={t('stats.completed')}
        onPress={() => navigation.navigate('ProfileCollaborations', { userId })}
      />
      <Stat
        value={publicationCount.toLocaleString('en')}
        label={t('stats.publications', { count: publicationCount })}
        onPress={() => navigation.navigate('Publications', { userId })}
      />
      <Stat
        value={followerCount.toLocaleString('en')}
        label={t('stats.followers', { count: followerCount })}
        onPress={isOwn ? () => navigation.navigate('Network', { segment: 'followers' }) : undefined}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stat: { flexGrow: 1, alignItems: 'center', minHeight: sizes.touchTarget },
});
