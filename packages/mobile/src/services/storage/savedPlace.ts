// Persists the search area's last geocoded town, for the header while offline.

import {
  calculateDistanceM,
  type Place,
  type Position,
} from '@hereabouts/shared';
import { createAccountValue } from './storedValue';

const MAX_PLACE_DISTANCE_M = 15_000;

export function getSavedPlace(userId: string | null) {
  return createAccountValue<Place>(userId, 'place');
}

/** False if `center` is too far from `place` to take its name. */
export function isNearPlace(center: Position | null, place: Place): boolean {
  return !center || calculateDistanceM(center, place) <= MAX_PLACE_DISTANCE_M;
}

/** Resolves with null if `center` is over MAX_PLACE_DISTANCE_M from the saved town. */
export async function loadSavedPlace(
  userId: string | null,
  center: Position | null
): Promise<Place | null> {
  const place = await getSavedPlace(userId).load();
  return place && isNearPlace(center, place) ? place : null;
}
