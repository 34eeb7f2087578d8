// Place search: finds candidates by name, then ranks them by population, by the
// query's region or country, and by their distance from the viewer.

import {
  calculateDistanceM,
  type Place,
  type Position,
} from '@hereabouts/shared';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { interpretQuery, type Interpretation } from './interpretQuery';

const MAX_RESULT_COUNT = 10;
const MAX_PREFIX_CANDIDATE_COUNT = 60;
const EXACT_NAME_BOOST = 20;
const PROXIMITY_BOOST = 50;
const PROXIMITY_SCALE_M = 50_000;
// "ca" is California's code, a word of Canada's qualifiers, and a prefix of
// "catalonia".
const QUALIFIER_FACTORS = { regionCode: 100, word: 1, prefix: 0.01 };
const UNMATCHED_OPTIONAL_QUALIFIER_FACTOR = 1e-9;

type Candidate = Awaited<ReturnType<typeof findCandidates>>[number];

function findCandidates(
  database: Database,
  { prefix, qualifiersByName }: Interpretation
) {
  const names = database.selectFrom('place_names').selectAll();
  const exactMatches = names.where(
    sql<boolean>`search_name = any(${[...qualifiersByName.keys()]})`
  );
  const matches =
    prefix === null
      ? exactMatches
      : exactMatches.unionAll(eb =>
          eb.parens(
            names
              .where(sql`left(search_name, 1)`, '=', sql`left(${prefix}, 1)`)
              .where('search_name', 'like', `${prefix}%`)
              .orderBy('weight', 'desc')
              .limit(MAX_PREFIX_CANDIDATE_COUNT)
          )
        );

  return database
    .selectFrom(matches.as('matches'))
    .innerJoin('places', 'places.id', 'matches.place_id')
    .select(['name', 'region', 'country_code', 'lat', 'lng'])
    .select(['id', 'search_name', 'weight', 'region_code', 'qualifiers'])
    .execute();
}

/** Returns 0 if `word` does not match the region or country of `candidate`. */
function scoreQualifier(candidate: Candidate, word: string): number {
  const qualifiers = ` ${candidate.qualifiers} `;
  if (candidate.region_code.toLowerCase() === word)
    return QUALIFIER_FACTORS.regionCode;
  if (qualifiers.includes(` ${word} `)) return QUALIFIER_FACTORS.word;
  return qualifiers.includes(` ${word}`) ? QUALIFIER_FACTORS.prefix : 0;
}

/** Returns 0 if the candidate lacks a required qualifier. */
function scoreCandidate(
  candidate: Candidate,
  { qualifiersByName, optionalQualifiers }: Interpretation,
  origin: Position | null
): number {
  const requiredQualifiers = qualifiersByName.get(candidate.search_name);

  let score = candidate.weight;
  if (requiredQualifiers) score *= EXACT_NAME_BOOST;
  for (const word of requiredQualifiers ?? [])
    score *= scoreQualifier(candidate, word);
  for (const word of optionalQualifiers) {
    score *=
      scoreQualifier(candidate, word) || UNMATCHED_OPTIONAL_QUALIFIER_FACTOR;
  }
  if (origin) {
    const distanceM = calculateDistanceM(origin, candidate);
    score *= 1 + PROXIMITY_BOOST / (1 + distanceM / PROXIMITY_SCALE_M) ** 2;
  }
  return score;
}

function rankCandidates(
  candidates: Candidate[],
  interpretation: Interpretation,
  origin: Position | null
): Place[] {
  const rankedCandidates = candidates
    .map(candidate => ({
      candidate,
      score: scoreCandidate(candidate, interpretation, origin),
    }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score);

  // A place can match under several names. A Map keeps the first one's index.
  const placesById = new Map<number, Place>();
  for (const { candidate } of rankedCandidates) {
    const { id, name, region, country_code, lat, lng } = candidate;
    placesById.set(id, { name, region, country_code, lat, lng });
  }
  return [...placesById.values()].slice(0, MAX_RESULT_COUNT);
}

export async function searchPlaces(
  database: Database,
  query: string,
  origin: Position | null
): Promise<Place[]> {
  for (const interpretation of interpretQuery(query)) {
    const candidates = await findCandidates(database, interpretation);
    const places = rankCandidates(candidates, interpretation, origin);
    if (places.length > 0) return places;
  }
  return [];
}
