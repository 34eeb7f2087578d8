// Initializes and updates the DeviceState of a page.

import {
  DEVICE_STORAGE_KEY,
  TOKEN_STORAGE_KEY,
} from '@hereabouts/dev/previewContract';

/** Returns the storage of a new install with `deviceState` and the token of `user`. */
export function createStorageState(baseURL, deviceState, user) {
  const localStorage = [
    { name: DEVICE_STORAGE_KEY, value: JSON.stringify(deviceState) },
  ];
  if (user) localStorage.push({ name: TOKEN_STORAGE_KEY, value: user.token });
  return {
    cookies: [],
    origins: [{ origin: new URL(baseURL).origin, localStorage }],
  };
}

/** Merges `changes` into the stored DeviceState, as the preview controls do. */
export function updateDevice(page, changes) {
  return page.evaluate(
    ([key, changedFields]) => {
      const state = JSON.parse(localStorage.getItem(key));
      localStorage.setItem(key, JSON.stringify({ ...state, ...changedFields }));
      window.dispatchEvent(new StorageEvent('storage', { key }));
    },
    [DEVICE_STORAGE_KEY, changes]
  );
}
