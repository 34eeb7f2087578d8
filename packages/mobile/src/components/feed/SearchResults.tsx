// The towns and the posts that match a search text. The feed's tab and filters do not apply.

import { matchesText } from '@hereabouts/shared';
import SearchX from 'lucide-react-native/icons/search-x';
import { StyleSheet, View } from 'react-native';
import { useDistanceFormat } from '../../context/PreferencesContext';
import { useSearchArea } from '../../context/SearchAreaContext';
import { useAreaSelection } from '../../hooks/area/useAreaSelection';
import { usePlaceSearch } from '../../hooks/area/usePlaces';
import { useFeed } from '../../hooks/feed/useFeed';
import { SPACING } from '../../theme/metrics';
import { MissingArea } from '../area/MissingArea';
import { PlaceSection } from '../area/PlaceResults';
import { WidenRadiusButton } from '../area/WidenRadiusButton';
import { AppText } from '../common/AppText';
import { EmptyState } from '../common/EmptyState';
import { QueryFallback } from '../common/QueryFallback';
import { PostSkeleton } from '../post/PostSkeleton';
import { FeedList } from './FeedList';

const MAX_PLACES_ABOVE_POSTS = 2;

export function SearchResults({ searchText }: { searchText: string }) {
  const { center, radiusKm } = useSearchArea();
  const radius = useDistanceFormat().formatRadius(radiusKm * 1_000);
  const { selectPlace } = useAreaSelection();
  const allPlaces = usePlaceSearch(searchText).data ?? [];
  const feed = useFeed({
    searchText,
    tab: 'all',
    category: null,
    isFollowedOnly: false,
  });
  const hasPosts = feed.postIds.length > 0;
  // GET /places tolerates typos, but "Taos" must not precede the posts for "tacos".
  const places = hasPosts
    ? allPlaces
        .filter(({ name }) => matchesText({ title: name }, searchText))
        .slice(0, MAX_PLACES_ABOVE_POSTS)
    : allPlaces;

  function renderPostStatus() {
    if (!center) return <MissingArea skeleton={<PostSkeleton />} />;
    if (hasPosts)
      return (
        <AppText
          role="heading"
          variant="chip"
          color="secondaryText"
          style={styles.heading}
        >
          Posts within {radius}
        </AppText>
      );
    if (!feed.query.data)
      return <QueryFallback query={feed.query} skeleton={<PostSkeleton />} />;
    return (
      <EmptyState
        icon={SearchX}
        title={`No matching posts within ${radius}`}
        message="Check the spelling, or try fewer words. Posts that have ended aren’t listed."
      >
        <WidenRadiusButton />
      </EmptyState>
    );
  }

  return (
    <FeedList
      key={feed.searchId}
      feed={feed}
      header={
        <View style={styles.header}>
          {places.length > 0 && (
            <PlaceSection places={places} onSelect={selectPlace} />
          )}
          {renderPostStatus()}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.lg, paddingVertical: SPACING.sm },
  heading: { paddingHorizontal: SPACING.xs },
});
