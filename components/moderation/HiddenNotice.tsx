import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

interface HiddenNoticeProps {
  reason: string;
  action?: ButtonProps;
}

/** Tells an author that staff hid their content, and why. */
export function HiddenNotice({ reason, action }: HiddenNoticeProps): ReactElement {
  const { t } = useTranslation('moderation');
  return (
    <Notice icon="visibility_off" hue="red" title={t('hidden.title')} action={action}>
      {t('hidden.message', { reason })}
    </Notice>
  );
}
