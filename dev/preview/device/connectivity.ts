// Makes NetInfo and HTTP requests follow `isOffline` of the device state.

import { loadDeviceState, subscribeToDeviceState } from './deviceState';

// Without `connection`, NetInfo follows the `online` and `offline` events.
Object.defineProperties(navigator, {
  connection: { value: undefined },
  onLine: {
    get: () =>
      !loadDeviceState().isOffline &&
      Reflect.get(Navigator.prototype, 'onLine', navigator),
  },
});

subscribeToDeviceState(() => {
  window.dispatchEvent(new Event(navigator.onLine ? 'online' : 'offline'));
});

// A request for this URL fails with a network error inside the browser.
const UNREACHABLE_URL = 'blob:offline';

window.XMLHttpRequest = class extends XMLHttpRequest {
  override open(method: string, url: string | URL) {
    super.open(method, navigator.onLine ? url : UNREACHABLE_URL);
  }
};
