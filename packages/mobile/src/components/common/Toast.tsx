// Renders a toast at the top of the window, where the keyboard cannot cover it.

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFeedback, type ToastMessage } from '../../context/FeedbackContext';
import { useTheme } from '../../context/ThemeContext';
import { SHADOWS } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { WindowOverlay } from './WindowOverlay';

const TOAST_DURATION_MS = 4_000;

export function Toast({ toast }: { toast: ToastMessage }) {
  const { colors } = useTheme();
  const { hideToast } = useFeedback();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(
      [toast.text, toast.detail].filter(Boolean).join('. ')
    );
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [hideToast, toast]);

  return (
    <WindowOverlay isModal={false}>
      <Animated.View
        role="alert"
        entering={FadeInUp}
        style={[
          styles.toast,
          { marginTop: insets.top + SPACING.sm, backgroundColor: colors.text },
        ]}
      >
        <Icon
          icon={toast.isError ? CircleAlert : CircleCheck}
          size={18}
          color="background"
        />
        <View style={styles.text}>
          <AppText variant="label" color="background">
            {toast.text}
          </AppText>
          {toast.detail !== undefined && (
            <AppText variant="secondary" color="background">
              {toast.detail}
            </AppText>
          )}
        </View>
      </Animated.View>
    </WindowOverlay>
  );
}

const styles = StyleSheet.create({
  toast: {
    pointerEvents: 'none',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: SPACING.sm,
    maxWidth: '92%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.sheet,
    boxShadow: SHADOWS.floating,
  },
  text: { flexShrink: 1 },
});
