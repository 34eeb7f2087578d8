import {
  HOUR_MS,
  offsetPosition,
  RADIUS_OPTIONS_KM,
  TRUST_STATES,
} from '@hereabouts/shared';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  CITY_CENTER,
  createPost,
  createUser,
  fetchFeed,
  offsetNorth,
} from '../../__tests__/support/factories';
import { insertPosts } from '../../__tests__/support/insertPosts';
import {
  dependencies,
  getTimestamp,
  requestAs,
  START_TIME,
} from '../../__tests__/support/testServer';

const PLAIN_QUERY = `
  select id
  from posts, st_distance(display_position, st_point($1, $2)::geography, false) as distance
  where state <> 'expired' and starts_at <= $3 and $3 < ends_at
    and distance <= $4 * 1000
    and category = coalesce($5, category)
    and (not $6 or category = 'deal')
  order by case when not $6 then state end, distance, starts_at, id
`;

// Few distinct positions and times, so that ties span page boundaries.
const positionArbitrary = fc.constantFrom(
  CITY_CENTER,
  offsetPosition(CITY_CENTER, 150, 250),
  offsetPosition(CITY_CENTER, 700, 10),
  offsetPosition(CITY_CENTER, 2_900, 130),
  offsetPosition(CITY_CENTER, 9_100, 40)
);

const postsArbitrary = fc.uniqueArray(
  fc.record({
    id: fc.uuid({ version: 4 }),
    position: positionArbitrary,
    category: fc.constantFrom('deal', 'lost_pet'),
    state: fc.constantFrom(...TRUST_STATES, 'expired'),
    starts_at: fc.constantFrom(-HOUR_MS, -1, 0, 1).map(getTimestamp),
  }),
  { selector: post => post.id, minLength: 1, maxLength: 400, size: 'max' }
);

const queryArbitrary = fc.record({
  position: positionArbitrary,
  radius_km: fc.constantFrom(...RADIUS_OPTIONS_KM),
  category: fc.constantFrom(undefined, 'deal', 'lost_pet'),
  followed: fc.boolean(),
});

async function listIdsOfAllPages(query) {
  const ids = [];
  let cursor;
  do {
    const { body } = await fetchFeed({ ...query, cursor }).expect(200);
    ids.push(...body.posts.map(post => post.id));
    cursor = body.next_cursor;
  } while (cursor);
  return ids;
}

async function listIdsOfPlainQuery({
  position,
  radius_km,
  category,
  followed,
}) {
  const { rows } = await dependencies.pool.query(PLAIN_QUERY, [
    position.lng,
    position.lat,
    START_TIME,
    radius_km,
    category,
    followed,
  ]);
  return rows.map(row => row.id);
}

it('gives no cursor when exactly 30 posts match', async () => {
  await insertPosts(Array(30).fill({}));

  const response = await fetchFeed();

  expect(response.body.next_cursor).toBeNull();
});

it('puts the 31st post on the second page', async () => {
  await insertPosts(Array(31).fill({}));
  const firstPage = await fetchFeed();

  const response = await fetchFeed({ cursor: firstPage.body.next_cursor });

  expect(response.body.posts).toHaveLength(1);
});

it('adds no nearest posts to a short last page', async () => {
  await insertPosts(Array(31).fill({}));
  const firstPage = await fetchFeed();

  const response = await fetchFeed({ cursor: firstPage.body.next_cursor });

  expect(response.body.nearest_posts).toEqual([]);
});

it('repeats no post when a nearer one appears between two pages', async () => {
  await insertPosts(
    Array(31).fill({ position: offsetNorth(CITY_CENTER, 500) })
  );
  const firstPage = await fetchFeed();
  await createPost({ position: CITY_CENTER });

  const response = await fetchFeed({ cursor: firstPage.body.next_cursor });

  expect(response.body.posts).toHaveLength(1);
});

it('pages through exactly the rows of the plain query, ties included', async () => {
  const viewer = await createUser();
  await requestAs(viewer)
    .post('/follows')
    .send({ target_type: 'topic', topic: 'deal' })
    .expect(201);

  await fc.assert(
    fc.asyncProperty(postsArbitrary, queryArbitrary, async (posts, query) => {
      await dependencies.database.deleteFrom('posts').execute();
      await insertPosts(posts);

      expect(await listIdsOfAllPages({ viewer, ...query })).toEqual(
        await listIdsOfPlainQuery(query)
      );
    }),
    { seed: 1, numRuns: 40, endOnFailure: true }
  );
});
