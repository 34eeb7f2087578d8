// Sets up and changes the simulated phone that a page runs the app on.

import {
  DEVICE_STORAGE_KEY,
  TOKEN_STORAGE_KEY,
} from '@hereabouts/dev/previewContract';

/** A new install with the given device state and, with `user`, a session. */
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

/** Changes fields of DeviceState, as the controls beside the phone frame do. */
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
