// A field's value as a button that opens its picker.

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface ValueButtonProps {
  label: string;
  text: string;
  isPlaceholder?: boolean;
  onPress: () => void;
}

export function ValueButton({
  label,
  text,
  isPlaceholder = false,
  onPress,
}: ValueButtonProps) {
  return (
    <Touchable
      aria-label={`${label}, ${text}`}
      onPress={onPress}
      style={styles.button}
    >
      <AppText
        color={isPlaceholder ? 'secondaryText' : 'text'}
        style={styles.text}
      >
        {text}
      </AppText>
      <Icon icon={ChevronRight} size={18} color="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  text: { flex: 1, paddingVertical: 11 },
});
