// The app's only native position watch, shared by all subscribers. The library
// ignores the options of a second watch and can give two watches the same id.

import { MAX_POSITION_AGE_MS, MINUTE_MS } from '@hereabouts/shared';
import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { LocationError, type PositionFix } from '../services/deviceServices';
import type { LocationPermission } from './locationPermission';

/** Both systems recompute an approximate position only a few times an hour. */
export const MAX_APPROXIMATE_POSITION_AGE_MS = 20 * MINUTE_MS;
const ANDROID_UPDATE_INTERVAL_MS = 5_000;

interface Subscriber {
  onFix: (fix: PositionFix) => void;
  onError: (error: LocationError) => void;
}

const subscribers = new Set<Subscriber>();
let watch: { id: number; hasReported: boolean } | null = null;

function notifySubscribers(notify: (subscriber: Subscriber) => void) {
  if (watch) watch.hasReported = true;
  subscribers.forEach(notify);
}

/** The native modules send `mocked`, which the library's types omit. */
function publishFix({
  coords,
  timestamp,
  mocked,
}: GeolocationResponse & { mocked?: boolean }) {
  const fix = {
    position: { lat: coords.latitude, lng: coords.longitude },
    accuracyM: coords.accuracy,
    timestampMs: timestamp,
    // iOS sets `mocked` for every fix in the Simulator.
    isMocked: Platform.OS === 'android' && mocked === true,
  };
  notifySubscribers(subscriber => subscriber.onFix(fix));
}

function publishError({ code, PERMISSION_DENIED }: GeolocationError) {
  const error = new LocationError(
    code === PERMISSION_DENIED ? 'blocked' : 'unavailable'
  );
  notifySubscribers(subscriber => subscriber.onError(error));
}

function startWatch({ isPrecise }: LocationPermission) {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // The default provider uses GPS alone, which finds no position indoors.
    locationProvider: 'playServices',
  });
  const id = Geolocation.watchPosition(publishFix, publishError, {
    // Low accuracy is 100 m on iOS, which suffices, but 10 km on Android.
    enableHighAccuracy: isPrecise && Platform.OS === 'android',
    maximumAge: isPrecise
      ? MAX_POSITION_AGE_MS
      : MAX_APPROXIMATE_POSITION_AGE_MS,
    // A filter would suppress the current fix that follows a cached one.
    distanceFilter: 0,
    interval: ANDROID_UPDATE_INTERVAL_MS,
  });
  watch = { id, hasReported: false };
}

function stopWatch() {
  if (watch) Geolocation.clearWatch(watch.id);
  watch = null;
}

/** Returns the unsubscribe function. The watch stops when no subscriber remains. */
export function subscribeToPosition(
  permission: LocationPermission,
  subscriber: Subscriber
): () => void {
  subscribers.add(subscriber);
  // A stationary phone may not report again unless the watch is restarted.
  if (!watch || watch.hasReported) {
    stopWatch();
    startWatch(permission);
  }
  return () => {
    subscribers.delete(subscriber);
    if (subscribers.size === 0) stopWatch();
  };
}
