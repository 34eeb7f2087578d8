// Starts a fetch after the query's request in flight instead of cancelling that,
// so that neither result is lost and a burst of calls costs two requests.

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
