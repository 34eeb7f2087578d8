// A Gazetteer over a fixed list of towns.

import type { Gazetteer } from '@hereabouts/server/services/places/gazetteer';
import { calculateDistanceM, type Place } from '@hereabouts/shared';

const TOWN_RADIUS_M = 40_000;

const TOWNS: Place[] = [
  {
    name: 'Chicago',
    region: 'Illinois',
    country_code: 'US',
    lat: 41.85,
    lng: -87.65,
  },
  {
    name: 'Springfield',
    region: 'Illinois',
    country_code: 'US',
    lat: 39.8,
    lng: -89.64,
  },
  {
    name: 'Munich',
    region: 'Bavaria',
    country_code: 'DE',
    lat: 48.14,
    lng: 11.58,
  },
];

export function createFixedGazetteer(): Gazetteer {
  return {
    searchPlaces: query =>
      Promise.resolve(
        TOWNS.filter(town =>
          town.name.toLowerCase().startsWith(query.toLowerCase())
        )
      ),
    reverseGeocode: position =>
      Promise.resolve(
        TOWNS.find(
          town => calculateDistanceM(town, position) <= TOWN_RADIUS_M
        ) ?? null
      ),
  };
}
