// The feed list's header: the location notice, the safety row, and the loading, error and empty states.

import Hexagon from 'lucide-react-native/icons/hexagon';
import { StyleSheet, View } from 'react-native';
import { useFeedFilters } from '../../context/FeedFilterContext';
import { useLocation } from '../../context/LocationContext';
import { useSearchArea } from '../../context/SearchAreaContext';
import type { Feed } from '../../hooks/feed/useFeed';
import { LocationNotice } from '../area/LocationNotice';
import { MissingArea } from '../area/MissingArea';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { QueryFallback } from '../common/QueryFallback';
import { SafetyAlertRow } from '../notifications/SafetyAlertRow';
import { PostSkeleton } from '../post/PostSkeleton';
import { EmptyFeed } from './EmptyFeed';

export function FeedStatus({ feed }: { feed: Feed }) {
  const { center } = useSearchArea();
  const { failure } = useLocation();
  const { filters, updateFilters } = useFeedFilters();
  const hasPosts = feed.postIds.length > 0;

  function renderEmptyList() {
    if (!feed.query.data && feed.nearestPostIds.length > 0) return null;
    if (!feed.query.data)
      return <QueryFallback query={feed.query} skeleton={<PostSkeleton />} />;
    if (!filters.cell) return <EmptyFeed />;
    return (
      <EmptyState
        icon={Hexagon}
        title="Nothing on in this area"
        message="City pulse counts the last 24 hours. The posts here have ended, or are under another tab or filter."
      >
        <Button
          label="Show all nearby"
          size="small"
          onPress={() => updateFilters({ cell: null })}
        />
      </EmptyState>
    );
  }

  if (!center) return <MissingArea skeleton={!hasPosts && <PostSkeleton />} />;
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
