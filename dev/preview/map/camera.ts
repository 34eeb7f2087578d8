// Converts between react-native-maps' regions and MapLibre's camera. As on Google
// Maps, a region is the part of the map inside `mapPadding`.

import { wrapLongitude } from '@hereabouts/shared';
import type { LngLat, Map as MapLibreMap } from 'maplibre-gl';
import type { EdgePadding, LatLng, Region } from 'react-native-maps';

const MAX_MERCATOR_LATITUDE = 85;

export function convertToLatLng({ lat, lng }: LngLat): LatLng {
  return { latitude: lat, longitude: wrapLongitude(lng) };
}

export function getRegion(map: MapLibreMap, padding: EdgePadding): Region {
  // The canvas keeps these attributes while its screen is hidden.
  const width = map.getCanvas().width / map.getPixelRatio();
  const height = map.getCanvas().height / map.getPixelRatio();
  const northWest = map.unproject([padding.left, padding.top]);
  const southEast = map.unproject([
    width - padding.right,
    height - padding.bottom,
  ]);
  return {
    latitude: (northWest.lat + southEast.lat) / 2,
    longitude: wrapLongitude((northWest.lng + southEast.lng) / 2),
    latitudeDelta: northWest.lat - southEast.lat,
    longitudeDelta: southEast.lng - northWest.lng,
  };
}

export function fitRegion(
  map: MapLibreMap,
  { latitude, longitude, latitudeDelta, longitudeDelta }: Region,
  padding: EdgePadding,
  durationMs = 0
): void {
  map.fitBounds(
    [
      longitude - longitudeDelta / 2,
      Math.max(latitude - latitudeDelta / 2, -MAX_MERCATOR_LATITUDE),
      longitude + longitudeDelta / 2,
      Math.min(latitude + latitudeDelta / 2, MAX_MERCATOR_LATITUDE),
    ],
    { padding, duration: durationMs, linear: true }
  );
}
