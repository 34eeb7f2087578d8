// A floating action button at the bottom right of a screen.

import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { SHADOWS } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';
import { Button } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface FloatingButtonProps {
  label: string;
  /** Covers less of a list whose cards have buttons at the right edge. */
  isIconOnly?: boolean;
  onPress: () => void;
}

/** The list padding that prevents the button from covering the last item. */
export const FLOATING_BUTTON_CLEARANCE = 84;

export function FloatingButton({
  label,
  isIconOnly,
  onPress,
}: FloatingButtonProps) {
  const { colors } = useTheme();

  return isIconOnly ? (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles.iconOnly,
        { backgroundColor: colors.primary },
      ]}
    >
      <Icon icon={Plus} size={24} color="onPrimary" strokeWidth={2.4} />
    </Touchable>
  ) : (
    <Button
      label={label}
      icon={Plus}
      onPress={onPress}
      style={[styles.button, styles.labeled]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    borderRadius: RADII.pill,
    boxShadow: SHADOWS.floating,
  },
  iconOnly: { right: SPACING.md, bottom: SPACING.md, padding: SPACING.md },
  labeled: { right: SPACING.lg, bottom: SPACING.lg, paddingRight: 20 },
});
