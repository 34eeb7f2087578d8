// The city's total and legend, or its empty state.

import {
  CITY_RADIUS_M,
  type CityCell,
  type CityResponse,
} from '@hereabouts/shared';
import List from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDistanceFormat } from '../../context/PreferencesContext';
import { formatCount } from '../../helpers/format/formatText';
import { useOpenCompose } from '../../hooks/post/useOpenCompose';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { LiveBadge } from '../common/LiveBadge';
import { AreaListSheet } from './AreaListSheet';
import { ShadeLegend } from './ShadeLegend';

interface CitySummaryProps {
  city: CityResponse;
  onCellPress: (cell: CityCell) => void;
}

export function CitySummary({ city, onCellPress }: CitySummaryProps) {
  const openCompose = useOpenCompose();
  const { formatRadius } = useDistanceFormat();
  const postCount = city.cells.reduce((sum, cell) => sum + cell.post_count, 0);
  const hasPosts = postCount > 0;
  const [isListOpen, setIsListOpen] = useState(false);

  return (
    <>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" variant="heading" isCompact>
            {hasPosts ? formatCount(postCount, 'post') : 'All quiet'}
          </AppText>
          <AppText variant="meta" color="secondaryText">
            {hasPosts
              ? 'Tap an area to see its feed'
              : `No posts within ${formatRadius(CITY_RADIUS_M)} in the last 24 hours`}
          </AppText>
        </View>
        <LiveBadge />
      </View>
      {hasPosts ? (
        <>
          <ShadeLegend />
          <Button
            label="See the busiest areas"
            icon={List}
            variant="secondary"
            size="small"
            onPress={() => setIsListOpen(true)}
          />
        </>
      ) : (
        <Button
          label="Be the first to post"
          icon={Plus}
          size="small"
          onPress={openCompose}
        />
      )}
      {isListOpen && (
        <AreaListSheet
          cells={city.cells}
          onCellPress={onCellPress}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
});
