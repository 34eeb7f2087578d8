// A round icon button, for headers and over maps and photos.

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { SHADOWS, type ColorName } from '../../theme/colors';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface RoundButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: 'plain' | 'surface' | 'floating';
  color?: ColorName;
  isDisabled?: boolean;
}

export function RoundButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'surface',
  color,
  isDisabled,
}: RoundButtonProps) {
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant !== 'plain' && { backgroundColor: colors.surface },
        variant === 'floating' && styles.floating,
      ]}
    >
      <Icon icon={icon} color={color} strokeWidth={2.2} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  floating: { boxShadow: SHADOWS.floating },
});
