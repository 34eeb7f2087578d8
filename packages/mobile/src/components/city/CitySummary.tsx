// The city's total and legend, or what to do where nothing has been posted.

import {
  CITY_RADIUS_M,
  type CityCell,
  type CityResponse,
} from '@hereabouts/shared';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { useDistanceFormat } from '../../context/PreferencesContext';
import { formatCount } from '../../helpers/format/formatText';
import { useOpenCompose } from '../../hooks/post/useOpenCompose';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { LiveBadge } from '../common/LiveBadge';
import { ShadeLegend } from './ShadeLegend';

interface CitySummaryProps {
  city: CityResponse;
  onCellPress: (cell: CityCell) => void;
}

export function CitySummary({ city, onCellPress }: CitySummaryProps) {
  const openCompose = useOpenCompose();
  const { formatRadius } = useDistanceFormat();
  const postCount = city.cells.reduce((sum, cell) => sum + cell.post_count, 0);
  const [busiestCell] = [...city.cells].sort(
    (first, second) => second.post_count - first.post_count
  );

  return (
    <>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" variant="heading" isCompact>
            {busiestCell ? formatCount(postCount, 'post') : 'All quiet'}
          </AppText>
          <AppText variant="meta" color="secondaryText">
            {busiestCell
              ? 'Tap an area to see its feed'
              : `No posts within ${formatRadius(CITY_RADIUS_M)} in the last 24 hours`}
          </AppText>
        </View>
        <LiveBadge />
      </View>
      {busiestCell ? (
        <>
          <ShadeLegend />
          {/* Also the way in for a screen reader, which cannot reach polygons. */}
          <Button
            label="See the busiest area"
            variant="secondary"
            size="small"
            onPress={() => onCellPress(busiestCell)}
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
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
});
