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

it('finds a post on another continent', async () => {
  const post = await createPost({ position: SYDNEY });

  const response = await fetchFeed();

  expect(response.body.nearest_posts).toMatchObject([{ id: post.id }]);
});

it('names the rooms of the nearest posts', async () => {
  const post = await createPost({ position: SYDNEY });

  const response = await fetchFeed();

  expect(response.body.room_ids).toContain(post.room_id);
});

it('adds nearest posts when 4 posts lie within 10 km, less those listed', async () => {
  await createPostsAt([1_000, 2_000, 4_000, 9_999, 10_001]);

  expect(await listNearestDistances()).toEqual([4_000, 9_999, 10_001]);
});

it('adds none when 5 posts lie within 10 km, even outside the radius', async () => {
  await createPostsAt([4_000, 5_000, 6_000, 7_000, 9_999, 50_000]);

  expect(await listNearestDistances()).toEqual([]);
});

it('counts the listed posts among the 20 nearest', async () => {
  await createPostsAt([1_000, ...Array(20).fill(50_000)]);

  expect(await listNearestDistances()).toHaveLength(19);
});

it('orders by distance alone', async () => {
  const [farPost] = await createPostsAt([90_000, 50_000]);
  await createVotes(farPost, 'confirm', 3);

  expect(await listNearestDistances()).toEqual([50_000, 90_000]);
});

it('keeps the category filter', async () => {
  await createPost({ position: SYDNEY, category: 'food_truck' });

  expect(await listNearestDistances({ category: 'deal' })).toEqual([]);
});

it('keeps the tab', async () => {
  await createPost({ position: SYDNEY, starts_at: getTimestamp(DAY_MS) });

  expect(await listNearestDistances({ tab: 'now' })).toEqual([]);
});
