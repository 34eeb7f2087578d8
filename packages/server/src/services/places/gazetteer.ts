// Place search and reverse geocoding on the gazetteer tables.

import type { Place, Position } from '@hereabouts/shared';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { isWithinRadius, measureDistanceM } from '../../db/geography';
import { toSearchText } from './toSearchText';

export interface Gazetteer {
  /** Places near `origin` rank higher. */
  searchPlaces(query: string, origin: Position | null): Promise<Place[]>;
  reverseGeocode(position: Position): Promise<Place | null>;
}

const PLACE_COLUMNS = ['name', 'region', 'country_code', 'lat', 'lng'] as const;
const MAX_RESULT_COUNT = 10;
const MAX_PREFIX_CANDIDATE_COUNT = 60;
const MAX_QUALIFIER_WORD_COUNT = 4;
const EXACT_MATCH_BOOST = 20;
const QUALIFIER_BOOST = 1_000_000;
const PROXIMITY_BOOST = 50;
const PROXIMITY_SCALE_M = 50_000;
const GEOCODE_RADIUS_M = 40_000;

/** Each of `qualifiers` that starts a word of its region or country boosts a place. */
function findPlaces(
  database: Database,
  name: string,
  qualifiers: string[],
  origin: Position | null
): Promise<Place[]> {
  const names = database.selectFrom('place_names').selectAll();
  const prefixMatches = names
    .where(sql`left(search_name, 1)`, '=', sql`left(${name}, 1)`)
    .where('search_name', 'like', `${name}%`)
    .orderBy('weight', 'desc')
    .limit(MAX_PREFIX_CANDIDATE_COUNT);
  const matches = names
    .where('search_name', '=', name)
    .unionAll(eb => eb.parens(prefixMatches));

  const nameScore = sql`max(weight::float * case when search_name = ${name} then ${EXACT_MATCH_BOOST} else 1 end)`;
  const proximityFactor = origin
    ? sql`(1 + ${PROXIMITY_BOOST} / (1 + ${measureDistanceM('position', origin)} / ${PROXIMITY_SCALE_M}) ^ 2)`
    : sql`1`;
  const qualifierFactors = qualifiers.map(
    word =>
      sql`case when ' ' || qualifiers like ${`% ${word}%`} then ${QUALIFIER_BOOST} else 1 end`
  );

  return database
    .selectFrom(matches.as('matches'))
    .innerJoin('places', 'places.id', 'matches.place_id')
    .select(PLACE_COLUMNS)
    .groupBy('places.id')
    .orderBy(
      sql.join([nameScore, proximityFactor, ...qualifierFactors], sql` * `),
      'desc'
    )
    .limit(MAX_RESULT_COUNT)
    .execute();
}

export function createDatabaseGazetteer(database: Database): Gazetteer {
  return {
    // Reads the longest leading words that name a place as the name, and the
    // rest as its region or country: "springfield, il" or "paris texas".
    async searchPlaces(query, origin) {
      const words = toSearchText(query).split(' ');
      const minNameWordCount = Math.max(
        1,
        words.length - MAX_QUALIFIER_WORD_COUNT
      );
      for (let count = words.length; count >= minNameWordCount; count--) {
        const places = await findPlaces(
          database,
          words.slice(0, count).join(' '),
          words.slice(count),
          origin
        );
        if (places.length > 0) return places;
      }
      return [];
    },

    // Population over squared distance names the city, where the nearest place
    // would often be one of its suburbs.
    async reverseGeocode(position) {
      const place = await database
        .selectFrom('places')
        .select(PLACE_COLUMNS)
        .where('is_town', '=', true)
        .where(isWithinRadius('position', position, GEOCODE_RADIUS_M))
        .orderBy(
          sql`population / (${measureDistanceM('position', position)} / 1000 + 1) ^ 2`,
          'desc'
        )
        .limit(1)
        .executeTakeFirst();
      return place ?? null;
    },
  };
}
