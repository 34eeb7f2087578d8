// Returns the onEndReached handler for a list that renders an infinite query.

import type { FetchStatus } from '@tanstack/react-query';
import { useQueuedFetch } from './useQueuedFetch';

export interface Paging {
  fetchStatus: FetchStatus;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => Promise<unknown>;
}

export function useNextPage(paging: Paging | undefined) {
  // onEndReached fires again after each render, so only PagingFooter's button
  // retries a failed page.
  const queueNextPage = useQueuedFetch(paging?.fetchStatus ?? 'idle', () => {
    if (paging?.hasNextPage && !paging.isFetchNextPageError)
      void paging.fetchNextPage();
  });

  return paging?.isFetchingNextPage ? undefined : queueNextPage;
}
