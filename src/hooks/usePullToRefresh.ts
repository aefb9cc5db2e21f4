import { useState } from 'react';

/** Shows the spinner for a pull only, and not for a background refetch. */
export function usePullToRefresh(refresh?: () => Promise<unknown>) {
  const [refreshing, setRefreshing] = useState(false);

  function onRefresh(): void {
    setRefreshing(true);
    void refresh?.().finally(() => setRefreshing(false));
  }

  return { refreshing, onRefresh };
}
