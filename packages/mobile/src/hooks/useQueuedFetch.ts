// Queues a fetch behind the request in flight instead of canceling that
// request, so that both responses apply and a burst of calls sends at most two
// requests.

import type { FetchStatus } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';

export function useQueuedFetch(
  fetchStatus: FetchStatus,
  startFetch: () => void
): () => void {
  const isQueuedRef = useRef(false);
  const startQueuedFetch = useEffectEvent(startFetch);

  useEffect(() => {
    if (fetchStatus !== 'idle' || !isQueuedRef.current) return;
    isQueuedRef.current = false;
    startQueuedFetch();
  }, [fetchStatus]);

  return () => {
    if (fetchStatus === 'idle') startFetch();
    else isQueuedRef.current = true;
  };
}
