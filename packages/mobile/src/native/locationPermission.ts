// The while-in-use location permission. The geolocation library cannot read its
// state, and on iOS never answers a request that was already decided.

import { Platform } from 'react-native';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';

export interface LocationPermission {
  status: 'granted' | 'denied' | 'blocked';
  hasAndroidFineAccess: boolean;
}

const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PERMISSIONS.ANDROID;

/** Android reports `blocked` to a request, but only `denied` to a check. */
let wasLastRequestBlocked = false;

function listPermissions(): Permission[] {
  return Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION];
}

function combineStatuses(
  statuses: Record<Permission, PermissionStatus>
): LocationPermission {
  const values = Object.values(statuses);
  const refusal = values.includes('denied') ? 'denied' : 'blocked';
  return {
    status: values.includes('granted') ? 'granted' : refusal,
    hasAndroidFineAccess: statuses[ACCESS_FINE_LOCATION] === 'granted',
  };
}

export async function checkLocationPermission(): Promise<LocationPermission> {
  const permission = combineStatuses(await checkMultiple(listPermissions()));
  return permission.status === 'denied' && wasLastRequestBlocked
    ? { ...permission, status: 'blocked' }
    : permission;
}

export async function requestLocationPermission(): Promise<LocationPermission> {
  let permission = await checkLocationPermission();
  // A request would prompt again an Android user who chose approximate location.
  if (permission.status !== 'granted') {
    permission = combineStatuses(await requestMultiple(listPermissions()));
  }
  wasLastRequestBlocked = permission.status === 'blocked';
  return permission;
}
