// The geometry and shading of City pulse cells.

import {
  calculateDistanceM,
  wrapLongitude,
  type CityCell,
  type Position,
} from '@hereabouts/shared';

/** From light to dark. A cell takes the last shade that its count reaches. */
export const CELL_SHADES = [
  { minPostCount: 1, opacity: 0.16 },
  { minPostCount: 2, opacity: 0.3 },
  { minPostCount: 4, opacity: 0.46 },
  { minPostCount: 7, opacity: 0.62 },
  { minPostCount: 12, opacity: 0.8 },
];

const MIN_CAMERA_RADIUS_M = 4_500;
const CAMERA_MARGIN_M = 2_000;

export function getCellOpacity(postCount: number): number {
  return Math.max(
    0,
    ...CELL_SHADES.filter(shade => postCount >= shade.minPostCount).map(
      shade => shade.opacity
    )
  );
}

/** Averages longitudes as offsets, so that the antimeridian does not split them. */
export function calculateCellCenter({ boundary }: CityCell): Position {
  const originLng = boundary[0]?.lng ?? 0;
  const calculateMean = (values: number[]) =>
    values.reduce((sum, value) => sum + value) / values.length;

  return {
    lat: calculateMean(boundary.map(({ lat }) => lat)),
    lng: wrapLongitude(
      originLng +
        calculateMean(boundary.map(({ lng }) => wrapLongitude(lng - originLng)))
    ),
  };
}

/** Close enough to tap a cell, and wide enough to show at least one. */
export function calculateCameraRadiusM(
  center: Position,
  cells: CityCell[]
): number {
  if (cells.length === 0) return MIN_CAMERA_RADIUS_M;
  const nearestDistanceM = Math.min(
    ...cells.map(cell => calculateDistanceM(center, calculateCellCenter(cell)))
  );
  return Math.max(MIN_CAMERA_RADIUS_M, nearestDistanceM + CAMERA_MARGIN_M);
}
