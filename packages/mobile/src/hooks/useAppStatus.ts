// Whether the phone is online and whether the app is in the foreground.

import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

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
