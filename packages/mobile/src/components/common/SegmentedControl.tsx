// A row of mutually exclusive tabs.

import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { SHADOWS } from '../../theme/colors';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  options,
  selectedValue,
  onChange,
  style,
}: SegmentedControlProps<Value>) {
  const { colors } = useTheme();

  return (
    <View
      role="tablist"
      style={[styles.track, { backgroundColor: colors.fill }, style]}
    >
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(value)}
            style={styles.target}
          >
            <View
              style={[
                styles.segment,
                isSelected && {
                  backgroundColor: colors.raised,
                  boxShadow: SHADOWS.card,
                },
              ]}
            >
              <AppText
                variant="chip"
                color={isSelected ? 'text' : 'secondaryText'}
                isCompact
              >
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADII.control },
  target: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control - 3,
  },
});
