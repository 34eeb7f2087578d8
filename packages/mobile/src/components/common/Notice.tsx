// A tinted inline message with an optional action.

import type { LucideIcon } from 'lucide-react-native';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { Tone } from '../../theme/colors';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface NoticeProps {
  icon: LucideIcon;
  message: string;
  /** A second line under `message`. */
  detail?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

/** Below this message width, the action wraps to the next line. */
const MIN_MESSAGE_WIDTH = 110;

export function Notice({
  icon,
  message,
  detail,
  tone = 'warning',
  action,
  style,
}: NoticeProps) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();

  return (
    <View
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }, style]}
    >
      <Icon icon={icon} size={17} color={tone} />
      <View style={styles.content}>
        <View
          style={[styles.message, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}
        >
          <AppText variant="meta" color={tone}>
            {message}
          </AppText>
          {detail !== undefined && (
            <AppText variant="meta" color={tone} style={styles.detail}>
              {detail}
            </AppText>
          )}
        </View>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <AppText
              variant="chip"
              color={tone}
              isCompact
              style={styles.actionLabel}
            >
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: 10 },
  detail: { fontWeight: '400' },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
