// The tab, radius and filters, floating over the top of the map.

import {
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SHADOWS } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { RadiusChip } from '../area/RadiusChip';
import { FeedTabs } from '../feed/FeedTabs';
import { FilterChips } from '../feed/FilterChips';

/** Below it, a radius chip beside the tabs would cut off their labels. */
const MIN_SINGLE_ROW_WIDTH = 350;

export function MapFilters({ onLayout }: Pick<ViewProps, 'onLayout'>) {
  const insets = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_SINGLE_ROW_WIDTH;

  return (
    <View onLayout={onLayout} style={{ paddingTop: insets.top + SPACING.sm }}>
      <View style={styles.tabRow}>
        <FeedTabs style={styles.tabs} />
        {!isNarrow && <RadiusChip />}
      </View>
      <View style={[styles.chipRow, isNarrow && styles.indented]}>
        {isNarrow && <RadiusChip />}
        <View style={styles.filters}>
          <FilterChips />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tabRow: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  tabs: { flex: 1, boxShadow: SHADOWS.floating },
  chipRow: { flexDirection: 'row' },
  indented: { paddingLeft: SPACING.lg },
  filters: { flex: 1 },
});
