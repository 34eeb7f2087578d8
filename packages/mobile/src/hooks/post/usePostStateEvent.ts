// post:state events in order. Concurrent votes publish theirs in any order, and
// a map pin has no revision of its own to compare.

import type { ServerEventPayloads } from '@hereabouts/shared';
import { useRef } from 'react';
import { useSocketEvent } from '../useLiveUpdates';

export function usePostStateEvent(
  handler: (event: ServerEventPayloads['post:state']) => void
): void {
  const revisionByPostIdRef = useRef(new Map<string, number>());

  useSocketEvent('post:state', event => {
    const lastRevision = revisionByPostIdRef.current.get(event.post_id) ?? 0;
    if (event.revision < lastRevision) return;

    revisionByPostIdRef.current.set(event.post_id, event.revision);
    handler(event);
  });
}
