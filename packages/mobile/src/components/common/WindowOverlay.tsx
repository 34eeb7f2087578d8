// Draws its children over every screen. Touches beside them pass through.

import { Portal } from '@gorhom/portal';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface WindowOverlayProps {
  /** Keeps a screen reader inside the overlay. */
  isModal: boolean;
  children: ReactNode;
}

export function WindowOverlay({ isModal, children }: WindowOverlayProps) {
  const layer = (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>{children}</View>
  );

  // On iOS a native modal screen lies above the root view and its portal host.
  return (
    <Portal>
      {Platform.OS === 'ios' ? (
        <FullWindowOverlay unstable_accessibilityContainerViewIsModal={isModal}>
          {layer}
        </FullWindowOverlay>
      ) : (
        layer
      )}
    </Portal>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'box-none' },
});
