// Whether the phone has a network connection. NetInfo's isInternetReachable is
// not used: on Android it reports the system's own check, whatever the
// configuration, and that can fail on a network that reaches our server.

import NetInfo from '@react-native-community/netinfo';

/** Returns the unsubscriber. An unknown state counts as connected. */
export function watchConnection(
  listener: (isConnected: boolean) => void
): () => void {
  // The library's reachability check would contact Google.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) =>
    listener(isConnected !== false)
  );
}
