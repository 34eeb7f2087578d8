// Saves the unfiltered first page of the current tab, and reads it back while
// the feed has no response.

import type { FeedResponse, Post } from '@hereabouts/shared';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useFeedFilters } from '../../context/FeedFilterContext';
import { useSession } from '../../context/SessionContext';
import {
  loadOfflineFeed,
  saveOfflineFeed,
} from '../../services/storage/offlineFeed';
import { QUERY_KEYS } from '../../services/api/queryKeys';

export function useOfflineFeed(firstPage: FeedResponse | undefined): Post[] {
  const userId = useSession().user?.id ?? null;
  const { tab, category, isFollowedOnly, cell } = useFeedFilters().filters;
  const needsServer = isFollowedOnly || cell !== null;

  useEffect(() => {
    if (firstPage && !needsServer && !category)
      void saveOfflineFeed(userId, tab, [
        ...firstPage.posts,
        ...firstPage.nearest_posts,
      ]);
  }, [category, firstPage, needsServer, tab, userId]);

  const { data } = useQuery({
    queryKey: [QUERY_KEYS.offlineFeed, userId, tab],
    // Cached as a page, so that votes and events reach these posts too.
    queryFn: async () => ({
      pages: [{ posts: await loadOfflineFeed(userId, tab) }],
    }),
    networkMode: 'always',
    enabled: !firstPage,
  });
  const posts = data?.pages[0]?.posts ?? [];

  return needsServer
    ? []
    : posts.filter(post => !category || post.category === category);
}
