// When a row of `follows` matches a row of `posts`: by topic, author or place.

import {
  MAX_PLACE_RADIUS_M,
  SENSITIVE_AREA_RADIUS_M,
} from '@hereabouts/shared';
import { sql } from 'kysely';

export const TOPIC_MATCHES_POST = sql<boolean>`follows.topic = posts.category`;

export const PERSON_MATCHES_POST = sql<boolean>`follows.person_id = posts.author_id`;

/** A sensitive post matches a place that its shaded circle overlaps. */
export const PLACE_MATCHES_POST = sql<boolean>`
  st_dwithin(
    follows.place_position,
    posts.display_position,
    follows.place_radius_m + case when posts.is_sensitive then ${sql.lit(SENSITIVE_AREA_RADIUS_M)} else 0 end,
    false
  )
`;

// Redundant, but an index of follows can only be searched with a constant radius.
export const PLACE_MAY_MATCH_POST = sql<boolean>`
  st_dwithin(follows.place_position, posts.display_position, ${sql.lit(MAX_PLACE_RADIUS_M + SENSITIVE_AREA_RADIUS_M)}, false)
`;
