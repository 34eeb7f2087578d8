// The map's posts as a list in feed order. It is how a screen reader reads the map.

import { useFeed } from '../../../hooks/feed/useFeed';
import { useNextPage } from '../../../hooks/useNextPage';
import { PagingFooter } from '../../common/PagingFooter';
import { QueryFallback } from '../../common/QueryFallback';
import { PostCardContent } from '../../post/PostCardContent';
import { PostSkeleton } from '../../post/PostSkeleton';
import { SheetList } from './SheetList';

export function NearbyList() {
  const { query, searchId, postIds, newPostIds } = useFeed();
  const loadNextPage = useNextPage(query);

  return (
    <SheetList
      key={searchId}
      // New posts go last, so that no card moves under the user's finger.
      items={[...postIds, ...newPostIds]}
      keyExtractor={postId => postId}
      renderPost={postId => <PostCardContent postId={postId} />}
      onEndReached={loadNextPage}
      ListFooterComponent={
        query.data || postIds.length > 0 ? (
          <PagingFooter paging={query} />
        ) : (
          <QueryFallback query={query} skeleton={<PostSkeleton />} />
        )
      }
    />
  );
}
