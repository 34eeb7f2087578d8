// Resolves a write whose response was lost. Calls `findResource` until it gets
// a response, and never repeats the write.

import { queryOptions, skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { QUERY_KEYS } from '../services/api/queryKeys';

/**
 * Returns the stored resource, null if there is none, and undefined while the
 * outcome is unknown or `resourceId` is null.
 */
export function useUnconfirmedWrite<Resource extends object>(
  resourceId: string | null,
  findResource: (id: string) => Promise<Resource | null>,
  onFound?: (resource: Resource) => void
): Resource | null | undefined {
  const { data } = useQuery(
    queryOptions({
      queryKey: [QUERY_KEYS.unconfirmedWrite, resourceId],
      queryFn: resourceId ? () => findResource(resourceId) : skipToken,
      retry: true,
      gcTime: 0,
    })
  );

  const handleFound = useEffectEvent((resource: Resource) =>
    onFound?.(resource)
  );
  useEffect(() => {
    if (data) handleFound(data);
  }, [data]);

  return data;
}
