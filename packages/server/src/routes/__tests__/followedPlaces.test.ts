import { getDisplayPosition } from '@hereabouts/shared';
import { describe, expect, it } from 'vitest';
import {
  CITY_CENTER,
  createPost,
  createUser,
  listFeedTitles,
  listNotifications,
  offsetNorth,
  sendPlaceFollow,
} from '../../__tests__/support/factories';
import { derivePostLocation } from '../../services/posts/postLocation';

describe.each([
  ['safety', 500, 1_099, 1],
  ['safety', 500, 1_101, 0],
  ['safety', 10_000, 10_599, 1],
  ['safety', 10_000, 10_601, 0],
  ['deal', 500, 499, 1],
  ['deal', 500, 501, 0],
])(
  'a %s post and a followed place of %i m, %i m from its display position',
  (category, radiusM, distanceM, expectedCount) => {
    async function createFollowerAndPost() {
      const follower = await createUser();
      const location = derivePostLocation({ ...CITY_CENTER, category });
      await sendPlaceFollow(follower, {
        position: offsetNorth(getDisplayPosition(location), distanceM),
        place_radius_m: radiusM,
      });
      await createPost({ category });
      return follower;
    }

    it(`lists ${expectedCount} posts in the Followed feed`, async () => {
      const viewer = await createFollowerAndPost();

      expect(await listFeedTitles({ viewer, followed: true })).toHaveLength(
        expectedCount
      );
    });

    it(`stores ${expectedCount} notifications`, async () => {
      const follower = await createFollowerAndPost();

      expect(await listNotifications(follower)).toHaveLength(expectedCount);
    });
  }
);
