import { expect, it } from 'vitest';
import {
  CITY_CENTER,
  createPost,
  fetchFeed,
  offsetNorth,
} from '../../__tests__/support/factories';
import { insertPosts } from '../../__tests__/support/insertPosts';

it('returns a null next_cursor when exactly 30 posts match', async () => {
  await insertPosts(Array(30).fill({}));

  const response = await fetchFeed();

  expect(response.body.next_cursor).toBeNull();
});

it('returns the 31st post on the second page', async () => {
  await insertPosts(Array(31).fill({}));
  const firstPage = await fetchFeed();

  const response = await fetchFeed({ cursor: firstPage.body.next_cursor });

  expect(response.body.posts).toHaveLength(1);
});

it('returns no nearest_posts on a second page of 1 post', async () => {
  await insertPosts(Array(31).fill({}));
  const firstPage = await fetchFeed();

  const response = await fetchFeed({ cursor: firstPage.body.next_cursor });

  expect(response.body.nearest_posts).toEqual([]);
});

it('returns no duplicate when a nearer post is created between two pages', async () => {
  await insertPosts(
    Array(31).fill({ position: offsetNorth(CITY_CENTER, 500) })
  );
  const firstPage = await fetchFeed();
  await createPost({ position: CITY_CENTER });

  const response = await fetchFeed({ cursor: firstPage.body.next_cursor });

  expect(response.body.posts).toHaveLength(1);
});
