// The feed's cards, then the nearest posts, under the pill for new posts.

import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSearchArea } from '../../context/SearchAreaContext';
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

/** The one item of the list that is not a post id. */
const NEAREST_HEADING = 'nearest-heading';

function NearestHeading() {
  const { centerName } = useSearchArea();
  return (
    <AppText role="heading" variant="heading" style={styles.heading}>
      Nearest to {centerName ?? 'you'}
    </AppText>
  );
}

function renderItem({ item }: { item: string }) {
  return item === NEAREST_HEADING ? (
    <NearestHeading />
  ) : (
    <PostCard postId={item} />
  );
}

const getItemKey = (item: string) => item;
const getItemType = (item: string) =>
  item === NEAREST_HEADING ? 'heading' : 'card';

export function FeedList({ feed }: { feed: Feed }) {
  const { postIds, nearestPostIds, newPostIds } = feed;
  const listRef = useRef<FlashListRef<string>>(null);
  const scrollTargetIdRef = useRef<string>(undefined);
  useScrollToTop(listRef);

  // A new post is unverified, so it is rarely the first card.
  useEffect(() => {
    const index = postIds.findIndex(
      postId => postId === scrollTargetIdRef.current
    );
    if (index < 0) return;
    scrollTargetIdRef.current = undefined;
    void listRef.current?.scrollToIndex({ index, animated: true });
  }, [postIds]);

  function showNewPosts() {
    scrollTargetIdRef.current = newPostIds[0];
    feed.showNewPosts();
  }

  return (
    <View style={styles.container}>
      <CardList
        ref={listRef}
        testID="feed-list"
        data={
          nearestPostIds.length > 0
            ? [...postIds, NEAREST_HEADING, ...nearestPostIds]
            : postIds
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
      {newPostIds.length > 0 && (
        <Button
          label={formatCount(newPostIds.length, 'new post')}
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
