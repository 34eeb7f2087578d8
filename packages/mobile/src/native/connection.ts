// Watches NetInfo's isConnected. isInternetReachable is not used: on Android it
// always reports the system's own check, which can fail on a network that
// reaches the API.

import NetInfo from '@react-native-community/netinfo';

/** Returns the unsubscribe function. An unknown state is reported as connected. */
export function watchConnection(
  listener: (isConnected: boolean) => void
): () => void {
  // The library's reachability check would contact Google.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) =>
    listener(isConnected !== false)
  );
}
