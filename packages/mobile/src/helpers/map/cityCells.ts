// The geometry, shading and pulses of City pulse cells.

import {
  calculateDistanceM,
  FEED_TABS,
  getTabWindow,
  isInTabWindow,
  wrapLongitude,
  type CityCell,
  type FeedTab,
  type MapPin,
  type Position,
  type SearchTab,
} from '@hereabouts/shared';

export interface CellPulse {
  cell: CityCell;
  endsAtMs: number;
}

export interface CityActivity {
  /** Sorted by `h3_cell`, because on iOS a reordered polygon loses its path. */
  cells: CityCell[];
  pulses: CellPulse[];
}

export const PULSE_DURATION_MS = 3_600;
/** The map redraws each pulse on every frame. */
const MAX_PULSE_COUNT = 8;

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

/**
 * Replaces `previous.cells` and starts a pulse on each cell that has gained a post.
 * An unchanged cell keeps its identity, so that its polygon does not render again.
 */
export function mergeCells(
  previous: CityActivity,
  newCells: CityCell[],
  nowMs: number
): CityActivity {
  const previousCells = new Map(
    previous.cells.map(cell => [cell.h3_cell, cell])
  );
  const cells = newCells
    .filter(cell => cell.post_count > 0)
    .sort((first, second) => (first.h3_cell < second.h3_cell ? -1 : 1))
    .map(cell => {
      const previousCell = previousCells.get(cell.h3_cell);
      return previousCell?.post_count === cell.post_count &&
        previousCell.last_posted_at === cell.last_posted_at
        ? previousCell
        : cell;
    });

  const incrementedCells = cells.filter(cell => {
    const previousCell = previousCells.get(cell.h3_cell);
    return (
      cell.post_count > (previousCell?.post_count ?? 0) ||
      (cell.last_posted_at ?? '') > (previousCell?.last_posted_at ?? '')
    );
  });
  const runningPulses = previous.pulses.filter(
    ({ cell, endsAtMs }) =>
      endsAtMs > nowMs &&
      !incrementedCells.some(({ h3_cell }) => h3_cell === cell.h3_cell)
  );
  const newPulses = incrementedCells.map(cell => ({
    cell,
    endsAtMs: nowMs + PULSE_DURATION_MS,
  }));

  return {
    cells,
    pulses: [...runningPulses, ...newPulses].slice(-MAX_PULSE_COUNT),
  };
}

/** The first tab that has one of `pins`. Tomorrow also links to the later posts. */
export function findFirstTab(pins: MapPin[], now: Date): FeedTab | undefined {
  const hasPins = (tab: SearchTab) =>
    pins.some(pin => isInTabWindow(pin, getTabWindow(tab, now)));
  return FEED_TABS.find(hasPins) ?? (hasPins('later') ? 'tomorrow' : undefined);
}
