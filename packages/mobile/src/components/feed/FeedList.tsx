// The feed's cards, then the nearest posts, under the pill for new posts.

import type { Post } from '@hereabouts/shared';
import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../helpers/format/formatText';
import type { Feed } from '../../hooks/feed/useFeed';
import { SHADOWS } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { CardList } from '../common/CardList';
import { FLOATING_BUTTON_CLEARANCE } from '../common/FloatingButton';
import { PostCard } from '../post/PostCard';
import { FeedStatus } from './FeedStatus';

/** A string is a section heading. */
type FeedItem = Post | string;

function renderItem({ item }: { item: FeedItem }) {
  if (typeof item !== 'string') return <PostCard post={item} />;
  return (
    <AppText role="heading" variant="heading" style={styles.heading}>
      {item}
    </AppText>
  );
}

const getItemKey = (item: FeedItem) =>
  typeof item === 'string' ? item : item.id;
const getItemType = (item: FeedItem) => typeof item;

export function FeedList({ feed }: { feed: Feed }) {
  const { posts, nearestPosts, newPosts } = feed;
  const listRef = useRef<FlashListRef<FeedItem>>(null);
  const scrollTargetIdRef = useRef<string>(undefined);
  useScrollToTop(listRef);

  // A new post is unverified, so it is rarely the first card.
  useEffect(() => {
    const index = posts.findIndex(
      post => post.id === scrollTargetIdRef.current
    );
    if (index < 0) return;
    scrollTargetIdRef.current = undefined;
    void listRef.current?.scrollToIndex({ index, animated: true });
  }, [posts]);

  function showNewPosts() {
    scrollTargetIdRef.current = newPosts[0]?.id;
    feed.showNewPosts();
  }

  return (
    <View style={styles.container}>
      <CardList
        ref={listRef}
        testID="feed-list"
        data={
          nearestPosts.length > 0
            ? [...posts, 'Nearest to you', ...nearestPosts]
            : posts
        }
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        ListHeaderComponent={<FeedStatus feed={feed} />}
        isRefreshing={feed.isRefreshing}
        onRefresh={feed.startRefresh}
        paging={feed.query}
        bottomPadding={FLOATING_BUTTON_CLEARANCE}
      />
      {newPosts.length > 0 && (
        <Button
          label={formatCount(newPosts.length, 'new post')}
          icon={Sparkles}
          size="small"
          onPress={showNewPosts}
          style={styles.pill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  heading: { marginTop: SPACING.md },
  pill: {
    position: 'absolute',
    top: SPACING.sm,
    alignSelf: 'center',
    borderRadius: RADII.pill,
    boxShadow: SHADOWS.floating,
  },
});
