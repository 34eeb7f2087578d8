// The number of posts in each trust state, beside the color and glyph of its pins.

import type { MapPin } from '@hereabouts/shared';
import { StyleSheet, View } from 'react-native';
import { formatTrustCount } from '../../../helpers/map/describePins';
import { countTrustStates } from '../../../helpers/map/pinGroups';
import { SPACING } from '../../../theme/metrics';
import { AppText } from '../../common/AppText';
import { TrustDot } from '../TrustDot';

export function TrustLegend({ pins }: { pins: MapPin[] }) {
  return (
    <View style={styles.legend}>
      {countTrustStates(pins).map(trustCount => (
        <View key={trustCount.state} style={styles.entry}>
          <TrustDot state={trustCount.state} size={16} />
          <AppText variant="meta" color="secondaryText" isCompact>
            {formatTrustCount(trustCount)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 10,
    rowGap: SPACING.xs,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
