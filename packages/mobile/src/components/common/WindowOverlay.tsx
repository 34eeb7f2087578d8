// Renders `children` in a portal above every screen. Touches outside them pass through.

import { Portal } from '@gorhom/portal';
import { useId, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useHiddenScreens } from '../../context/ModalOverlayContext';

interface WindowOverlayProps {
  /** Restricts screen reader focus to the overlay. */
  isModal: boolean;
  children: ReactNode;
}

export function WindowOverlay({ isModal, children }: WindowOverlayProps) {
  // The portal host renders all overlays as one list, and adds no keys.
  const key = useId();
  useHiddenScreens(isModal);

  const layer = (
    <View key={key} style={[StyleSheet.absoluteFill, styles.layer]}>
      {children}
    </View>
  );

  // On iOS a native modal screen covers the root view and its portal host.
  return (
    <Portal>
      {Platform.OS === 'ios' ? (
        <FullWindowOverlay
          key={key}
          unstable_accessibilityContainerViewIsModal={isModal}
        >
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
