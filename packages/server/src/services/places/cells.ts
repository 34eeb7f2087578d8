// H3 cells, whose centers replace private positions.

import type { Position } from '@hereabouts/shared';
import { cellToBoundary, cellToLatLng, latLngToCell } from 'h3-js';

export const POST_CELL_RESOLUTION = 8;
export const QUESTION_CELL_RESOLUTION = 9;

export function findCell({ lat, lng }: Position, resolution: number): string {
  return latLngToCell(lat, lng, resolution);
}

export function getCellCenter(cell: string): Position {
  const [lat, lng] = cellToLatLng(cell);
  return { lat, lng };
}

export function getCellVertices(cell: string): Position[] {
  return cellToBoundary(cell).map(([lat, lng]) => ({ lat, lng }));
}
