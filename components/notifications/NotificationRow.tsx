import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Notification } from '@/api/notifications';
import { PersonAvatar } from '@/components/common/PersonAvatar';
import { IconAvatar } from '@/ui/Avatar';
import { Column } from '@/ui/Layout';
import { PressableScale } from '@/ui/PressableScale';
import { Strong, Text } from '@/ui/Text';
import { createStyles, radii, spacing } from '@/ui/theme';
import { formatShortTimestamp } from '@/utils/dates';

import { CATEGORY_STYLES } from './categoryStyles';

const AVATAR_SIZE = 50;
const CATEGORY_BADGE_SIZE = 20;

function NotificationAvatar({ actor, category }: Notification): ReactElement {
  const styles = useStyles();
  if (!actor) return <IconAvatar {...CATEGORY_STYLES[category]} size={AVATAR_SIZE} />;
  return (
    <View>
      <PersonAvatar person={actor} size={AVATAR_SIZE} />
      <View style={styles.categoryBadge}>
        <IconAvatar {...CATEGORY_STYLES[category]} size={CATEGORY_BADGE_SIZE} />
      </View>
    </View>
  );
}

function renderTitle({ actor, title }: Notification): ReactNode {
  if (!actor || !title.startsWith(actor.displayName)) return title;
  return (
    <>
      <Strong>{actor.displayName}</Strong>
      {title.slice(actor.displayName.length)}
    </>
  );
}

interface NotificationRowProps {
  notification: Notification;
  onPress: (notification: Notification) => void;
}

export const NotificationRow = memo(function NotificationRow({
  notification,
  onPress,
}: NotificationRowProps): ReactElement {
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  const { title, taskTitle, explanation, read, createdAt } = notification;
  const subtitle = taskTitle ?? explanation;
  const time = formatShortTimestamp(createdAt);
  return (
    <PressableScale
      accessibilityLabel={[!read && t('unread'), title, subtitle, time].filter(Boolean).join(', ')}
      onPress={() => onPress(notification)}
      style={styles.row}
    >
      <NotificationAvatar {...notification} />
      <Column grow gap="xxs">
        <Text>{renderTitle(notification)}</Text>
        <Text variant="secondary" numberOfLines={1}>
          {[time, subtitle].filter(Boolean).join(' · ')}
        </Text>
      </Column>
      {!read && <View style={styles.unreadDot} />}
    </PressableScale>
  );
});

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.lg,
    paddingVertical: spacing.md,
  },
  categoryBadge: {
    position: 'absolute',
    right: -spacing.sm,
    bottom: -spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.page,
  },
  unreadDot: {
    width: 10,
    height: 10,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
