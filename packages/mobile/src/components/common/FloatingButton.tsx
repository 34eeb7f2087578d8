// A floating action button at the bottom right of a screen.

import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { SHADOWS } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';
import { Button } from './Button';

interface FloatingButtonProps {
  label: string;
  onPress: () => void;
}

/** The list padding that prevents the button from covering the last item. */
export const FLOATING_BUTTON_CLEARANCE = 84;

export function FloatingButton({ label, onPress }: FloatingButtonProps) {
  return (
    <Button label={label} icon={Plus} onPress={onPress} style={styles.button} />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    paddingRight: 20,
    borderRadius: RADII.pill,
    boxShadow: SHADOWS.floating,
  },
});
