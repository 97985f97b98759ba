import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Query } from '@/api';
import { useIsOnline } from '@/stores/connectivity';
import { Banner } from '@/ui/Banner';

export function useOfflineBanner(message?: string): ReactElement | null {
  const { t } = useTranslation();
  return useIsOnline() ? null : <Banner message={message ?? t('connection.offline')} />;
}

/** Returns a banner while the device is online but `query` shows data that it failed to update. */
export function useStaleDataBanner(query: Query<unknown> | undefined): ReactElement | null {
  const { t } = useTranslation();
  const isStale = useIsOnline() && query?.data !== undefined && query.error !== undefined;
  return isStale ? <Banner icon="history" message={t('connection.stale')} /> : null;
}
