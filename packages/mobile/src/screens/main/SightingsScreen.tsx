// The Sightings screen of the user's own lost pet post.

import PawPrint from 'lucide-react-native/icons/paw-print';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/common/EmptyState';
import { PageLayout } from '../../components/common/PageLayout';
import { QueryFallback } from '../../components/common/QueryFallback';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Skeleton } from '../../components/common/Skeleton';
import { StaleDataNotice } from '../../components/common/StaleDataNotice';
import {
  listSightings,
  SightingsMap,
} from '../../components/updates/SightingsMap';
import { useUpdates } from '../../hooks/updates/useUpdates';
import { usePagePrefetch } from '../../hooks/usePagedQuery';
import type { StackScreenProps } from '../../navigation/types';
import { SPACING } from '../../theme/metrics';

export function SightingsScreen({ route }: StackScreenProps<'Sightings'>) {
  const { post } = route.params;
  const { query, updates = [] } = useUpdates(post);
  const sightings = listSightings(updates);

  // Sorting by `seen_at` requires every page.
  usePagePrefetch(query);

  return (
    <Screen>
      <ScreenHeader title="Sightings" />
      {sightings.length > 0 ? (
        <>
          <StaleDataNotice query={query} style={styles.notice} />
          <SightingsMap post={post} sightings={sightings} />
        </>
      ) : (
        <PageLayout>
          {query.data && !query.hasNextPage ? (
            <EmptyState
              icon={PawPrint}
              title="No sightings yet"
              message="When someone taps “I saw this pet”, the place and time appear here. Share your post to reach more people."
            />
          ) : (
            <QueryFallback query={query} skeleton={<Skeleton />} />
          )}
        </PageLayout>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
});
