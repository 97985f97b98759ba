import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Notification } from '@/api/notifications';
import { openDeepLink } from '@/stores/deepLinks';
import { Button } from '@/ui/Button';

import { CATEGORY_STYLES } from './categoryStyles';
import { MessageSheet } from './MessageSheet';

interface ExplanationSheetProps {
  notification: Notification;
  onClose: () => void;
}

/** Explains a moderation outcome, or why the notification's target is gone. */
export function ExplanationSheet({ notification, onClose }: ExplanationSheetProps): ReactElement {
  const { t } = useTranslation('notifications');
  const { category, title, explanation, link } = notification;

  function openTarget(): void {
    onClose();
    openDeepLink(`etal://${link}`);
  }

  return (
    <MessageSheet
      {...CATEGORY_STYLES[category]}
      title={title}
      message={explanation ?? ''}
      onClose={onClose}
    >
      <Button label={t('explanation.close')} onPress={onClose} />
      {link ? (
        <Button label={t('explanation.open')} variant="text" size="small" onPress={openTarget} />
      ) : null}
    </MessageSheet>
  );
}
