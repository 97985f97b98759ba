import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { setPreference, type NotificationPreferences } from '@/api/notifications';
import { Column, Row } from '@/ui/Layout';
import { SettingsGroup } from '@/ui/Settings';
import { Switch } from '@/ui/Switch';
import { Text } from '@/ui/Text';
import { COMPACT_FONT_SCALE, spacing, useIsLargeText } from '@/ui/theme';

type Categories = NotificationPreferences['categories'];

const CHANNELS = ['alert', 'email'] as const;

function CategoryRow({ channels }: { channels: Categories[number] }): ReactElement {
  const { t } = useTranslation('notifications');
  const isLargeText = useIsLargeText();
  const { category } = channels;
  const label = t(`settings.categories.${category}.label`);
  return (
    <Row wrap justify="flex-end" style={styles.row}>
      <Column grow gap="none" style={isLargeText && styles.fullWidth}>
        <Text weight="medium">{label}</Text>
        <Text variant="secondary">{t(`settings.categories.${category}.description`)}</Text>
      </Column>
      {CHANNELS.map((channel) => (
        <View key={channel} style={styles.channel}>
          <Switch
            accessibilityLabel={t('settings.switchLabel', {
              category: label,
              channel: t(`settings.channels.${channel}`),
            })}
            value={channels[channel]}
            onChange={(value) =>
              void setPreference((isOn) => ({ categories: [{ category, [channel]: isOn }] }), value)
            }
          />
        </View>
      ))}
    </Row>
  );
}

/** A table with a row for each category and a column of switches for each channel. */
export function CategorySwitches({ categories }: { categories: Categories }): ReactElement {
  const { t } = useTranslation('notifications');
  return (
    <Column gap="sm">
      <Row style={styles.header}>
        <Text variant="label" role="heading" grow>
          {t('settings.activity')}
        </Text>
        {CHANNELS.map((channel) => (
          <View key={channel} aria-hidden style={styles.channel}>
            <Text variant="label" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {t(`settings.channels.${channel}`)}
            </Text>
          </View>
        ))}
      </Row>
      <SettingsGroup note={t('settings.activityNote')}>
        {categories.map((channels) => (
          <CategoryRow key={channels.category} channels={channels} />
        ))}
      </SettingsGroup>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs, paddingRight: spacing.card },
  row: { paddingVertical: spacing.md },
  fullWidth: { minWidth: '100%' },
  channel: { minWidth: 50, alignItems: 'center' },
});
