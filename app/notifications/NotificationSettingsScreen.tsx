import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { setPreference, useNotificationPreferences } from '@/api/notifications';
import { QueryView } from '@/components/common/QueryView';
import { StackScrollScreen } from '@/components/common/StackScreen';
import { CategorySwitches } from '@/components/notifications/CategorySwitches';
import { OfferFilter } from '@/components/notifications/OfferFilter';
import { PermissionNotice } from '@/components/notifications/PermissionNotice';
import { Column, Row } from '@/ui/Layout';
import { SettingsGroup, SettingsSwitchRow } from '@/ui/Settings';
import { Skeleton, SkeletonBlock } from '@/ui/Skeleton';
import { spacing } from '@/ui/theme';

const SKELETON_ROW_COUNT = 8;

function PreferencesSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock width={90} height={14} />
      <SettingsGroup>
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <Row key={index} style={styles.skeletonRow}>
            <Column grow gap="sm">
              <SkeletonBlock width="50%" height={16} />
              <SkeletonBlock width="75%" height={12} />
            </Column>
            <SkeletonBlock width={50} height={30} radius="pill" />
            <SkeletonBlock width={50} height={30} radius="pill" />
          </Row>
        ))}
      </SettingsGroup>
    </Skeleton>
  );
}

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation('notifications');
  const query = useNotificationPreferences();
  return (
    <StackScrollScreen title={t('settings.title')} query={query}>
      <PermissionNotice />
      <QueryView query={query} skeleton={<PreferencesSkeleton />}>
        {(preferences) => (
          <>
            <CategorySwitches categories={preferences.categories} />
            <SettingsGroup label={t('settings.suggestions')}>
              <SettingsSwitchRow
                label={t('settings.weeklyEmail')}
                description={t('settings.weeklyEmailDescription')}
                value={preferences.weeklyEmail}
                onChange={(value) => void setPreference((weeklyEmail) => ({ weeklyEmail }), value)}
              />
            </SettingsGroup>
            <OfferFilter openTo={preferences.openTo} />
          </>
        )}
      </QueryView>
    </StackScrollScreen>
  );
}

const styles = StyleSheet.create({ skeletonRow: { paddingVertical: spacing.lg } });
