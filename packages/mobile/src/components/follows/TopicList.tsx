// Every topic, followed or not, in a fixed order.

import { CATEGORIES } from '@hereabouts/shared';
import { StyleSheet, View } from 'react-native';
import { useFollows } from '../../hooks/follows/useFollows';
import { SPACING } from '../../theme/metrics';
import { ListCaption } from '../common/ListCaption';
import { PageLayout } from '../common/PageLayout';
import { QueryFallback } from '../common/QueryFallback';
import { Skeleton } from '../common/Skeleton';
import { StaleDataNotice } from '../common/StaleDataNotice';
import { TILE_MARGIN, TopicTile } from './TopicTile';

export function TopicList() {
  const query = useFollows();
  const follows = query.data;
  const caption = follows?.some(follow => follow.target_type === 'topic')
    ? 'Topics you follow show under Followed in your feed, and notify you of new posts nearby.'
    : 'No topics yet. Follow one to see its posts under Followed in your feed.';

  return (
    <PageLayout>
      {follows ? (
        <View style={styles.content}>
          <ListCaption text={caption} />
          <StaleDataNotice query={query} />
          <View style={styles.grid}>
            {CATEGORIES.map(topic => (
              <TopicTile key={topic} topic={topic} />
            ))}
          </View>
        </View>
      ) : (
        <QueryFallback query={query} skeleton={<Skeleton />} />
      )}
    </PageLayout>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_MARGIN },
});
