// The home tab: nearby posts, most trusted first.

import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { StyleSheet } from 'react-native';
import { AreaHeader } from '../../components/area/AreaHeader';
import { Collapsible } from '../../components/common/Collapsible';
import {
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
} from '../../components/common/FloatingButton';
import { LinkRow } from '../../components/common/LinkRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Screen } from '../../components/common/Screen';
import { CellFilterChip } from '../../components/feed/CellFilterChip';
import { FeedList } from '../../components/feed/FeedList';
import { FeedStatus } from '../../components/feed/FeedStatus';
import { FeedTabs } from '../../components/feed/FeedTabs';
import { FilterChips } from '../../components/feed/FilterChips';
import { useFeedFilters } from '../../context/FeedFilterContext';
import { useFeed } from '../../hooks/feed/useFeed';
import { useOpenCompose } from '../../hooks/post/useOpenCompose';
import { useCollapseOnScroll } from '../../hooks/useCollapseOnScroll';
import { SPACING } from '../../theme/metrics';

function LaterPostsLink() {
  const navigation = useNavigation();

  return (
    <RowGroup>
      <LinkRow
        icon={CalendarDays}
        title="Later this week"
        subtitle="What starts after tomorrow"
        onPress={() => navigation.navigate('LaterPosts')}
      />
    </RowGroup>
  );
}

export function FeedScreen() {
  const { tab, cell } = useFeedFilters().filters;
  const feed = useFeed({ cell });
  const { isCollapsed, handleScroll } = useCollapseOnScroll(feed.searchId);
  const openCompose = useOpenCompose();
  const isEmpty = feed.query.data !== undefined && feed.postIds.length === 0;

  return (
    <Screen>
      <Collapsible isCollapsed={isCollapsed}>
        <AreaHeader searchRouteName="Search" />
      </Collapsible>
      <FeedTabs style={styles.tabs} />
      <FilterChips />
      <CellFilterChip />
      <FeedList
        key={feed.searchId}
        feed={feed}
        items={
          tab === 'tomorrow'
            ? [...feed.postIds, <LaterPostsLink key="later" />]
            : feed.postIds
        }
        header={<FeedStatus feed={feed} />}
        bottomPadding={FLOATING_BUTTON_CLEARANCE}
        onScroll={handleScroll}
      />
      {/* The empty state has its own buttons. */}
      {!isEmpty && (
        <FloatingButton label="Post" isIconOnly onPress={openCompose} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: SPACING.lg, marginTop: SPACING.xs },
});
