// Hooks that subscribe to react-query's online and focus state.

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

/** Returns the time of the last return to the foreground since mounting, or 0. */
export function useForegroundTimeMs(): number {
  const [timeMs, setTimeMs] = useState(0);

  useEffect(
    () =>
      focusManager.subscribe(isFocused => {
        if (isFocused) setTimeMs(Date.now());
      }),
    []
  );

  return timeMs;
}
