// Keeps TalkBack out of the screens under a modal overlay. On iOS the overlay
// does that by itself.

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
      {/* Never flattened, so that the native screens keep their parent. */}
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
