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

function isCoarseFix(fix: PositionFix): boolean {
  return fix.accuracyM > MAX_POSITION_ACCURACY_M;
}

/** A watch starts with the system's cached fix, which can be hours old. */
function isCurrentFix(fix: PositionFix): boolean {
  const maxAgeMs = isCoarseFix(fix)
    ? MAX_APPROXIMATE_POSITION_AGE_MS
    : MAX_POSITION_AGE_MS;
  return Date.now() - fix.timestampMs <= maxAgeMs;
}

/**
 * Resolves with the first current fix that is as accurate as `permission` allows,
 * or at the timeout with the last coarse one. The library's getCurrentPosition
 * stops a running watch on iOS and ignores `timeout` with Play services.
 */
function readPosition(permission: LocationPermission): Promise<PositionFix> {
  if (permission.status !== 'granted') {
    return Promise.reject(new LocationError(permission.status));
  }
  return new Promise((resolve, reject) => {
    let lastError = new LocationError('timeout');
    let coarseFix: PositionFix | undefined;
    const timer = setTimeout(() => {
      if (coarseFix) completeRead({ ...coarseFix, isSignalWeak: true });
      else failRead();
    }, POSITION_TIMEOUT_MS);
    const unsubscribe = subscribeToPosition(permission, {
      onFix: fix => {
        if (!isCurrentFix(fix)) return;
        if (permission.isPrecise && isCoarseFix(fix)) coarseFix = fix;
        else completeRead(fix);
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

    function completeRead(fix: PositionFix) {
      stopRead();
      resolve(fix);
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
