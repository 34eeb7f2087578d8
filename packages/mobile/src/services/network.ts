// Tells react-query whether the phone is online and the app in the foreground.

import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

export function watchConnectivity(apiBaseUrl: string): void {
  // The default check would contact Google.
  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl}/health`,
    reachabilityTest: response => Promise.resolve(response.ok),
    useNativeReachability: false,
  });
  // Null means not known yet, which is no reason for an offline banner.
  onlineManager.setEventListener(setOnline =>
    NetInfo.addEventListener(state =>
      setOnline(
        state.isConnected !== false && state.isInternetReachable !== false
      )
    )
  );
}

export function watchAppState(): void {
  focusManager.setEventListener(setFocused => {
    // iOS reports 'inactive' under its permission prompts and the share sheet.
    const subscription = AppState.addEventListener('change', state =>
      setFocused(state !== 'background')
    );
    return () => subscription.remove();
  });
}
