import { DAY_MS } from '@hereabouts/shared';
import { expect, it } from 'vitest';
import {
  CITY_CENTER,
  createPost,
  createVotes,
  fetchFeed,
  offsetNorth,
} from '../../__tests__/support/factories';
import { getTimestamp } from '../../__tests__/support/testServer';

const SYDNEY = { lat: -33.87, lng: 151.21 };

async function createPostsAt(distancesM) {
  const posts = [];
  for (const distanceM of distancesM)
    posts.push(
      await createPost({ position: offsetNorth(CITY_CENTER, distanceM) })
    );
  return posts;
}

async function listNearestDistances(options = {}) {
  const response = await fetchFeed(options).expect(200);
  return response.body.nearest_posts.map(post => post.distance_m);
}

it('returns a post on another continent in nearest_posts', async () => {
  const post = await createPost({ position: SYDNEY });

  const response = await fetchFeed();

  expect(response.body.nearest_posts).toMatchObject([{ id: post.id }]);
});

it('includes the room_id of a nearest post in room_ids', async () => {
  const post = await createPost({ position: SYDNEY });

  const response = await fetchFeed();

  expect(response.body.room_ids).toContain(post.room_id);
});

it('returns the unlisted posts in nearest_posts if 4 posts are within 10 km', async () => {
  await createPostsAt([1_000, 2_000, 4_000, 9_999, 10_001]);

  expect(await listNearestDistances()).toEqual([4_000, 9_999, 10_001]);
});

it('returns no nearest_posts if 5 posts are within 10 km but outside radius_km', async () => {
  await createPostsAt([4_000, 5_000, 6_000, 7_000, 9_999, 50_000]);

  expect(await listNearestDistances()).toEqual([]);
});

it('returns 19 nearest_posts if posts has 1 entry', async () => {
  await createPostsAt([1_000, ...Array(20).fill(50_000)]);

  expect(await listNearestDistances()).toHaveLength(19);
});

it('orders nearest_posts by distance and ignores the trust state', async () => {
  const [farPost] = await createPostsAt([90_000, 50_000]);
  await createVotes(farPost, 'confirm', 3);

  expect(await listNearestDistances()).toEqual([50_000, 90_000]);
});

it('filters nearest_posts by category', async () => {
  await createPost({ position: SYDNEY, category: 'food_truck' });

  expect(await listNearestDistances({ category: 'deal' })).toEqual([]);
});

it('filters nearest_posts by tab', async () => {
  await createPost({ position: SYDNEY, starts_at: getTimestamp(DAY_MS) });

  expect(await listNearestDistances({ tab: 'now' })).toEqual([]);
});
