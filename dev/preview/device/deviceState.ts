// The simulated device's settings, stored in localStorage. Its `storage` events notify
// the app's iframe of changes by the preview controls.

import {
  DEMO_CENTER,
  DEVICE_STORAGE_KEY,
  type DeviceState,
} from '../../previewContract';

const DEFAULT_STATE: DeviceState = {
  position: DEMO_CENTER,
  accuracyM: 10,
  permission: 'granted',
  isOffline: false,
  colorScheme: null,
};

export function loadDeviceState(): DeviceState {
  const json = localStorage.getItem(DEVICE_STORAGE_KEY) ?? '{}';
  return { ...DEFAULT_STATE, ...(JSON.parse(json) as Partial<DeviceState>) };
}

export function saveDeviceState(state: DeviceState): void {
  localStorage.setItem(DEVICE_STORAGE_KEY, JSON.stringify(state));
}

/** Returns the unsubscribe function. */
export function subscribeToDeviceState(
  listener: (state: DeviceState) => void
): () => void {
  function handleStorage(event: StorageEvent) {
    if (event.key === DEVICE_STORAGE_KEY) listener(loadDeviceState());
  }
  window.addEventListener('storage', handleStorage);
  return () => window.removeEventListener('storage', handleStorage);
}
