// The map's posts as a list in feed order. It is how a screen reader reads the map.

import { hashKey } from '@tanstack/react-query';
import { useAreaQuery } from '../../../hooks/feed/useAreaQuery';
import { useFeedPages } from '../../../hooks/feed/useFeedPages';
import { useStableOrder } from '../../../hooks/feed/useStableOrder';
import { Button } from '../../common/Button';
import { QueryFallback } from '../../common/QueryFallback';
import { PostCardContent } from '../../post/PostCardContent';
import { PostSkeleton } from '../../post/PostSkeleton';
import { SheetList } from './SheetList';

export function NearbyList() {
  const { feed, listId } = useFeedPages(useAreaQuery());
  const { shownPosts, waitingPosts } = useStableOrder(
    feed.data?.pages.map(page => page.posts) ?? [],
    hashKey([listId, feed.isFetchedAfterMount])
  );

  function loadNextPage() {
    if (feed.hasNextPage && !feed.isFetchingNextPage) void feed.fetchNextPage();
  }

  function renderFooter() {
    if (!feed.data)
      return <QueryFallback query={feed} skeleton={<PostSkeleton />} />;
    if (!feed.hasNextPage) return null;
    return (
      <Button
        label="Load more"
        variant="text"
        size="small"
        isLoading={feed.isFetchingNextPage}
        onPress={loadNextPage}
      />
    );
  }

  return (
    <SheetList
      key={listId}
      // New posts go last, so that no card moves under the user's finger.
      items={[...shownPosts, ...waitingPosts]}
      keyExtractor={post => post.id}
      renderPost={post => <PostCardContent post={post} />}
      // After a failure only the button retries, or the list would do so endlessly.
      onEndReached={feed.isFetchNextPageError ? null : loadNextPage}
      ListFooterComponent={renderFooter()}
    />
  );
}
