// Shows the refresh spinner for the user's own pull, not for background fetches.

import { useState } from 'react';
import { useIsOnline } from '../context/useAppStatus';

export function usePullToRefresh(refetch: () => Promise<unknown>) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOnline = useIsOnline();

  function startRefresh() {
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  }

  // Offline, a refetch stays pending until the connection is back.
  return { isRefreshing: isRefreshing && isOnline, startRefresh };
}
