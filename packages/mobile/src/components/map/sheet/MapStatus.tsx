// The sheet's loading, error and empty states.

import { StyleSheet, View } from 'react-native';
import { useSearchArea } from '../../../context/SearchAreaContext';
import type { PostMap } from '../../../hooks/map/usePostMap';
import { SPACING } from '../../../theme/metrics';
import { MissingArea } from '../../area/MissingArea';
import { QueryFallback } from '../../common/QueryFallback';
import { EmptyMap } from './EmptyMap';
import { LoadingSummary } from './LoadingSummary';

export function MapStatus({ query }: Pick<PostMap, 'query'>) {
  const { center } = useSearchArea();

  function renderStatus() {
    if (!center)
      return (
        <MissingArea
          isCompact
          skeleton={<LoadingSummary title="Finding your position…" />}
        />
      );
    if (query.data) return <EmptyMap />;
    return (
      <QueryFallback
        query={query}
        skeleton={<LoadingSummary title="Looking for posts…" />}
      />
    );
  }

  return <View style={styles.container}>{renderStatus()}</View>;
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg, paddingBottom: 14 },
});
