import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '@/ui/accessibility/useAnnouncement';
import { EmptyState } from '@/ui/EmptyState';

interface ErrorStateProps {
  onRetry: () => void;
  isRetrying?: boolean;
  title?: string;
  message?: string;
}

export function ErrorState({ onRetry, isRetrying, title, message }: ErrorStateProps): ReactElement {
  const { t } = useTranslation('ui');
  const displayedTitle = title ?? t('errorTitle');
  useAnnouncement(displayedTitle);
  return (
    <EmptyState
      icon="error"
      hue="red"
      title={displayedTitle}
      message={message ?? t('errorMessage')}
      action={{ label: t('retry'), icon: 'refresh', onPress: onRetry, busy: isRetrying }}
    />
  );
}
