// Shows that the feed is filtered to a City pulse cell, and clears that filter.

import Hexagon from 'lucide-react-native/icons/hexagon';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { useFeedFilters } from '../../context/FeedFilterContext';
import { SPACING } from '../../theme/metrics';
import { Chip } from '../common/Chip';
import { Icon } from '../common/Icon';

export function CellFilterChip() {
  const { filters, updateFilters } = useFeedFilters();
  if (!filters.cell) return null;

  return (
    <View style={styles.row}>
      <Chip
        label="Area from City pulse"
        accessibilityLabel="Clear the area from City pulse"
        isSelected
        leading={<Icon icon={Hexagon} size={15} color="background" />}
        trailing={<Icon icon={X} size={15} color="background" />}
        onPress={() => updateFilters({ cell: null })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: SPACING.lg },
});
