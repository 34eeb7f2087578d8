// The label of a shaded circle: its category, trust states and post count.

import { StyleSheet, View } from 'react-native';
import { POST_KINDS } from '../../config/postKinds';
import { useTheme } from '../../context/ThemeContext';
import {
  getGroupState,
  getPrimaryPin,
  getTrustMix,
  type PinGroup,
} from '../../helpers/map/pinGroups';
import { applyOpacity } from '../../theme/colors';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { CountBadge } from './CountBadge';
import { TrustDot } from './TrustDot';

interface AreaLabelProps {
  area: PinGroup;
  isSelected: boolean;
  isCompact: boolean;
}

export function AreaLabel({ area, isSelected, isCompact }: AreaLabelProps) {
  const { colors } = useTheme();
  const { pins } = area;
  const state = getGroupState(area);
  const { category } = getPrimaryPin(area);
  const hasCount = pins.length > 1;
  const iconSize = isSelected ? 17 : 14;

  return (
    <View
      collapsable={false}
      style={[styles.target, hasCount && styles.badgeInset]}
    >
      <View
        style={[
          styles.label,
          isCompact ? styles.stacked : styles.wide,
          {
            backgroundColor: colors.surface,
            borderColor: applyOpacity(colors[state], isSelected ? 1 : 0.35),
            borderWidth: isSelected ? 2 : 1,
          },
        ]}
      >
        <View style={styles.icons}>
          <Icon
            icon={POST_KINDS[category].icon}
            size={iconSize}
            color={state}
          />
          {getTrustMix(pins).map(trust => (
            <TrustDot key={trust.state} state={trust.state} size={iconSize} />
          ))}
        </View>
        <AppText
          variant={isSelected ? 'chip' : 'badge'}
          color={state}
          allowFontScaling={false}
          style={[styles.text, isCompact && !isSelected && styles.smallText]}
        >
          {isCompact ? 'Approx.\narea' : 'Approx. area'}
        </AppText>
      </View>
      {hasCount && <CountBadge count={pins.length} />}
    </View>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  // A native marker clips its children.
  badgeInset: { padding: 9 },
  label: { alignItems: 'center', paddingVertical: 3 },
  wide: {
    flexDirection: 'row',
    gap: 5,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.pill,
  },
  stacked: { paddingHorizontal: 3, borderRadius: RADII.control },
  icons: { flexDirection: 'row', gap: 2 },
  text: { textAlign: 'center' },
  smallText: { fontSize: 10, lineHeight: 11, letterSpacing: -0.2 },
});
