import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '@/api';
import { Notice } from '@/ui/Notice';

/** Heads a form that the server refuses from a hidden profile, so that the user knows before typing. */
export function HiddenProfileNotice(): ReactElement | null {
  const { t } = useTranslation(['common', 'moderation']);
  if (!useMe().hiding) return null;
  return (
    <Notice icon="visibility_off" hue="red" title={t('moderation:hiddenProfile.hidden.title')}>
      {t('drafts.profileHidden')}
    </Notice>
  );
}
