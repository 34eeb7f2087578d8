// Place search and reverse geocoding.

import { z } from 'zod';
import { PLACE_QUERY_LENGTH } from '../limits';
import { createTextSchema } from './fields';
import type { Position } from './position';

export const placesQuerySchema = z.object({
  q: createTextSchema(PLACE_QUERY_LENGTH),
});

export interface Place extends Position {
  name: string;
  region: string | null;
  country_code: string;
}

export interface PlacesResponse {
  places: Place[];
}

export interface GeocodeResponse {
  /** Null far from any town. */
  place: Place | null;
}
