// A modal bottom sheet that is open while mounted. It renders through a portal,
// so its children have the app's contexts but not their screen's route.

import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { useBackButton } from '../../hooks/useBackButton';
import { RADII, SPACING } from '../../theme/metrics';
import { AppText } from './AppText';
import { WindowOverlay } from './WindowOverlay';

interface SheetProps {
  title: string;
  message?: string;
  /** False if `children` handle vertical gestures. The handle stays draggable. */
  isContentDraggable?: boolean;
  onClose: () => void;
  children: ReactNode;
}

// Not accessible: a screen reader taps the backdrop's center, which the sheet
// can cover.
function renderBackdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
    />
  );
}

export function Sheet({
  title,
  message,
  isContentDraggable = true,
  onClose,
  children,
}: SheetProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  useBackButton(onClose);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <WindowOverlay isModal>
      <BottomSheet
        accessible={false}
        enablePanDownToClose
        enableContentPanningGesture={isContentDraggable}
        topInset={insets.top + SPACING.lg}
        onClose={onClose}
        backdropComponent={renderBackdrop}
        backgroundStyle={[
          styles.background,
          { backgroundColor: colors.surface },
        ]}
        handleIndicatorStyle={{ backgroundColor: colors.switchTrack }}
      >
        <BottomSheetScrollView>
          <View
            role="dialog"
            aria-label={title}
            onAccessibilityEscape={onClose}
            style={[
              styles.content,
              { paddingBottom: insets.bottom + SPACING.md },
            ]}
          >
            <View style={styles.heading}>
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
              {message !== undefined && (
                <AppText color="secondaryText">{message}</AppText>
              )}
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </WindowOverlay>
  );
}

const styles = StyleSheet.create({
  background: { borderRadius: RADII.sheet },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  heading: { gap: SPACING.xs, marginBottom: SPACING.sm },
});
