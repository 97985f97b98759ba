import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/ui/Notice';

interface HiddenNoticeProps {
  reason: string;
}

/** Tells an author that staff hid their content, and why. */
export function HiddenNotice({ reason }: HiddenNoticeProps): ReactElement {
  const { t } = useTranslation('moderation');
  return (
    <Notice icon="visibility_off" hue="red" title={t('hidden.title')}>
      {t('hidden.message', { reason })}
    </Notice>
  );
}
