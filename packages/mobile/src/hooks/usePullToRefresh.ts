// Pull-to-refresh state. `isRefreshing` stays false during background fetches.

import { useState } from 'react';
import { useIsOnline } from '../context/useAppStatus';

export function usePullToRefresh(refetch: () => Promise<unknown>) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOnline = useIsOnline();

  function startRefresh() {
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  }

  // react-query pauses `refetch` while offline, so its promise stays pending.
  return { isRefreshing: isRefreshing && isOnline, startRefresh };
}
