import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  markNotificationRead,
  useMarkAllNotificationsRead,
  useNotifications,
  useUnreadNotificationCount,
  type Notification,
} from '@/api/notifications';
import type { ScreenProps } from '@/app/navigation/types';
import { PagedListView } from '@/components/common/PagedListView';
import { StackScreen } from '@/components/common/StackScreen';
import { ExplanationSheet } from '@/components/notifications/ExplanationSheet';
import { NotificationRow } from '@/components/notifications/NotificationRow';
import { getRowType, insertSectionRows } from '@/components/tasks/sectionRows';
import { openDeepLink } from '@/stores/deepLinks';
import { EmptyState } from '@/ui/EmptyState';
import { IconButton } from '@/ui/IconButton';
import { SectionLabel } from '@/ui/Section';
import { RowsSkeleton } from '@/ui/Skeleton';
import { spacing } from '@/ui/theme';
import { getDaysUntil } from '@/utils/dates';

function getSection({ createdAt }: Notification): 'today' | 'week' | 'earlier' {
  const ageInDays = -getDaysUntil(createdAt);
  if (ageInDays <= 0) return 'today';
  return ageInDays < 7 ? 'week' : 'earlier';
}

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>): ReactElement {
  const { t } = useTranslation('notifications');
  const list = useNotifications();
  const unreadCount = useUnreadNotificationCount();
  const markAllRead = useMarkAllNotificationsRead();
  const [explainedNotification, setExplainedNotification] = useState<Notification>();

  const openNotification = useCallback((notification: Notification) => {
    if (!notification.read) void markNotificationRead(notification.id);
    if (notification.explanation) setExplainedNotification(notification);
    else openDeepLink(`etal://${notification.link}`);
  }, []);

  const actions = (
    <>
      {unreadCount > 0 && (
        <IconButton
          icon="done_all"
          accessibilityLabel={t('markAllRead')}
          busy={markAllRead.isPending}
          onPress={() => void markAllRead.run()}
        />
      )}
      <IconButton
        icon="tune"
        accessibilityLabel={t('openSettings')}
        onPress={() => navigation.navigate('NotificationSettings')}
      />
    </>
  );

  return (
    <StackScreen title={t('title')} actions={actions}>
      <PagedListView
        list={list}
        rows={list.data && insertSectionRows(list.data.items, getSection)}
        getItemType={getRowType}
        renderItem={({ item, index }) =>
          'section' in item ? (
            <View style={index > 0 && styles.laterSection}>
              <SectionLabel>{t(`sections.${item.section}`)}</SectionLabel>
            </View>
          ) : (
            <NotificationRow notification={item} onPress={openNotification} />
          )
        }
        skeleton={<RowsSkeleton count={7} />}
        empty={
          <EmptyState
            icon="notifications"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{
              label: t('empty.action'),
              onPress: () => navigation.popTo('Tabs', { screen: 'ForYou' }),
            }}
          />
        }
      />
      {explainedNotification && (
        <ExplanationSheet
          notification={explainedNotification}
          onClose={() => setExplainedNotification(undefined)}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({ laterSection: { paddingTop: spacing.lg } });
