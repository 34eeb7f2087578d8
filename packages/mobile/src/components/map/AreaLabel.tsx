// The label of a shaded circle. It takes the tap, because a Circle cannot.

import { StyleSheet, View } from 'react-native';
import { POST_KINDS } from '../../config/postKinds';
import { useTheme } from '../../context/ThemeContext';
import {
  getGroupState,
  getTrustMix,
  type PinGroup,
} from '../../helpers/pinGroups';
import { applyOpacity } from '../../theme/colors';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { TrustDot } from './TrustDot';

interface AreaLabelProps {
  area: PinGroup;
  isSelected: boolean;
  isStacked: boolean;
}

export function AreaLabel({ area, isSelected, isStacked }: AreaLabelProps) {
  const { colors } = useTheme();
  const { pins } = area;
  const state = getGroupState(area);
  const variant = isSelected ? 'chip' : 'badge';
  const iconSize = isSelected ? 17 : 14;

  return (
    <View collapsable={false} style={styles.target}>
      <View
        style={[
          styles.label,
          isStacked ? styles.stacked : styles.wide,
          {
            backgroundColor: colors.surface,
            borderColor: applyOpacity(colors[state], isSelected ? 1 : 0.35),
            borderWidth: isSelected ? 2 : 1,
          },
        ]}
      >
        <View style={styles.row}>
          {pins.length === 1 && (
            <Icon
              icon={POST_KINDS[pins[0].category].icon}
              size={iconSize}
              color={state}
            />
          )}
          {getTrustMix(pins).map(trust => (
            <TrustDot key={trust.state} state={trust.state} size={iconSize} />
          ))}
        </View>
        <View style={styles.row}>
          <AppText
            variant={variant}
            color={state}
            isCompact
            style={isStacked && !isSelected && styles.smallText}
          >
            Approx. area
          </AppText>
          {pins.length > 1 && (
            <View style={[styles.count, { backgroundColor: colors.fill }]}>
              <AppText variant={variant} isCompact>
                {pins.length}
              </AppText>
            </View>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  label: { alignItems: 'center', paddingVertical: 3 },
  wide: {
    flexDirection: 'row',
    gap: 5,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.pill,
  },
  stacked: { paddingHorizontal: SPACING.xs, borderRadius: RADII.control },
  row: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  count: { paddingHorizontal: 5, borderRadius: RADII.pill },
  smallText: { fontSize: 11, lineHeight: 13, letterSpacing: -0.3 },
});
