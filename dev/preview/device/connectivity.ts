// The network stand-in: follows `isOffline` of the device state, and fails HTTP
// requests while it is set.

import { loadDeviceState, subscribeToDeviceState } from './deviceState';

// A request for this URL fails with a network error inside the browser.
const UNREACHABLE_URL = 'blob:offline';

window.XMLHttpRequest = class extends XMLHttpRequest {
  override open(method: string, url: string | URL) {
    super.open(method, loadDeviceState().isOffline ? UNREACHABLE_URL : url);
  }
};

/** Reports navigator.onLine and isOffline. Returns the unsubscribe function. */
export function watchConnection(
  listener: (isConnected: boolean) => void
): () => void {
  const reportState = () =>
    listener(navigator.onLine && !loadDeviceState().isOffline);
  reportState();

  const unsubscribe = subscribeToDeviceState(reportState);
  window.addEventListener('online', reportState);
  window.addEventListener('offline', reportState);
  return () => {
    unsubscribe();
    window.removeEventListener('online', reportState);
    window.removeEventListener('offline', reportState);
  };
}
