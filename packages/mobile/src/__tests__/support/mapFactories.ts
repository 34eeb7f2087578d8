// Map pins for tests.

import { offsetPosition, TRUST_STATES } from '@hereabouts/shared';
import { AREA_ROOM_ID, CITY_CENTER, createPost } from './factories';

const GOLDEN_ANGLE_DEGREES = 137.508;
/** The distance between the centres of neighbouring resolution-8 cells. */
const CELL_SPACING_M = 920;

function convertToPin(post) {
  const { id, category, state, display_lat, display_lng, is_sensitive } = post;
  return { id, category, state, display_lat, display_lng, is_sensitive };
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

/** 2,000 pins around CITY_CENTER. The sensitive ones share cell centres. */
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
