// Map pins for tests.

import { offsetPosition, TRUST_STATES } from '@hereabouts/shared';
import { AREA_ROOM_ID, CITY_CENTER, createPost } from './factories';

const GOLDEN_ANGLE_DEGREES = 137.508;
/** The distance between the centers of neighboring resolution-8 cells. */
const CELL_SPACING_M = 920;

export function convertToPin(post) {
  return {
    id: post.id,
    author_id: post.author_id ?? post.author.id,
    category: post.category,
    state: post.state,
    display_lat: post.display_lat,
    display_lng: post.display_lng,
    is_sensitive: post.is_sensitive,
    h3_cell: post.h3_cell,
    starts_at: post.starts_at,
    ends_at: post.ends_at,
    revision: post.revision,
  };
}

export function createPin(fields = {}) {
  return convertToPin(createPost(fields));
}

export function createMapResponse(posts, fields = {}) {
  return {
    pins: posts.map(convertToPin),
    is_truncated: false,
    room_ids: [AREA_ROOM_ID],
    ...fields,
  };
}

/** Position `index` of `count`, spread evenly over a disc. */
function getSpiralPosition(index, count, radiusM) {
  return offsetPosition(
    CITY_CENTER,
    radiusM * Math.sqrt(index / count),
    (index * GOLDEN_ANGLE_DEGREES) % 360
  );
}

/** 2,000 pins around CITY_CENTER. The sensitive ones share cell centers. */
export function createDensePins({ radiusM, sensitivePercent }) {
  const cellCount = Math.ceil(4 * (radiusM / CELL_SPACING_M) ** 2);
  return Array.from({ length: 2_000 }, (_, index) => {
    const isSensitive = index % 100 < sensitivePercent;
    return createPin({
      id: `post-${index}`,
      state: TRUST_STATES[index % 3],
      is_sensitive: isSensitive,
      position: isSensitive
        ? getSpiralPosition(index % cellCount, cellCount, radiusM)
        : getSpiralPosition(index, 2_000, radiusM),
    });
  });
}
