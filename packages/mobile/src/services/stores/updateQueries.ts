// Applies a socket event or the result of a write to cached queries.

import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** Updates every query under `queryKey` that has data. */
export function updateQueries<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateData: (data: Data) => Data
): void {
  queryClient.setQueriesData<Data>(
    { queryKey },
    data => data && updateData(data)
  );
  // A response in flight may predate the change, and would overwrite it.
  void queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' });
}
