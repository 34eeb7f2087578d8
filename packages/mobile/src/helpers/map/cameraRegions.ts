// The regions that the Map tab's camera moves to.

import {
  getDisplayPosition,
  SENSITIVE_AREA_RADIUS_M,
  type MapPin,
  type Position,
} from '@hereabouts/shared';
import type { Region } from 'react-native-maps';
import { getRegionAround, toPosition } from './mapRegion';
import type { PinGroup } from './pinGroups';

const WORLD_REGION = {
  latitude: 30,
  longitude: -40,
  latitudeDelta: 60,
  longitudeDelta: 120,
};
const CIRCLE_MARGIN_FACTOR = 1.06;
const CLUSTER_MARGIN_FACTOR = 1.7;
/** At this zoom, a selected circle is wider than its label. */
const MAX_AREA_VIEW_RADIUS_M = 2_000;
const POST_VIEW_RADIUS_M = 750;
/** Half the height of a selected pin, as a fraction of the map's width. */
const PIN_OFFSET_FRACTION = 0.085;

export function getSearchRegion(
  center: Position | null,
  radiusKm: number
): Region {
  return center
    ? getRegionAround(center, radiusKm * 1_000 * CIRCLE_MARGIN_FACTOR)
    : WORLD_REGION;
}

export function getPostRegion(pin: MapPin): Region {
  return getRegionAround(getDisplayPosition(pin), POST_VIEW_RADIUS_M);
}

/** True when the circle of one sensitive cell can cover most of `region`. */
export function isStreetZoom(region: Region): boolean {
  const circleRegion = getRegionAround(
    toPosition(region),
    SENSITIVE_AREA_RADIUS_M
  );
  return region.longitudeDelta < circleRegion.longitudeDelta;
}

function measureRange(values: number[]) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { middle: (min + max) / 2, length: max - min };
}

/** Contains every position with a margin, and at least `minRadiusM` around its center. */
export function getBoundingRegion(
  positions: Position[],
  minRadiusM = 0
): Region {
  const latitudes = measureRange(positions.map(position => position.lat));
  const longitudes = measureRange(positions.map(position => position.lng));
  const minRegion = getRegionAround(
    { lat: latitudes.middle, lng: longitudes.middle },
    minRadiusM
  );
  return {
    ...minRegion,
    latitudeDelta: Math.max(
      minRegion.latitudeDelta,
      latitudes.length * CLUSTER_MARGIN_FACTOR
    ),
    longitudeDelta: Math.max(
      minRegion.longitudeDelta,
      longitudes.length * CLUSTER_MARGIN_FACTOR
    ),
  };
}

export function getClusterRegion({ pins }: PinGroup): Region {
  return getBoundingRegion(pins.map(getDisplayPosition));
}

/**
 * Centers the group's marker. The region is flat, so `longitudeDelta` alone sets
 * the zoom however tall the sheet is. Only an area changes the zoom: its circle must
 * fit the screen and contain its label.
 */
export function getSelectionRegion(
  { kind, position }: PinGroup,
  longitudeDelta: number
): Region {
  if (kind === 'area') {
    const minRegion = getRegionAround(
      position,
      SENSITIVE_AREA_RADIUS_M * CIRCLE_MARGIN_FACTOR
    );
    const maxRegion = getRegionAround(position, MAX_AREA_VIEW_RADIUS_M);
    return {
      ...minRegion,
      longitudeDelta: Math.min(
        Math.max(longitudeDelta, minRegion.longitudeDelta),
        maxRegion.longitudeDelta
      ),
    };
  }

  const region = getRegionAround(position, 1);
  // A pin stands above its position; a cluster is centered on it.
  const offsetFraction = kind === 'pin' ? PIN_OFFSET_FRACTION : 0;
  const latitudeScale = region.latitudeDelta / region.longitudeDelta;

  return {
    ...region,
    latitude: position.lat + offsetFraction * longitudeDelta * latitudeScale,
    longitudeDelta: Math.max(longitudeDelta, region.longitudeDelta),
  };
}
