// When a row of `follows` matches a row of `posts`: by topic, author or place.

import { MAX_PLACE_RADIUS_M } from '@hereabouts/shared';
import { sql } from 'kysely';

export const TOPIC_MATCHES_POST = sql<boolean>`follows.topic = posts.category`;

export const PERSON_MATCHES_POST = sql<boolean>`follows.person_id = posts.author_id`;

export const PLACE_MATCHES_POST = sql<boolean>`
  st_dwithin(follows.place_position, posts.display_position, follows.place_radius_m, false)
`;

// Redundant, but an index of follows can only be searched with a constant radius.
export const PLACE_MAY_MATCH_POST = sql<boolean>`
  st_dwithin(follows.place_position, posts.display_position, ${sql.lit(MAX_PLACE_RADIUS_M)}, false)
`;
