import { useState } from 'react';

import type { Query } from '@/api';

interface ManualRefresh {
  isRefreshing: boolean;
  onRefresh(): void;
}

/** Tracks a refresh that the user asked for. A background revalidation shows no spinner. */
export function useManualRefresh(
  query: Pick<Query<unknown>, 'refresh'> | undefined,
): ManualRefresh {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    await query?.refresh();
    setIsRefreshing(false);
  }

  return { isRefreshing, onRefresh: () => void refresh() };
}
