// Hides the screens from TalkBack while a modal overlay is open. On iOS,
// FullWindowOverlay hides them from VoiceOver.

import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactNode,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';

const ModalOverlayContext = createContext<
  ((update: (overlayCount: number) => number) => void) | null
>(null);

export function useHiddenScreens(isEnabled: boolean): void {
  const setOverlayCount = useContext(ModalOverlayContext);

  useEffect(() => {
    if (!isEnabled || !setOverlayCount) return undefined;
    setOverlayCount(count => count + 1);
    return () => setOverlayCount(count => count - 1);
  }, [isEnabled, setOverlayCount]);
}

export function ModalOverlayProvider({ children }: { children: ReactNode }) {
  const [overlayCount, setOverlayCount] = useState(0);

  return (
    <ModalOverlayContext value={setOverlayCount}>
      {/* Not collapsable, because flattening would reparent the native screens. */}
      <View
        collapsable={false}
        aria-hidden={Platform.OS === 'android' && overlayCount > 0}
        style={styles.screens}
      >
        {children}
      </View>
    </ModalOverlayContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
