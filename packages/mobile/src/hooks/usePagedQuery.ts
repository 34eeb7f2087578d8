// Infinite queries over list endpoints that page with `next_cursor`.

import type { PageQuery } from '@hereabouts/shared';
import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Paging } from './useNextPage';

interface PagedQueryOptions<Page> {
  queryKey: QueryKey;
  fetchPage: (query: PageQuery) => Promise<Page>;
  enabled?: boolean;
  refetchInterval?: number | false;
}

export function usePagedQuery<Page extends { next_cursor: string | null }>({
  fetchPage,
  ...options
}: PagedQueryOptions<Page>) {
  return useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam }) => fetchPage({ cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page: Page) => page.next_cursor,
  });
}

/** Fetches one page after another while `isEnabled`. Stops after a failed page. */
export function usePagePrefetch(
  query: Paging & { data: unknown },
  isEnabled = true
): void {
  const { data, fetchNextPage } = query;
  const shouldFetch =
    isEnabled &&
    query.hasNextPage &&
    query.fetchStatus === 'idle' &&
    !query.isFetchNextPageError;

  // A fast response can skip the `fetching` render, so `data` reruns the effect.
  useEffect(() => {
    if (shouldFetch) void fetchNextPage();
  }, [data, fetchNextPage, shouldFetch]);
}
