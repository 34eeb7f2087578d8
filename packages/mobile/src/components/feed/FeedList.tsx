// A search's cards, then the nearest posts, under the pill for new posts.

import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSearchArea } from '../../context/SearchAreaContext';
import { formatCount } from '../../helpers/format/formatText';
import type { Feed } from '../../hooks/feed/useFeed';
import { SHADOWS } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { CardList } from '../common/CardList';
import { StaleDataNotice } from '../common/StaleDataNotice';
import { PostCard } from '../post/PostCard';

/** A post id, or an element with a `key`. */
type FeedItem = string | ReactElement;

interface FeedListProps {
  feed: Feed;
  /** What precedes the nearest posts. The default is `feed.postIds`. */
  items?: FeedItem[];
  header: ReactElement;
  bottomPadding?: number;
  onScroll?: ScrollViewProps['onScroll'];
}

export function FeedHeading({ title }: { title: string }) {
  return (
    <AppText role="heading" variant="heading" style={styles.heading}>
      {title}
    </AppText>
  );
}

const renderItem = ({ item }: { item: FeedItem }) =>
  typeof item === 'string' ? <PostCard postId={item} /> : item;
const getItemKey = (item: FeedItem) =>
  typeof item === 'string' ? item : String(item.key);
const getItemType = (item: FeedItem) => typeof item;

export function FeedList({
  feed,
  items = feed.postIds,
  header,
  bottomPadding,
  onScroll,
}: FeedListProps) {
  const { query, postIds, nearestPostIds, newPostIds, savedAtMs } = feed;
  const insets = useSafeAreaInsets();
  const { centerName } = useSearchArea();
  const listRef = useRef<FlashListRef<FeedItem>>(null);
  const scrollTargetIdRef = useRef<string>(undefined);
  useScrollToTop(listRef);

  // A new post is unverified, so it is rarely the first card.
  useEffect(() => {
    const index = items.findIndex(item => item === scrollTargetIdRef.current);
    if (index < 0) return;
    scrollTargetIdRef.current = undefined;
    void listRef.current?.scrollToIndex({ index, animated: true });
  }, [items]);

  function showNewPosts() {
    scrollTargetIdRef.current = newPostIds[0];
    feed.showNewPosts();
  }

  const nearestHeading = (
    <FeedHeading key="nearest" title={`Nearest to ${centerName ?? 'you'}`} />
  );

  return (
    <>
      {(query.data !== undefined ||
        postIds.length > 0 ||
        savedAtMs !== null) && (
        <StaleDataNotice
          query={query}
          savedAtMs={savedAtMs}
          style={styles.notice}
        />
      )}
      <View style={styles.container}>
        <CardList
          ref={listRef}
          testID="feed-list"
          data={
            nearestPostIds.length > 0
              ? [...items, nearestHeading, ...nearestPostIds]
              : items
          }
          renderItem={renderItem}
          keyExtractor={getItemKey}
          getItemType={getItemType}
          ListHeaderComponent={header}
          isRefreshing={feed.isRefreshing}
          onRefresh={feed.startRefresh}
          onScroll={onScroll}
          paging={query}
          bottomPadding={bottomPadding ?? insets.bottom + SPACING.lg}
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
    </>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  notice: { marginHorizontal: SPACING.lg, marginVertical: SPACING.xs },
  heading: { marginTop: SPACING.md },
  pill: {
    position: 'absolute',
    top: SPACING.sm,
    alignSelf: 'center',
    borderRadius: RADII.pill,
    boxShadow: SHADOWS.floating,
  },
});
