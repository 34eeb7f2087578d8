// A pill-shaped filter or option. Its touch target is taller than the pill.

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  accessibilityLabel?: string;
  /** A selected chip is inverted, so its icons need the `background` color. */
  isSelected?: boolean;
  isDisabled?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  accessibilityLabel = label,
  isSelected = false,
  isDisabled = false,
  leading,
  trailing,
}: ChipProps) {
  const { colors } = useTheme();
  const pillColors = isSelected
    ? { backgroundColor: colors.text, borderColor: colors.text }
    : { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, pillColors]}>
        {leading}
        <AppText
          variant="chip"
          color={isSelected ? 'background' : 'text'}
          isCompact
        >
          {label}
        </AppText>
        {trailing}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 34,
    paddingHorizontal: 13,
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
});
