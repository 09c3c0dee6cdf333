import { useState } from 'react';

/** List props that show the refresh indicator only for a refresh that the user started. */
export function usePullToRefresh(refreshData: () => Promise<unknown>): {
  refreshing: boolean;
  onRefresh(): void;
} {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh() {
      setRefreshing(true);
      void refreshData().finally(() => setRefreshing(false));
    },
  };
}
