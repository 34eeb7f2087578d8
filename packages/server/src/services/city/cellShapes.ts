// The centres and outlines of H3 cells. They never change, and computing those
// of a city takes longer than counting its posts, so they are cached.

import type { Position } from '@hereabouts/shared';
import { LRUCache } from 'lru-cache';
import { getCellCenter, getCellVertices } from '../places/cells';

interface CellShape {
  center: Position;
  boundary: Position[];
}

const MAX_CACHED_CELL_COUNT = 20_000;

/** To about a metre, which halves the size of a response. */
function roundPosition({ lat, lng }: Position): Position {
  return { lat: Number(lat.toFixed(5)), lng: Number(lng.toFixed(5)) };
}

const cellShapes = new LRUCache<string, CellShape>({
  max: MAX_CACHED_CELL_COUNT,
  memoMethod: cell => ({
    center: getCellCenter(cell),
    boundary: getCellVertices(cell).map(roundPosition),
  }),
});

export function getCellShape(cell: string): CellShape {
  return cellShapes.memo(cell);
}
