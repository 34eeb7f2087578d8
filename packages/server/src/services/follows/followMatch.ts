// The conditions that match a row of `follows` to a row of `posts`.

import {
  MAX_PLACE_RADIUS_M,
  SENSITIVE_AREA_RADIUS_M,
} from '@hereabouts/shared';
import { sql } from 'kysely';
import {
  measureDistanceM,
  projectCircle,
  type Circle,
} from '../../db/geography';

const POST_RADIUS_M = sql`case when posts.is_sensitive then ${sql.lit(SENSITIVE_AREA_RADIUS_M)} else 0 end`;

export const TOPIC_MATCHES_POST = sql<boolean>`follows.topic = posts.category`;

export const PERSON_MATCHES_POST = sql<boolean>`follows.person_id = posts.author_id`;

/** A sensitive post matches a place that its shaded circle overlaps. */
export const PLACE_MATCHES_POST = sql<boolean>`
  st_dwithin(
    follows.place_position,
    posts.display_position,
    follows.place_radius_m + ${POST_RADIUS_M},
    false
  )
`;

// Redundant, but the index follows_by_place requires a constant radius.
export const PLACE_MAY_MATCH_POST = sql<boolean>`
  st_dwithin(follows.place_position, posts.display_position, ${sql.lit(MAX_PLACE_RADIUS_M + SENSITIVE_AREA_RADIUS_M)}, false)
`;

/**
 * PLACE_MATCHES_POST for all places of `userId` at once, for a post in `area`.
 * Each subquery runs once, so the cost does not depend on how the places overlap.
 * Posts of followed topics near the places also pass, which ends a scan sooner.
 */
export function matchesAnyPlace(userId: string | null, area: Circle) {
  const matchRadiusM = sql`place_radius_m + ${sql.lit(SENSITIVE_AREA_RADIUS_M)}`;
  const places = sql`
    follows where user_id = ${userId} and place_name is not null
      and ${measureDistanceM('place_position', area.center)} <= ${area.radiusM} + ${matchRadiusM}
  `;
  // A bounding circle of the places, which the spatial index can search.
  const center = sql`(select st_centroid(st_collect(place_position::geometry))::geography from ${places})`;
  const radiusM = sql`(select max((place_position <-> ${center}) + ${matchRadiusM}) from ${places})`;

  const postCircle = projectCircle(area.center, 'display', POST_RADIUS_M);
  const placeCircle = projectCircle(area.center, 'place', sql`place_radius_m`);
  return sql<boolean>`
    st_dwithin(display_position, ${center}, ${radiusM}, false) and (
      category = any(array(select topic from follows where user_id = ${userId} and topic is not null))
      or ${postCircle} && any(array(select ${placeCircle} from ${places}))
    )
  `;
}
