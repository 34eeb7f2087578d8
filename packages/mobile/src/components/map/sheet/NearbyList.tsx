// The map's posts as a list in feed order. It is how a screen reader reads the map.

import { hashKey } from '@tanstack/react-query';
import { useAreaQuery } from '../../../hooks/feed/useAreaQuery';
import { useFeedPages } from '../../../hooks/feed/useFeedPages';
import { useStableOrder } from '../../../hooks/feed/useStableOrder';
import { useNextPage } from '../../../hooks/useNextPage';
import { PagingFooter } from '../../common/PagingFooter';
import { QueryFallback } from '../../common/QueryFallback';
import { PostCardContent } from '../../post/PostCardContent';
import { PostSkeleton } from '../../post/PostSkeleton';
import { SheetList } from './SheetList';

export function NearbyList() {
  const { feed, searchId } = useFeedPages(useAreaQuery());
  const { shownPosts, waitingPosts } = useStableOrder(
    feed.data?.pages.map(page => page.posts) ?? [],
    hashKey([searchId, feed.isFetchedAfterMount])
  );
  const loadNextPage = useNextPage(feed);

  return (
    <SheetList
      key={searchId}
      // New posts go last, so that no card moves under the user's finger.
      items={[...shownPosts, ...waitingPosts]}
      keyExtractor={post => post.id}
      renderPost={post => <PostCardContent post={post} />}
      onEndReached={loadNextPage}
      ListFooterComponent={
        feed.data ? (
          <PagingFooter paging={feed} />
        ) : (
          <QueryFallback query={feed} skeleton={<PostSkeleton />} />
        )
      }
    />
  );
}
