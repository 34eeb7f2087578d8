// Checks and requests the while-in-use location permission. The geolocation
// library cannot check it, and on iOS never calls back once it has been
// decided.

import { Platform } from 'react-native';
import {
  checkLocationAccuracy,
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';

export interface LocationPermission {
  status: 'granted' | 'denied' | 'blocked';
  /** False if the user allowed only the approximate location. */
  isPrecise: boolean;
}

const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PERMISSIONS.ANDROID;

/** Android reports `blocked` to a request, but only `denied` to a check. */
let wasLastRequestBlocked = false;

function listPermissions(): Permission[] {
  return Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION];
}

async function combineStatuses(
  statuses: Record<Permission, PermissionStatus>
): Promise<LocationPermission> {
  const values = Object.values(statuses);
  if (!values.includes('granted')) {
    const status = values.includes('denied') ? 'denied' : 'blocked';
    return { status, isPrecise: false };
  }

  const isPrecise =
    Platform.OS === 'ios'
      ? (await checkLocationAccuracy()) === 'full'
      : statuses[ACCESS_FINE_LOCATION] === 'granted';
  return { status: 'granted', isPrecise };
}

export async function checkLocationPermission(): Promise<LocationPermission> {
  const permission = await combineStatuses(
    await checkMultiple(listPermissions())
  );
  return permission.status === 'denied' && wasLastRequestBlocked
    ? { ...permission, status: 'blocked' }
    : permission;
}

export async function requestLocationPermission(): Promise<LocationPermission> {
  let permission = await checkLocationPermission();
  // On Android, a request would prompt again after an approximate-only grant.
  if (permission.status !== 'granted') {
    permission = await combineStatuses(
      await requestMultiple(listPermissions())
    );
  }
  wasLastRequestBlocked = permission.status === 'blocked';
  return permission;
}
