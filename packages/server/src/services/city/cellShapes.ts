// The centers and boundaries of H3 cells. They never change, and computing those
// of a city takes longer than counting its posts, so they are cached.

import { calculateDistanceM, type Position } from '@hereabouts/shared';
import { LRUCache } from 'lru-cache';
import { getCellCenter, getCellVertices } from '../places/cells';

interface CellShape {
  center: Position;
  boundary: Position[];
  /** The distance from `center` to the farthest vertex. */
  circumradiusM: number;
}

const MAX_CACHED_CELL_COUNT = 20_000;

/** Rounds to 5 decimals (about 1 m), which halves the size of a response. */
function roundPosition({ lat, lng }: Position): Position {
  return { lat: Number(lat.toFixed(5)), lng: Number(lng.toFixed(5)) };
}

function calculateCellShape(cell: string): CellShape {
  const center = getCellCenter(cell);
  const vertices = getCellVertices(cell);
  return {
    center,
    boundary: vertices.map(roundPosition),
    circumradiusM: Math.max(
      ...vertices.map(vertex => calculateDistanceM(center, vertex))
    ),
  };
}

const cellShapes = new LRUCache<string, CellShape>({
  max: MAX_CACHED_CELL_COUNT,
  memoMethod: calculateCellShape,
});

export function getCellShape(cell: string): CellShape {
  return cellShapes.memo(cell);
}
