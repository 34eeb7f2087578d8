import { randomUUID } from 'node:crypto';
import {
  calculateDistanceM,
  getDisplayPosition,
  getVoteRangeM,
  offsetPosition,
  SENSITIVE_AREA_RADIUS_M,
} from '@hereabouts/shared';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  CITY_CENTER,
  createPost,
  createReports,
  createUser,
  fetchFeed,
  fetchMap,
  fetchPost,
  fetchPostPreview,
  listNotifications,
  listQueueItems,
  offsetNorth,
  sendPlaceFollow,
  sendPostDeletion,
  sendPostEdit,
  sendVote,
} from '../../__tests__/support/factories';
import { baseUrl, requestAs } from '../../__tests__/support/testServer';
import { connectSocket } from '../../__tests__/support/testSocket';
import { insertPosts } from '../../__tests__/support/insertPosts';
import {
  findCell,
  getCellCenter,
  getCellVertices,
} from '../../services/places/cells';

const cellArbitrary = fc
  .record({
    lat: fc.integer({ min: -80, max: 80 }),
    lng: fc.integer({ min: -180, max: 180 }),
  })
  .map(position => findCell(position, 8));

/** Generates the distance and bearing arguments of offsetPosition. */
function createOffsetArbitrary(maxDistanceM) {
  return fc.noBias(fc.tuple(fc.nat(maxDistanceM), fc.nat(359)));
}

describe('a sensitive post', () => {
  it('is displayed at the center of its resolution-8 cell', async () => {
    const post = await createPost({ is_sensitive: true });

    expect(getDisplayPosition(post)).toEqual(
      getCellCenter(findCell(CITY_CENTER, 8))
    );
  });

  it('has its distance rounded up to 500 m', async () => {
    const post = await createPost({ is_sensitive: true });

    const response = await fetchPost(
      null,
      post,
      offsetNorth(getDisplayPosition(post), 1_010)
    );

    expect(response.body.distance_m).toBe(1_500);
  });

  it('has its exact position in the response to its author', async () => {
    const author = await createUser();
    const post = await createPost({ author, is_sensitive: true });

    expect((await fetchPost(author, post)).body).toMatchObject(CITY_CENTER);
  });

  it('has no exact position in responses to moderators', async () => {
    const post = await createPost({ is_sensitive: true });
    await createReports('post', post, 1);

    const detail = await fetchPost(
      await createUser({ role: 'moderator' }),
      post
    ).expect(200);
    const [queueItem] = await listQueueItems();

    expect(detail.body).not.toHaveProperty('lat');
    expect(queueItem).not.toHaveProperty('lat');
  });

  it('has a cell whose vertices are all within SENSITIVE_AREA_RADIUS_M', () => {
    fc.assert(
      fc.property(cellArbitrary, cell => {
        for (const vertex of getCellVertices(cell))
          expect(calculateDistanceM(getCellCenter(cell), vertex)).toBeLessThan(
            SENSITIVE_AREA_RADIUS_M
          );
      }),
      { seed: 1 }
    );
  });
});

it.each([0, 30, 90, 200])(
  'accepts a vote from getVoteRangeM at a bearing of %i from the display position',
  async bearing => {
    const post = await createPost({ category: 'lost_pet' });
    const position = offsetPosition(
      getDisplayPosition(post),
      getVoteRangeM(post),
      bearing
    );

    const response = await sendVote(await createUser(), post, { position });

    expect(response.body.confirm_count).toBe(1);
  }
);

/** Creates one user for each of `positions`, with a place follow at that position. */
async function createViewers(positions) {
  // The observed post is the 30th of 31, so next_cursor encodes its sort key.
  await insertPosts(
    [...Array(29).fill('verified'), 'disputed'].map(state => ({
      state,
      position: positions[0],
    }))
  );
  return Promise.all(
    positions.map(async position => {
      const viewer = await createUser();
      await sendPlaceFollow(viewer, { position }).expect(201);
      return { viewer, position };
    })
  );
}

async function readAllPaths({ viewer, position }, post) {
  const search = { viewer, position, category: post.category, radius_km: 1 };
  const readBody = async request => (await request.expect(200)).body;
  return {
    feedWithCursor: await readBody(
      fetchFeed({ viewer, position, radius_km: 10 })
    ),
    feedWithNearestPosts: await readBody(fetchFeed(search)),
    followedFeed: await readBody(
      fetchFeed({ ...search, radius_km: 10, followed: true })
    ),
    map: await readBody(fetchMap(search)),
    city: await readBody(requestAs(viewer).get('/city').query(position)),
    detail: await readBody(fetchPost(viewer, post, position)),
    preview: await readBody(fetchPostPreview(search)),
    vote: (await sendVote(viewer, post, { position })).body,
    notifications: (await listNotifications(viewer)).map(notification => ({
      ...notification,
      id: null,
    })),
  };
}

/** Creates a post, records every response and event for `viewers`, and deletes it. */
async function observePost(viewers, fields) {
  const { position } = viewers[0];
  const feed = await fetchFeed({ position, radius_km: 10 });
  const city = await requestAs().get('/city').query(position);
  const listener = await connectSocket(baseUrl, {
    roomIds: [...feed.body.room_ids, ...city.body.room_ids],
  });

  const post = await createPost(fields);
  const observations = [];
  for (const viewer of viewers)
    observations.push(await readAllPaths(viewer, post));
  await sendPostEdit(fields.author, post, { title: 'Edited title' });
  await sendPostDeletion(fields.author, post);

  for (const name of [
    'post:created',
    'city:cell',
    'post:state',
    'post:updated',
    'post:removed',
  ])
    observations.push(await listener.waitForEvent(name));
  listener.socket.disconnect();
  return observations;
}

/** Observes the same post, with the same id, at each of `postPositions`. */
async function observeAtPositions(category, postPositions, viewerPositions) {
  const viewers = await createViewers(viewerPositions);
  const fields = { id: randomUUID(), author: await createUser(), category };
  const observations = [];
  for (const position of postPositions)
    observations.push(await observePost(viewers, { ...fields, position }));
  return observations;
}

describe('two posts at different points of one cell', () => {
  it('are indistinguishable to other clients when sensitive', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.noBias(cellArbitrary),
        // Every resolution-8 hexagon contains the 300 m around its center.
        fc.array(createOffsetArbitrary(300), { minLength: 2, maxLength: 2 }),
        fc.array(createOffsetArbitrary(100), { minLength: 4, maxLength: 4 }),
        async (cell, postOffsets, viewerOffsets) => {
          const center = getCellCenter(cell);
          // Each distance is near a radius or rounding boundary, where a leak changes
          // a result.
          const viewerPositions = [250, 950, 1_450, 1_950].map(
            (distanceM, index) => {
              const [extraDistanceM, bearingDegrees] = viewerOffsets[index];
              return offsetPosition(
                center,
                distanceM + extraDistanceM,
                bearingDegrees
              );
            }
          );

          const [first, second] = await observeAtPositions(
            'safety',
            postOffsets.map(offset => offsetPosition(center, ...offset)),
            viewerPositions
          );

          expect(second).toEqual(first);
        }
      ),
      { seed: 1, numRuns: 6, endOnFailure: true }
    );
  });

  it('are distinguishable by the same observations when not sensitive', async () => {
    const [first, second] = await observeAtPositions(
      'traffic',
      [CITY_CENTER, offsetNorth(CITY_CENTER, 1)],
      [CITY_CENTER]
    );

    expect(second).not.toEqual(first);
  });
});
