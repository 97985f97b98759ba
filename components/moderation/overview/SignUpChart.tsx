import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { radii, useTheme } from '@/ui/theme';
import { formatDate } from '@/utils/dates';

const MAX_BAR_HEIGHT = 56;
/** A week without sign-ups still shows where it is. */
const MIN_BAR_HEIGHT = 3;

export function SignUpChart({ weeks }: { weeks: Schemas['SignUpWeek'][] }): ReactElement {
  const { t } = useTranslation('moderation');
  const { colors } = useTheme();
  const maxCount = Math.max(1, ...weeks.map((week) => week.userCount));
  const [pastColor] = colors.progressGradient;
  const currentWeek = weeks.at(-1);
  return (
    <Card>
      <Row justify="space-between" wrap>
        <Text variant="rowTitle">{t('overview.signUps')}</Text>
        <Text variant="secondary">{t('overview.thisWeek', { count: currentWeek?.userCount })}</Text>
      </Row>
      <Row gap="sm" align="flex-end">
        {weeks.map((week) => (
          <View
            key={week.startDate}
            accessible
            role="img"
            aria-label={t('overview.week', {
              date: formatDate(week.startDate),
              count: week.userCount,
            })}
            style={styles.week}
          >
            <Text variant="caption" align="center" numberOfLines={1}>
              {week.userCount > 0 && week.userCount}
            </Text>
            <View
              style={{
                height: Math.max(MIN_BAR_HEIGHT, (week.userCount / maxCount) * MAX_BAR_HEIGHT),
                borderRadius: radii.tag,
                backgroundColor: week === currentWeek ? colors.accent : pastColor,
              }}
            />
          </View>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ week: { flex: 1 } });
