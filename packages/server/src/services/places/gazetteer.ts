// The Gazetteer interface, and its implementation on the gazetteer tables.

import type { Place, Position } from '@hereabouts/shared';
import type { Database } from '../../db/database';
import { reverseGeocode } from './reverseGeocode';
import { searchPlaces } from './searchPlaces';

export interface Gazetteer {
  /** Places near `origin` rank higher. */
  searchPlaces(query: string, origin: Position | null): Promise<Place[]>;
  reverseGeocode(position: Position): Promise<Place | null>;
}

export function createDatabaseGazetteer(database: Database): Gazetteer {
  return {
    searchPlaces: (query, origin) => searchPlaces(database, query, origin),
    reverseGeocode: position => reverseGeocode(database, position),
  };
}
