import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getUserMessage, type Query } from '@/api';
import { useIsOnline } from '@/stores/connectivity';
import { EmptyState } from '@/ui/EmptyState';
import { ErrorState } from '@/ui/ErrorState';

import { useManualRefresh } from './useManualRefresh';

interface QueryFallbackProps {
  query: Query<unknown>;
  skeleton: ReactElement;
}

/** The states of a query without data: unavailable, offline, failed and loading. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isRefreshing, onRefresh } = useManualRefresh(query);

  if (query.error?.isUnavailable) {
    return (
      <EmptyState
        icon="visibility_off"
        title={t('states.unavailableTitle')}
        message={t('states.unavailableMessage')}
      />
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud_off"
        hue="amber"
        title={t('states.offlineTitle')}
        message={t('states.offlineMessage')}
        action={{
          label: t('actions.retry'),
          icon: 'refresh',
          onPress: onRefresh,
          busy: isRefreshing,
        }}
      />
    );
  }
  if (query.error) {
    return (
      <ErrorState
        message={getUserMessage(query.error)}
        onRetry={onRefresh}
        isRetrying={isRefreshing}
      />
    );
  }
  return skeleton;
}

interface QueryViewProps<Data> extends QueryFallbackProps {
  query: Query<Data>;
  children(data: Data): ReactNode;
}

/** Renders every state of `query` as a part of a screen or sheet. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
  if (query.data === undefined) return <QueryFallback query={query} skeleton={skeleton} />;
  return children(query.data);
}
