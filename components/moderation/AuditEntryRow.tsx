import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AuditEntry } from '@/api/moderation';
import { IconAvatar } from '@/ui/Avatar';
import { ListRow } from '@/ui/ListRow';
import { formatDate, formatTime } from '@/utils/dates';

import { ACTION_APPEARANCE } from './appearance';

interface AuditEntryRowProps {
  entry: AuditEntry;
  /** The reason is shortened only if this opens a case, which shows all of it. */
  onPress?(): void;
}

export function AuditEntryRow({ entry, onPress }: AuditEntryRowProps): ReactElement {
  const { t } = useTranslation('moderation');
  const { action, targetType, author, moderator, reason, createdAt } = entry;
  const signature = `${moderator.displayName} · ${formatDate(createdAt)}, ${formatTime(createdAt)}`;
  return (
    <ListRow
      title={t(`actions.${action}.entry`, {
        name: author.displayName,
        target: targetType && t(`targetNouns.${targetType}`),
        tag: entry.tagLabel,
        newTag: entry.newTagLabel,
      })}
      subtitle={`${signature}\n${t('audit.reason', { reason })}`}
      titleLines={4}
      subtitleLines={onPress && targetType ? 4 : 0}
      leading={<IconAvatar {...ACTION_APPEARANCE[action]} />}
      onPress={onPress}
    />
  );
}
