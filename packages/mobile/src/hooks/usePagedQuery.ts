// An infinite query over a list endpoint that pages with `next_cursor`.

import type { PageQuery } from '@hereabouts/shared';
import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';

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
