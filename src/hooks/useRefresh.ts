import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useIsOnline } from './useIsOnline';

/** The queries whose data a screen shows. */
export type ScreenQueries = UseQueryResult[];

/** Props for pull to refresh. Background refetches show no spinner. */
export function useRefresh(queries: ScreenQueries) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  // Offline, a refetch stays paused until the connection returns.
  const isOnline = useIsOnline();

  async function refetchQueries(): Promise<void> {
    setIsRefreshing(true);
    await Promise.all(queries.map(query => query.refetch()));
    setIsRefreshing(false);
  }

  return { refreshing: isRefreshing && isOnline, onRefresh: refetchQueries };
}
