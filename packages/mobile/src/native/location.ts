// Reads the device position while the app is in use.

import {
  MAX_POSITION_ACCURACY_M,
  MAX_POSITION_AGE_MS,
} from '@hereabouts/shared';
import {
  LocationError,
  POSITION_TIMEOUT_MS,
  type LocationService,
  type PositionFix,
} from '../services/deviceServices';
import {
  checkLocationPermission,
  requestLocationPermission,
  type LocationPermission,
} from './locationPermission';
import {
  MAX_APPROXIMATE_POSITION_AGE_MS,
  subscribeToPosition,
} from './positionWatch';

/** A watch starts with the system's cached fix, which can be hours old. */
function isCurrentFix(fix: PositionFix): boolean {
  const maxAgeMs =
    fix.accuracyM > MAX_POSITION_ACCURACY_M
      ? MAX_APPROXIMATE_POSITION_AGE_MS
      : MAX_POSITION_AGE_MS;
  return Date.now() - fix.timestampMs <= maxAgeMs;
}

/**
 * Takes the first current fix of the watch. The library's getCurrentPosition
 * stops a running watch on iOS and ignores `timeout` with Play services.
 */
function readPosition(permission: LocationPermission): Promise<PositionFix> {
  if (permission.status !== 'granted') {
    return Promise.reject(new LocationError(permission.status));
  }
  return new Promise((resolve, reject) => {
    let lastError = new LocationError('timeout');
    const timer = setTimeout(failRead, POSITION_TIMEOUT_MS);
    const unsubscribe = subscribeToPosition(permission, {
      onFix: fix => {
        if (!isCurrentFix(fix)) return;
        stopRead();
        resolve(fix);
      },
      onError: error => {
        lastError = error;
        // Both systems report `unavailable` while they are still searching.
        if (error.failure !== 'unavailable') failRead();
      },
    });

    function stopRead() {
      clearTimeout(timer);
      unsubscribe();
    }

    function failRead() {
      stopRead();
      reject(lastError);
    }
  });
}

export const location: LocationService = {
  // The timeout starts once the user has answered the prompt.
  requestPosition: async () => readPosition(await requestLocationPermission()),

  getPosition: async () => readPosition(await checkLocationPermission()),

  watchPosition: (onFix, onError) => {
    let isStopped = false;
    let unsubscribe: (() => void) | undefined;

    void checkLocationPermission().then(permission => {
      if (isStopped) return;
      if (permission.status !== 'granted') {
        onError(new LocationError(permission.status));
        return;
      }
      unsubscribe = subscribeToPosition(permission, {
        onFix: fix => {
          if (isCurrentFix(fix)) onFix(fix);
        },
        onError,
      });
    });

    return () => {
      isStopped = true;
      unsubscribe?.();
    };
  },
};
