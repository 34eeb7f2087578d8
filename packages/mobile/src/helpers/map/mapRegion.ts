// Converts between the API's positions and react-native-maps' types.

import {
  offsetPosition,
  wrapLongitude,
  type Position,
} from '@hereabouts/shared';
import type { LatLng, Region } from 'react-native-maps';

export function toLatLng({ lat, lng }: Position): LatLng {
  return { latitude: lat, longitude: lng };
}

export function toPosition({ latitude, longitude }: LatLng): Position {
  return { lat: latitude, lng: longitude };
}

/** The smallest region that holds the circle. */
export function getRegionAround(center: Position, radiusM: number): Region {
  const latitudeDelta = 2 * offsetPosition({ lat: 0, lng: 0 }, radiusM, 0).lat;
  const longitudeDelta = Math.min(
    180,
    latitudeDelta / Math.cos((center.lat * Math.PI) / 180)
  );
  return { ...toLatLng(center), latitudeDelta, longitudeDelta };
}

/**
 * Across the antimeridian, Android reports a negative `longitudeDelta` and iOS a
 * `longitude` above 180.
 */
export function normalizeRegion(region: Region): Region {
  const { longitude, longitudeDelta } = region;
  return {
    ...region,
    longitude: wrapLongitude(longitude),
    longitudeDelta: longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360,
  };
}
