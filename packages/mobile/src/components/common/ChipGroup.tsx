// A wrapping radio or checkbox group of Chips.

import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { Chip } from './Chip';

interface ChipGroupProps<Value> {
  label: string;
  /** The [value, label] pairs, in display order. */
  options: [Value, string][];
  isMultiple?: boolean;
  isSelected: (value: Value) => boolean;
  onPress: (value: Value) => void;
}

export function ChipGroup<Value extends string | number>({
  label,
  options,
  isMultiple = false,
  isSelected,
  onPress,
}: ChipGroupProps<Value>) {
  return (
    <View
      role={isMultiple ? 'group' : 'radiogroup'}
      aria-label={label}
      style={styles.group}
    >
      {options.map(([value, optionLabel]) => (
        <Chip
          key={value}
          label={optionLabel}
          role={isMultiple ? 'checkbox' : 'radio'}
          isSelected={isSelected(value)}
          onPress={() => onPress(value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    paddingBottom: SPACING.xs,
  },
});
