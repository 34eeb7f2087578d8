// Persists the search area's last geocoded town, for the header while offline.

import {
  calculateDistanceM,
  GEOCODE_RADIUS_M,
  type Place,
  type Position,
} from '@hereabouts/shared';
import { createAccountValue } from './storedValue';

export function getSavedPlace(userId: string | null) {
  return createAccountValue<Place>(userId, 'place');
}

/** False if `center` is too far from `place` to take its name. */
export function isNearPlace(center: Position | null, place: Place): boolean {
  return !center || calculateDistanceM(center, place) <= GEOCODE_RADIUS_M;
}

/** Resolves with null if `center` is over GEOCODE_RADIUS_M from the saved town. */
export async function loadSavedPlace(
  userId: string | null,
  center: Position | null
): Promise<Place | null> {
  const place = await getSavedPlace(userId).load();
  return place && isNearPlace(center, place) ? place : null;
}
