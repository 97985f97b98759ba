import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services';
import { SettingsRow } from '@/ui/Settings';
import { openExternalUrl } from '@/utils/openExternalUrl';

const ICON_BY_PAGE = { terms: 'description', privacy: 'lock', contact: 'mail' } as const;

/** Opens one of the server's web pages in the browser. */
export function WebPageRow({ page }: { page: keyof typeof ICON_BY_PAGE }): ReactElement {
  const { t } = useTranslation('settings');
  const { apiUrl } = useServices();
  return (
    <SettingsRow
      icon={ICON_BY_PAGE[page]}
      label={t(page)}
      trailingIcon="open_in_new"
      onPress={() => void openExternalUrl(`${apiUrl}/web/${page}`)}
    />
  );
}
