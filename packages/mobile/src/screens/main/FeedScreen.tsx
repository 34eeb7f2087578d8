// The home tab: nearby posts, most trusted first.

import { StyleSheet, View } from 'react-native';
import { AreaHeader } from '../../components/area/AreaHeader';
import { FloatingButton } from '../../components/common/FloatingButton';
import { Screen } from '../../components/common/Screen';
import { StaleDataNotice } from '../../components/common/StaleDataNotice';
import { CellFilterChip } from '../../components/feed/CellFilterChip';
import { FeedList } from '../../components/feed/FeedList';
import { FeedTabs } from '../../components/feed/FeedTabs';
import { FilterChips } from '../../components/feed/FilterChips';
import { useFeedFilters } from '../../context/FeedFilterContext';
import { useFeed } from '../../hooks/feed/useFeed';
import { useOpenCompose } from '../../hooks/post/useOpenCompose';
import { SPACING } from '../../theme/metrics';

export function FeedScreen() {
  const feed = useFeed(useFeedFilters().filters.cell);
  const openCompose = useOpenCompose();
  const hasResponse = feed.query.data !== undefined;
  const hasPosts = feed.postIds.length > 0;

  return (
    <Screen>
      <AreaHeader />
      <FeedTabs style={styles.inset} />
      <FilterChips />
      <View style={styles.inset}>
        <CellFilterChip />
        {(hasResponse || hasPosts || feed.savedAtMs !== null) && (
          <StaleDataNotice
            query={feed.query}
            savedAtMs={feed.savedAtMs}
            style={styles.notice}
          />
        )}
      </View>
      <FeedList key={feed.searchId} feed={feed} />
      {/* The empty state has its own buttons. */}
      {(hasPosts || !hasResponse) && (
        <FloatingButton label="Post" onPress={openCompose} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: SPACING.lg },
  notice: { marginVertical: SPACING.xs },
});
