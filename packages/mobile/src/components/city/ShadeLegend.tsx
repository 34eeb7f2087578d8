// The shades of City pulse, each over the post count at which it starts.

import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { CELL_SHADES } from '../../helpers/map/cityCells';
import { applyOpacity } from '../../theme/colors';
import { RADII } from '../../theme/metrics';
import { AppText } from '../common/AppText';

export function ShadeLegend() {
  const { colors } = useTheme();

  return (
    <View
      accessible
      aria-label="Areas with more posts have a stronger shade"
      style={styles.legend}
    >
      {CELL_SHADES.map(({ minPostCount, opacity }) => (
        <View key={minPostCount} style={styles.shade}>
          <View
            style={[
              styles.swatch,
              { backgroundColor: applyOpacity(colors.primary, opacity) },
            ]}
          />
          <AppText variant="badge" color="secondaryText" isCompact>
            {minPostCount === 1 ? '1 post' : `${minPostCount}+`}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', gap: 3 },
  shade: { flex: 1, gap: 3 },
  swatch: { height: 8, borderRadius: RADII.pill },
});
