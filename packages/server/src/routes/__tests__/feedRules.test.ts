import { randomUUID } from 'node:crypto';
import {
  DAY_MS,
  FEED_TABS,
  HOUR_MS,
  matchesSearch,
  offsetPosition,
  RADIUS_OPTIONS_KM,
  selectNearestPosts,
  sortInFeedOrder,
  TRUST_STATES,
} from '@hereabouts/shared';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  CITY_CENTER,
  createUser,
  fetchFeed,
  fetchMap,
} from '../../__tests__/support/factories';
import { insertPosts } from '../../__tests__/support/insertPosts';
import {
  dependencies,
  getTimestamp,
  requestAs,
  START_TIME,
} from '../../__tests__/support/testServer';
import { getZonedTabWindow } from '../../services/feed/getZonedTabWindow';
import { findCell } from '../../services/places/cells';
import {
  selectPosts,
  SIGNED_OUT_VIEWER,
  toPost,
} from '../../services/posts/postView';

const AUTHOR_IDS = [randomUUID(), randomUUID(), randomUUID()];

const categoryArbitrary = fc.constantFrom('deal', 'event', 'lost_pet');
const authorArbitrary = fc.constantFrom(...AUTHOR_IDS);

// The offsets are at or next to the tab window boundaries for START_TIME.
const timesArbitrary = fc
  .tuple(
    fc.constantFrom(-HOUR_MS, -1, 0, 1, 12 * HOUR_MS, 36 * HOUR_MS),
    fc.constantFrom(HOUR_MS, 12 * HOUR_MS, DAY_MS)
  )
  .map(([offsetMs, durationMs]) => ({
    starts_at: getTimestamp(offsetMs),
    ends_at: getTimestamp(offsetMs + durationMs),
  }));

/** Undefined in 3 of 4 runs. */
function createRareArbitrary(arbitrary) {
  return fc.oneof({ arbitrary: fc.constant(undefined), weight: 3 }, arbitrary);
}

function createCaseArbitrary(center, maxPostCount, stepM) {
  // Half of the posts share two positions, so that ties span page boundaries.
  const positionArbitrary = fc
    .oneof(fc.nat(1), fc.nat(200))
    .map(step => offsetPosition(center, step * stepM, step * step));
  const postArbitrary = fc
    .record({
      id: fc.uuid({ version: 4 }),
      author_id: authorArbitrary,
      position: positionArbitrary,
      category: categoryArbitrary,
      title: fc.constantFrom('Tacos al pastor', 'Café and tacos', 'Pastries'),
      state: fc.constantFrom(...TRUST_STATES, 'expired'),
      times: timesArbitrary,
    })
    .map(({ times, ...post }) => ({ ...post, ...times }));
  const followArbitrary = fc.oneof(
    categoryArbitrary.map(topic => ({ target_type: 'topic', topic })),
    authorArbitrary.map(id => ({ target_type: 'person', person_id: id })),
    fc
      .tuple(positionArbitrary, fc.constantFrom(100, 1_001, 5_000))
      .map(([{ lat, lng }, radiusM]) => ({
        target_type: 'place',
        place_name: 'Home',
        place_lat: lat,
        place_lng: lng,
        place_radius_m: radiusM,
      }))
  );

  return fc.noBias(
    fc.record({
      posts: fc.array(postArbitrary, {
        minLength: 1,
        maxLength: maxPostCount,
        size: 'max',
      }),
      follows: fc.array(followArbitrary, { maxLength: 4 }),
      query: fc.record({
        position: positionArbitrary,
        radius_km: fc.constantFrom(...RADIUS_OPTIONS_KM),
        tab: fc.constantFrom(...FEED_TABS, 'later', 'all'),
        followed: fc.boolean(),
        category: createRareArbitrary(categoryArbitrary),
        q: createRareArbitrary(fc.constantFrom('taco', 'past tac', 'cafe')),
        h3_cell: createRareArbitrary(
          positionArbitrary.map(position => findCell(position, 8))
        ),
      }),
    })
  );
}

function listIds(posts) {
  return posts.map(post => post.id);
}

async function fetchResults(query) {
  const pages = [];
  do {
    const cursor = pages.at(-1)?.next_cursor;
    pages.push((await fetchFeed({ ...query, cursor }).expect(200)).body);
  } while (pages.at(-1).next_cursor);
  const map = await fetchMap(query).expect(200);

  return {
    postIds: listIds(pages.flatMap(page => page.posts)),
    nearestPostIds: listIds(pages[0].nearest_posts),
    pinIds: listIds(map.body.pins).sort(),
  };
}

async function applySharedRules(query, follows) {
  const rows = await selectPosts(dependencies.database, null).execute();
  const posts = rows.map(row => toPost(dependencies, row, SIGNED_OUT_VIEWER));
  const search = {
    ...query,
    ...query.position,
    window: getZonedTabWindow(query.tab, 'America/Chicago', START_TIME),
  };
  const matches = posts.filter(post => matchesSearch(post, search, follows));

  return {
    postIds: listIds(sortInFeedOrder(matches, search)),
    nearestPostIds: listIds(selectNearestPosts(posts, matches, search)),
    pinIds: listIds(matches).sort(),
  };
}

it.each([
  ['a dense city', CITY_CENTER, 400, 41.3],
  ['a sparse region', CITY_CENTER, 60, 413],
  ['an area across the antimeridian', { lat: 66, lng: 179.99 }, 100, 41.3],
])(
  'returns the posts, order and pins of the shared rules in %s',
  async (_name, center, maxPostCount, stepM) => {
    const viewer = await createUser();
    for (const id of AUTHOR_IDS) await createUser({ id });

    await fc.assert(
      fc.asyncProperty(
        createCaseArbitrary(center, maxPostCount, stepM),
        async ({ posts, follows, query }) => {
          await dependencies.pool.query(
            'delete from posts; delete from follows'
          );
          await insertPosts(posts);
          for (const follow of follows)
            await requestAs(viewer).post('/follows').send(follow).expect(201);

          expect(await fetchResults({ viewer, ...query })).toEqual(
            await applySharedRules(query, follows)
          );
        }
      ),
      { seed: 1, numRuns: 50, endOnFailure: true }
    );
  }
);
