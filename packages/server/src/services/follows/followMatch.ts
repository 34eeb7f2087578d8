// When a follow matches a post: by topic, by author or by place.

import { sql } from 'kysely';

export const FOLLOW_MATCHES_POST = sql<boolean>`(
  follows.topic = posts.category
  or follows.person_id = posts.author_id
  or follows.place_position <-> posts.display_position <= follows.place_radius_m
)`;

export function isFollowedBy(viewerId: string | null) {
  return sql<boolean>`exists (
    select from follows
    where follows.user_id = ${viewerId} and ${FOLLOW_MATCHES_POST}
  )`;
}
