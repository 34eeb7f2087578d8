// Loads the location adapter on mocked libraries. Importing this file resets them
// before each test.

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(),
  clearWatch: jest.fn(),
}));
jest.mock('react-native-permissions', () => ({
  PERMISSIONS: {
    IOS: { LOCATION_WHEN_IN_USE: 'whenInUse' },
    ANDROID: { ACCESS_FINE_LOCATION: 'fine', ACCESS_COARSE_LOCATION: 'coarse' },
  },
  checkLocationAccuracy: jest.fn(async () => 'full'),
  checkMultiple: jest.fn(),
  requestMultiple: jest.fn(),
}));

export const POSITION = { lat: 41.908, lng: -87.677 };
export const nativeWatches = new Set();
export let Geolocation, Platform, location;
export let checkLocationAccuracy, checkMultiple, requestMultiple;

/** Emits a fix after the adapter's permission check has resolved. */
export async function emitFix({
  ageMs = 0,
  accuracy = 30,
  mocked = false,
} = {}) {
  await jest.advanceTimersByTimeAsync(0);
  const coords = { latitude: POSITION.lat, longitude: POSITION.lng, accuracy };
  nativeWatches.forEach(watch =>
    watch.onFix({ coords, timestamp: Date.now() - ageMs, mocked })
  );
}

export async function emitError(name) {
  await jest.advanceTimersByTimeAsync(0);
  const codes = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2 };
  nativeWatches.forEach(watch =>
    watch.onError({ ...codes, code: codes[name] })
  );
}

export function getFailure(read) {
  return read.catch(error => error.failure);
}

export async function startWatch() {
  const listeners = { onFix: jest.fn(), onError: jest.fn() };
  const stopWatch = location.watchPosition(listeners.onFix, listeners.onError);
  await jest.advanceTimersByTimeAsync(0);
  return { ...listeners, stopWatch };
}

// The adapter has module state, so each test reloads it.
beforeEach(() => {
  jest.resetModules();
  Geolocation = require('@react-native-community/geolocation');
  ({ Platform } = require('react-native'));
  ({
    checkLocationAccuracy,
    checkMultiple,
    requestMultiple,
  } = require('react-native-permissions'));
  ({ location } = require('../../native/location'));

  jest.useFakeTimers();
  nativeWatches.clear();
  Platform.OS = 'ios';
  checkMultiple.mockResolvedValue({ whenInUse: 'granted' });
  Geolocation.watchPosition.mockImplementation((onFix, onError) => {
    const watch = { onFix, onError };
    nativeWatches.add(watch);
    return watch;
  });
  Geolocation.clearWatch.mockImplementation(watch =>
    nativeWatches.delete(watch)
  );
});

afterEach(() => {
  jest.useRealTimers();
});
