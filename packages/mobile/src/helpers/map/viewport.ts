// The part of the map that is on screen, and its scale.

import {
  offsetPosition,
  wrapLongitude,
  type Position,
} from '@hereabouts/shared';

export interface Viewport {
  center: Position;
  /** The degrees of longitude that `width` spans. */
  longitudeDelta: number;
  /** The map's size in points. */
  width: number;
  height: number;
}

const LATITUDE_PER_METER = offsetPosition({ lat: 0, lng: 0 }, 1, 0).lat;
const ZOOM_STEPS_PER_LEVEL = 4;

/** Keeps rounding errors in a reported region from changing the clusters. */
export function roundZoom(viewport: Viewport): Viewport {
  const stepCount = Math.round(
    Math.log2(viewport.longitudeDelta) * ZOOM_STEPS_PER_LEVEL
  );
  return {
    ...viewport,
    longitudeDelta: 2 ** (stepCount / ZOOM_STEPS_PER_LEVEL),
  };
}

/** In degrees. The Mercator projection stretches the map towards the poles. */
export function getLatitudePerPoint(
  { center, longitudeDelta, width }: Viewport,
  lat = center.lat
): number {
  return (longitudeDelta / width) * Math.cos((lat * Math.PI) / 180);
}

export function convertToPoints(distanceM: number, viewport: Viewport): number {
  return (distanceM * LATITUDE_PER_METER) / getLatitudePerPoint(viewport);
}

/** In points east and north of the viewport's center. */
export function projectPosition({ lat, lng }: Position, viewport: Viewport) {
  const { center, longitudeDelta, width } = viewport;
  return {
    x: (wrapLongitude(lng - center.lng) / longitudeDelta) * width,
    y: (lat - center.lat) / getLatitudePerPoint(viewport),
  };
}

export function isInViewport(
  position: Position,
  viewport: Viewport,
  marginPoints: number
): boolean {
  const { width, height } = viewport;
  const { x, y } = projectPosition(position, viewport);
  return (
    Math.abs(x) <= width / 2 + marginPoints &&
    Math.abs(y) <= height / 2 + marginPoints
  );
}
