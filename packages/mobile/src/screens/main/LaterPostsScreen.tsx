// "Later this week": the posts that start after tomorrow, by day, with the feed's filters.

import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { MissingArea } from '../../components/area/MissingArea';
import { WidenRadiusButton } from '../../components/area/WidenRadiusButton';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryFallback } from '../../components/common/QueryFallback';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { CellFilterChip } from '../../components/feed/CellFilterChip';
import { FeedHeading, FeedList } from '../../components/feed/FeedList';
import { FilterChips } from '../../components/feed/FilterChips';
import { PostSkeleton } from '../../components/post/PostSkeleton';
import { useFeedFilters } from '../../context/FeedFilterContext';
import { useDistanceFormat } from '../../context/PreferencesContext';
import { useSearchArea } from '../../context/SearchAreaContext';
import { formatWeekdayAndDate } from '../../helpers/format/formatTime';
import { useFeed, type Feed } from '../../hooks/feed/useFeed';
import { useOpenCompose } from '../../hooks/post/useOpenCompose';
import { usePostIdsByStartDay } from '../../hooks/post/usePost';
import { usePagePrefetch } from '../../hooks/usePagedQuery';

const MAX_PREFETCHED_PAGES = 10;

function LaterPostsStatus({ feed }: { feed: Feed }) {
  const { center, radiusKm } = useSearchArea();
  const { category, isFollowedOnly, cell } = useFeedFilters().filters;
  const { formatRadius } = useDistanceFormat();
  const openCompose = useOpenCompose();

  if (feed.postIds.length > 0) return null;
  if (!center) return <MissingArea skeleton={<PostSkeleton />} />;
  if (!feed.query.data)
    return <QueryFallback query={feed.query} skeleton={<PostSkeleton />} />;
  return (
    <EmptyState
      icon={CalendarDays}
      title={
        category || isFollowedOnly || cell
          ? 'Nothing planned for this filter'
          : `Nothing planned within ${formatRadius(radiusKm * 1_000)} yet`
      }
      message="Holding a sale or an event? You can post it up to a week ahead."
    >
      <Button label="Post" icon={Plus} size="small" onPress={openCompose} />
      {!cell && <WidenRadiusButton />}
    </EmptyState>
  );
}

export function LaterPostsScreen() {
  const feed = useFeed({ tab: 'later', cell: useFeedFilters().filters.cell });
  const days = usePostIdsByStartDay(feed.postIds);
  // Pages are in feed order, so each one can add posts to any day.
  const pageCount = feed.query.data?.pages.length ?? 0;
  usePagePrefetch(feed.query, pageCount < MAX_PREFETCHED_PAGES);

  return (
    <Screen>
      <ScreenHeader title="Later this week" />
      <FilterChips />
      <CellFilterChip />
      <FeedList
        key={feed.searchId}
        feed={feed}
        items={days.flatMap(({ dayStartMs, postIds }) => [
          <FeedHeading
            key={dayStartMs}
            title={formatWeekdayAndDate(new Date(dayStartMs))}
          />,
          ...postIds,
        ])}
        header={<LaterPostsStatus feed={feed} />}
      />
    </Screen>
  );
}
