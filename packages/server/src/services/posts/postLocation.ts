// Derives a post's display position and H3 cell from its exact position.

import {
  CATEGORY_RULES,
  type Category,
  type Position,
} from '@hereabouts/shared';
import { findCell, getCellCenter, POST_CELL_RESOLUTION } from '../places/cells';

interface LocationRequest extends Position {
  category: Category;
  is_sensitive: boolean;
}

/** Uses the cell center, because averaging random offsets would reveal the position. */
export function derivePostLocation({
  lat,
  lng,
  category,
  is_sensitive,
}: LocationRequest) {
  const isSensitive =
    is_sensitive || CATEGORY_RULES[category].isAlwaysSensitive;
  const cell = findCell({ lat, lng }, POST_CELL_RESOLUTION);
  const displayPosition = isSensitive ? getCellCenter(cell) : { lat, lng };

  return {
    lat,
    lng,
    display_lat: displayPosition.lat,
    display_lng: displayPosition.lng,
    h3_cell: cell,
    is_sensitive: isSensitive,
  };
}
