import { randomUUID } from 'node:crypto';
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
    and (not $6 or exists (
      select from follows
      where topic = category or person_id = author_id
        or st_distance(place_position, display_position, false)
          <= place_radius_m + 600 * is_sensitive::int
    ))
  order by case when not $6 then state end, distance, starts_at, id
`;

const AUTHOR_IDS = [randomUUID(), randomUUID(), randomUUID()];

// Half of the posts share two positions, so that ties span page boundaries.
const positionArbitrary = fc
  .noBias(fc.oneof(fc.nat(1), fc.nat(200)))
  .map(step => offsetPosition(CITY_CENTER, step * 41.3, step * step));

const categoryArbitrary = fc.constantFrom('deal', 'event', 'lost_pet');
const authorArbitrary = fc.constantFrom(...AUTHOR_IDS);

const postsArbitrary = fc.uniqueArray(
  fc.record({
    id: fc.uuid({ version: 4 }),
    author_id: authorArbitrary,
    position: positionArbitrary,
    category: categoryArbitrary,
    state: fc.constantFrom(...TRUST_STATES, 'expired'),
    starts_at: fc.constantFrom(-HOUR_MS, -1, 0, 1).map(getTimestamp),
  }),
  { selector: post => post.id, minLength: 1, maxLength: 500, size: 'max' }
);

const followsArbitrary = fc.array(
  fc.oneof(
    categoryArbitrary.map(topic => ({ target_type: 'topic', topic })),
    authorArbitrary.map(id => ({ target_type: 'person', person_id: id })),
    positionArbitrary.map(({ lat, lng }) => ({
      target_type: 'place',
      place_name: 'Home',
      place_lat: lat,
      place_lng: lng,
      place_radius_m: 1_001,
    }))
  ),
  { maxLength: 4 }
);

const queryArbitrary = fc.record({
  position: positionArbitrary,
  radius_km: fc.constantFrom(...RADIUS_OPTIONS_KM),
  category: fc.option(categoryArbitrary, { nil: undefined, freq: 2 }),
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
  for (const id of AUTHOR_IDS) await createUser({ id });

  await fc.assert(
    fc.asyncProperty(
      postsArbitrary,
      followsArbitrary,
      queryArbitrary,
      async (posts, follows, query) => {
        await dependencies.pool.query('delete from posts; delete from follows');
        await insertPosts(posts);
        for (const follow of follows)
          await requestAs(viewer).post('/follows').send(follow).expect(201);

        expect(await listIdsOfAllPages({ viewer, ...query })).toEqual(
          await listIdsOfPlainQuery(query)
        );
      }
    ),
    { seed: 1, numRuns: 60, endOnFailure: true }
  );
});
