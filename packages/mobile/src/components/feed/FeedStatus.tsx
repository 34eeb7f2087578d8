// The feed list's header: the location notice, the safety row, and the loading, error and empty states.

import { StyleSheet, View } from 'react-native';
import { useFeedFilters } from '../../context/FeedFilterContext';
import { useLocation } from '../../context/LocationContext';
import { useSearchArea } from '../../context/SearchAreaContext';
import type { Feed } from '../../hooks/feed/useFeed';
import { LocationNotice } from '../area/LocationNotice';
import { MissingArea } from '../area/MissingArea';
import { EmptyCell } from '../city/EmptyCell';
import { QueryFallback } from '../common/QueryFallback';
import { SafetyAlertRow } from '../notifications/SafetyAlertRow';
import { PostSkeleton } from '../post/PostSkeleton';
import { EmptyFeed } from './EmptyFeed';

export function FeedStatus({ feed }: { feed: Feed }) {
  const { center } = useSearchArea();
  const { failure } = useLocation();
  const { filters } = useFeedFilters();
  const hasPosts = feed.postIds.length > 0;

  function renderEmptyList() {
    if (!feed.query.data && feed.nearestPostIds.length > 0) return null;
    if (!feed.query.data)
      return <QueryFallback query={feed.query} skeleton={<PostSkeleton />} />;
    if (filters.cell && center)
      return <EmptyCell h3Cell={filters.cell} center={center} />;
    return <EmptyFeed />;
  }

  if (!center)
    return (
      <MissingArea
        isCompact={hasPosts}
        skeleton={!hasPosts && <PostSkeleton />}
      />
    );
  return (
    <>
      {failure && (
        <View style={styles.notice}>
          <LocationNotice />
        </View>
      )}
      <SafetyAlertRow />
      {!hasPosts && renderEmptyList()}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: 10 },
});
