// Whether the phone is online and whether the app is in the foreground.

import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';

const subscribeToOnline = (listener: () => void) =>
  onlineManager.subscribe(listener);
const subscribeToFocus = (listener: () => void) =>
  focusManager.subscribe(listener);

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnline, () =>
    onlineManager.isOnline()
  );
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());
}

/** When the app last returned to the foreground, or else when the component mounted. */
export function useForegroundTimeMs(): number {
  const [timeMs, setTimeMs] = useState(Date.now);

  useEffect(
    () =>
      focusManager.subscribe(isFocused => {
        if (isFocused) setTimeMs(Date.now());
      }),
    []
  );

  return timeMs;
}
